import { router } from 'expo-router';

import { formatCount, formatList } from '../../utils/formatText';
import { listIngredientNames } from '../../utils/labelAnalysis';
import { Notice } from '../ui';

export function LabelWarnings({ analysis }) {
  const { ingredients, hasExclusions, isFullyRecognized } = analysis;
  const bannedNames = listIngredientNames(
    ingredients,
    entry => entry.bannedInEu
  );
  const excludedNames = listIngredientNames(
    ingredients,
    entry => entry.isExcluded
  );
  const unrecognizedCount = ingredients.filter(
    entry => !entry.ingredientId
  ).length;
  const uncheckedCause =
    unrecognizedCount > 0
      ? `We don't recognise ${formatCount(unrecognizedCount, 'entry', 'entries')} on this label.`
      : 'We have no ingredient list for it.';

  return (
    <>
      {bannedNames.length > 0 && (
        <Notice
          tone='critical'
          title='Contains an ingredient banned in the EU'
          message={`The label lists ${formatList(bannedNames)}. We never recommend it.`}
        />
      )}
      {excludedNames.length > 0 && (
        <Notice
          tone='critical'
          icon='ban'
          title='Contains something you exclude'
          message={`The label lists ${formatList(excludedNames)}. We won't recommend it to you.`}
          actionLabel='My exclusions'
          onActionPress={() => router.push('/exclusions')}
        />
      )}
      {!isFullyRecognized && (
        <Notice
          tone={hasExclusions ? 'caution' : 'neutral'}
          title='Could not be fully checked'
          message={
            hasExclusions
              ? `${uncheckedCause} It may contain something you exclude.`
              : uncheckedCause
          }
        />
      )}
    </>
  );
}
