import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';

const TICK_MS = 250;
const MAX_OVERDUE_MS = 10 * 60 * 1000;

/**
 * Counts down to a wall-clock deadline that is stored under `storageKey`, so
 * it keeps time while the app is in the background or is closed.
 */
export function useCountdown({ storageKey, durationSeconds, onFinish }) {
  const { keyValueStorage } = useDeviceServices();
  const [deadlineMs, setDeadlineMs] = useState(null);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    keyValueStorage.getItem(storageKey).then(text => {
      if (text && Date.now() - Number(text) < MAX_OVERDUE_MS) {
        setDeadlineMs(current => current ?? Number(text));
      }
    });
  }, [keyValueStorage, storageKey]);

  useEffect(() => {
    if (deadlineMs === null) {
      return;
    }
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(timer);
        handleFinish();
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  function startCountdown() {
    const newDeadlineMs = Date.now() + durationSeconds * 1000;
    setRemainingSeconds(durationSeconds);
    setDeadlineMs(newDeadlineMs);
    keyValueStorage.setItem(storageKey, String(newDeadlineMs));
  }

  function resetCountdown() {
    setRemainingSeconds(durationSeconds);
    setDeadlineMs(null);
    keyValueStorage.removeItem(storageKey);
  }

  return {
    durationSeconds,
    remainingSeconds,
    isRunning: deadlineMs !== null && remainingSeconds > 0,
    isFinished: remainingSeconds === 0,
    startCountdown,
    resetCountdown,
  };
}
