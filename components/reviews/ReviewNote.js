import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Icon, Text } from '../ui';

/** Names the trichologist who reviewed a record, or says that none has. */
export function ReviewNote({ review, subject }) {
  const status = review
    ? `Reviewed by ${review.reviewerName}, ${review.reviewerCredential}, on ${formatDate(review.reviewedOn)}`
    : 'Not yet reviewed by a trichologist';

  return (
    <View style={styles.note}>
      <Icon
        name={review ? 'shield-checkmark' : 'shield-outline'}
        size={16}
        color={review ? 'statusPositive' : 'contentTertiary'}
      />
      <Text variant='caption' style={styles.text}>
        {subject ? `${subject}: ${status}` : status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
