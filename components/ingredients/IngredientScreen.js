import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useIngredient } from '../../hooks/useIngredients';
import { spacing } from '../../theme';
import { ReviewNote } from '../reviews/ReviewNote';
import {
  FadeIn,
  Notice,
  PageHeading,
  QueryView,
  Screen,
  Section,
  SkeletonList,
  Text,
} from '../ui';
import { HairEffects } from './HairEffects';
import { IngredientExclusionRow } from './IngredientExclusionRow';
import { SafetyCard } from './SafetyCard';

export function IngredientScreen() {
  const { ingredientId } = useLocalSearchParams();
  const query = useIngredient(ingredientId);

  return (
    <Screen title='Ingredient' onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={<SkeletonList count={3} height={140} />}
      >
        {ingredient => <IngredientDetails ingredient={ingredient} />}
      </QueryView>
    </Screen>
  );
}

function IngredientDetails({ ingredient }) {
  const { displayName, inciName, explanation, journeyAvoid, avoidReason } =
    ingredient;
  const hasOtherLabelName = inciName !== displayName.toUpperCase();

  return (
    <FadeIn style={styles.details}>
      <PageHeading overline={ingredient.function} title={displayName} />
      {hasOtherLabelName && (
        <Text
          variant='caption'
          style={styles.labelName}
        >{`On labels: ${inciName}`}</Text>
      )}
      {ingredient.bannedInEu && (
        <Notice
          tone='critical'
          title='Banned in EU cosmetics'
          message='We never recommend a product that lists it.'
        />
      )}
      <SafetyCard
        ingredient={ingredient}
        onRubricPress={() => router.push('/safety-scores')}
      />
      {explanation ? (
        <Section title='What it does'>
          <Text>{explanation}</Text>
        </Section>
      ) : null}
      {journeyAvoid ? (
        <Notice
          tone='caution'
          icon='leaf-outline'
          title='Avoid on the Natural Hair Journey'
          message={avoidReason}
        />
      ) : (
        <Notice icon='leaf-outline' title="Not on the Journey's avoid list" />
      )}
      <HairEffects ingredient={ingredient} />
      <IngredientExclusionRow ingredient={ingredient} />
      <ReviewNote review={ingredient.review} />
      {ingredient.classReview && (
        <ReviewNote
          subject={`Rules for ${ingredient.className}`}
          review={ingredient.classReview}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.cardGap },
  labelName: { marginTop: -spacing.lg },
});
