import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getSafetyBand } from '../../utils/safetyBands';
import { Badge, Row, Text } from '../ui';
import { SafetyMark } from '../visuals';

function listBadges(entry, isJourneyActive) {
  return [
    entry.bannedInEu && { tone: 'critical', label: 'Banned in the EU' },
    entry.isExcluded && { tone: 'critical', label: 'You exclude this' },
    entry.journeyAvoid && {
      tone: isJourneyActive ? 'critical' : 'caution',
      label: 'Avoid on Journey',
    },
    entry.isMayContain && { tone: 'neutral', label: 'May contain' },
  ].filter(Boolean);
}

export function IngredientRow({ entry, isJourneyActive }) {
  const { ingredientId, displayName, rawText, safetyScore } = entry;
  const badges = listBadges(entry, isJourneyActive);
  const role = ingredientId ? entry.function : 'Not recognised';
  const nameWithoutAbbreviation = displayName.replace(/ \(\w+\)$/, '');
  const hasOtherLabelName =
    rawText.toUpperCase() !== nameWithoutAbbreviation.toUpperCase();

  return (
    <Row
      leading={<SafetyMark score={safetyScore} />}
      title={displayName}
      subtitle={[getSafetyBand(safetyScore).label, role]
        .filter(Boolean)
        .join(' · ')}
      {...(ingredientId && {
        onPress: () => router.push(`/ingredients/${ingredientId}`),
      })}
    >
      {entry.isCorrected ? (
        <Text variant='caption' color='statusInformation'>
          {`Spelling corrected from “${rawText}”`}
        </Text>
      ) : (
        hasOtherLabelName && (
          <Text variant='caption'>{`On the label: ${rawText}`}</Text>
        )
      )}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
