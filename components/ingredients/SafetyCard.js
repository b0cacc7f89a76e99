import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getSafetyBand } from '../../utils/safetyBands';
import { Button, Card, Text } from '../ui';
import { SafetyMark, SafetyScale } from '../visuals';

const NOT_RATED_EXPLANATION =
  "We haven't scored this ingredient yet. That doesn't mean that it is safe, or that it isn't.";

export function SafetyCard({
  ingredient: { safetyScore, safetyBasis },
  onRubricPress,
}) {
  const band = getSafetyBand(safetyScore);
  const isRated = safetyScore !== null;
  const explanation = isRated
    ? safetyBasis?.description
    : NOT_RATED_EXPLANATION;

  return (
    <Card>
      <View style={styles.summary}>
        <SafetyMark score={safetyScore} size={56} />
        <View style={styles.titles}>
          <Text variant='section' color={band.textColor}>
            {band.label}
          </Text>
          {isRated && safetyBasis && (
            <Text variant='detail'>{safetyBasis.title}</Text>
          )}
        </View>
      </View>
      {isRated && <SafetyScale score={safetyScore} />}
      {explanation ? <Text variant='detail'>{explanation}</Text> : null}
      <Button
        variant='secondary'
        size='small'
        label='How we score'
        onPress={onRubricPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  titles: { flex: 1 },
});
