import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Button, Text } from '../ui';

/** Counts down by the clock, which keeps running while the mail app is open. */
export function ResendButton({ availableAtMs, isBusy, onPress }) {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.ceil((availableAtMs - nowMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNowMs(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  if (isWaiting) {
    return (
      <View style={styles.countdown}>
        <Text color='contentTertiary' align='center' style={styles.digits}>
          {`Send a new code in ${formatDuration(remainingSeconds)}`}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label='Send a new code'
      variant='tertiary'
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
