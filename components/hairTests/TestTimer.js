import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, Icon, Text } from '../ui';
import { ProgressRing } from '../visuals';

function formatDuration(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function TestTimer({ countdown, hint }) {
  const { durationSeconds, remainingSeconds, isRunning, isFinished } =
    countdown;
  const remainingTime = formatDuration(remainingSeconds);
  const hasStarted = isRunning || isFinished;

  return (
    <Card style={styles.card}>
      <ProgressRing
        value={isFinished ? 1 : remainingSeconds / durationSeconds}
        size={96}
        strokeWidth={6}
        label={`${remainingTime} left`}
      >
        {isFinished ? (
          <Icon name='checkmark' size={38} color='contentAccent' />
        ) : (
          <Text
            variant='section'
            maxFontSizeMultiplier={1.4}
            style={styles.time}
          >
            {remainingTime}
          </Text>
        )}
      </ProgressRing>
      <View style={styles.controls}>
        <Text variant={isFinished ? 'label' : 'caption'} aria-live='polite'>
          {isFinished ? "Time's up. Pick your answer below." : hint}
        </Text>
        <Button
          label={hasStarted ? 'Reset timer' : 'Start timer'}
          icon={hasStarted ? 'refresh' : 'play'}
          variant='secondary'
          size='small'
          onPress={
            hasStarted ? countdown.resetCountdown : countdown.startCountdown
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  time: { fontVariant: ['tabular-nums'] },
  controls: { flex: 1, gap: spacing.sm },
});
