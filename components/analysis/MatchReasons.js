import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { describeJourneyDeduction } from '../../utils/labelAnalysis';
import { IconTile, Text } from '../ui';

const REASON_KINDS = {
  positive: { icon: 'add', tone: 'positive', prefix: 'In its favour' },
  negative: { icon: 'remove', tone: 'caution', prefix: 'Against it' },
  journey: { icon: 'leaf', tone: 'critical', prefix: 'Against it' },
};

function Reason({ kind, text }) {
  const { icon, tone, prefix } = REASON_KINDS[kind];

  return (
    <View accessible aria-label={`${prefix}: ${text}`} style={styles.reason}>
      <IconTile icon={icon} tone={tone} size={22} />
      <Text variant='detail' style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function MatchReasons({ analysis }) {
  const { positiveReasons, negativeReasons, journeyDeductionPoints } =
    analysis.match;
  const reasons = [
    ...positiveReasons.map(({ text }) => ({ kind: 'positive', text })),
    ...negativeReasons.map(({ text }) => ({ kind: 'negative', text })),
    ...(journeyDeductionPoints > 0
      ? [{ kind: 'journey', text: describeJourneyDeduction(analysis) }]
      : []),
  ];

  if (reasons.length === 0) {
    return (
      <Text variant='detail'>
        Nothing in it stands out for or against your hair.
      </Text>
    );
  }

  return (
    <View style={styles.reasons}>
      {reasons.map(reason => (
        <Reason key={reason.text} {...reason} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.md },
  reason: { flexDirection: 'row', gap: spacing.compact },
  text: { flex: 1 },
});
