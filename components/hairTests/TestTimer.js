import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Button, Card, Icon, Text } from '../ui';
import { ProgressRing } from '../visuals';

const FINISHED_MESSAGE = "Time's up. Pick your answer below.";

export function TestTimer({ countdown, hint }) {
  const { durationSeconds, remainingSeconds, isRunning, isFinished } =
    countdown;
  const remainingTime = formatDuration(remainingSeconds);
  const hasStarted = isRunning || isFinished;
  useAnnouncement(isFinished && FINISHED_MESSAGE);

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
      <View aria-live='polite' style={styles.controls}>
        <Text variant={isFinished ? 'label' : 'caption'}>
          {isFinished ? FINISHED_MESSAGE : hint}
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
