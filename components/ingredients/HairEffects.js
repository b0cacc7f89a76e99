import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Badge, Card, Section, Text } from '../ui';

const FEATURE_VALUE_LABELS = {
  curl_1: 'Straight',
  curl_2: 'Wavy',
  curl_3: 'Curly',
  curl_4: 'Coily',
  thickness_fine: 'Fine strands',
  thickness_medium: 'Medium strands',
  thickness_coarse: 'Coarse strands',
  damage_none: 'Undamaged',
  damage_low: 'Lightly damaged',
  damage_medium: 'Damaged',
  damage_high: 'Very damaged',
  porosity_low: 'Low porosity',
  porosity_medium: 'Medium porosity',
  porosity_high: 'High porosity',
  elasticity_low: 'Low elasticity',
  elasticity_medium: 'Medium elasticity',
  elasticity_high: 'High elasticity',
  density_low: 'Low density',
  density_medium: 'Medium density',
  density_high: 'High density',
  treated_yes: 'Coloured or treated',
  treated_no: 'Untreated',
};

const EFFECTS = [
  { title: 'Tends to suit', tone: 'positive', icon: 'add', sign: 1 },
  { title: 'Suits less well', tone: 'caution', icon: 'remove', sign: -1 },
];

/** The kinds of hair on which the ingredient raises or lowers a match. */
export function HairEffects({ ingredient: { goodFor } }) {
  const effects = EFFECTS.map(effect => ({
    ...effect,
    featureValues: Object.keys(FEATURE_VALUE_LABELS).filter(
      featureValue => Math.sign(goodFor[featureValue]) === effect.sign
    ),
  })).filter(effect => effect.featureValues.length > 0);

  if (effects.length === 0) return null;

  return (
    <Section title='Which hair it suits'>
      <Card style={styles.card}>
        {effects.map(({ title, tone, icon, featureValues }) => (
          <View key={title} accessible style={styles.effect}>
            <Text variant='label'>{title}</Text>
            <View style={styles.badges}>
              {featureValues.map(featureValue => (
                <Badge
                  key={featureValue}
                  tone={tone}
                  icon={icon}
                  label={FEATURE_VALUE_LABELS[featureValue]}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  effect: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inline },
});
