import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatText';
import { Card, Divider, Section } from '../ui';
import { IngredientRow } from './IngredientRow';
import { SafetySummary } from './SafetySummary';

export function IngredientList({ analysis: { ingredients, isJourneyActive } }) {
  if (ingredients.length === 0) return null;

  return (
    <Section
      title='Ingredients'
      description={`${formatCount(ingredients.length, 'entry', 'entries')}, in label order`}
      actionLabel='How we score'
      onActionPress={() => router.push('/safety-scores')}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <SafetySummary ingredients={ingredients} />
        </View>
        {ingredients.map((entry, labelIndex) => (
          <Fragment key={labelIndex}>
            <Divider style={labelIndex > 0 && styles.divider} />
            <IngredientRow entry={entry} isJourneyActive={isJourneyActive} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: spacing.lg },
  divider: { marginLeft: 56 },
});
