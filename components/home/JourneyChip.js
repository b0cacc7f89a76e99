import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { JOURNEY_DAYS, ProgressRing } from '../visuals';

function describeProgress(journey) {
  if (!journey) return `Start your ${JOURNEY_DAYS} days`;
  if (journey.status === 'completed') return 'Completed';
  if (journey.status === 'paused') return `Paused on day ${journey.dayCount}`;

  const progress = `Day ${journey.dayCount} of ${JOURNEY_DAYS}`;
  return journey.isCheckInDue ? `${progress} · Check-in due` : progress;
}

export function JourneyChip({ journey }) {
  const isCompleted = journey?.status === 'completed';
  const elapsedDays = isCompleted ? JOURNEY_DAYS : (journey?.dayCount ?? 0);

  return (
    <Card onPress={() => router.navigate('/journey')} style={styles.chip}>
      <ProgressRing
        value={elapsedDays / JOURNEY_DAYS}
        size={40}
        strokeWidth={3}
      >
        <Icon
          name={journey?.status === 'paused' ? 'pause' : 'leaf'}
          size={17}
          color='contentAccent'
        />
      </ProgressRing>
      <View style={styles.titles}>
        <Text variant='label'>Natural Hair Journey</Text>
        <Text variant='caption'>{describeProgress(journey)}</Text>
      </View>
      <Icon name='chevron-forward' size={17} color='contentTertiary' />
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.sheet,
  },
  titles: { flex: 1 },
});
