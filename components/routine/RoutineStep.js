import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ReviewNote } from '../reviews/ReviewNote';
import { Icon, Text, TimelineEntry } from '../ui';
import { StepProduct } from './StepProduct';

const STEP_TITLES = {
  pre_wash: 'Pre-wash oil',
  shampoo: 'Cleanse',
  mask: 'Deep-condition',
  conditioner: 'Condition',
  leave_in: 'Leave-in',
  styler: 'Style',
  drying: 'Dry',
};

export function RoutineStep({ step, number, isLast }) {
  const title = STEP_TITLES[step.step];

  return (
    <TimelineEntry marker={number} isLast={isLast}>
      <View>
        <Text
          variant='heading'
          role='heading'
          aria-label={`Step ${number}: ${title}`}
        >
          {title}
        </Text>
        <Text variant='label' color='contentAccent'>
          {step.frequency}
        </Text>
      </View>
      {step.category && <StepProduct step={step} />}
      <Text variant='detail' color='contentPrimary'>
        {step.technique}
      </Text>
      <Text variant='caption'>
        <Text variant='caption' color='contentSecondary' style={styles.lead}>
          {'Why: '}
        </Text>
        {step.reason}
      </Text>
      {step.tips.map(tip => (
        <View key={tip} style={styles.tip}>
          <Icon name='sparkles-outline' size={16} color='contentAccent' />
          <Text variant='caption' style={styles.tipText}>
            {tip}
          </Text>
        </View>
      ))}
      {step.reviews.map(review => (
        <ReviewNote key={review.reviewerName} review={review} />
      ))}
    </TimelineEntry>
  );
}

const styles = StyleSheet.create({
  lead: { fontWeight: '600' },
  tip: { flexDirection: 'row', gap: spacing.sm },
  tipText: { flex: 1 },
});
