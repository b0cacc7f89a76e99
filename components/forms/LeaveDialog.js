import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog } from '../ui';

/** Asks before any way of leaving the screen while `isEnabled` is true. */
export function LeaveDialog({ isEnabled, title, message, cancelLabel }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel='Leave'
      cancelLabel={cancelLabel}
      isDestructive
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
