import { router } from 'expo-router';

import { useExclusions, useExclusionsEditor } from '../../hooks/useExclusions';
import { EXCLUSION_GROUPS } from '../../utils/exclusionGroups';
import { Row, RowGroup, SwitchRow } from '../ui';

export function IngredientExclusionRow({ ingredient }) {
  const { data: savedExclusions } = useExclusions();

  if (!savedExclusions) return null;

  return (
    <RowGroup>
      <ExclusionControl
        ingredient={ingredient}
        savedExclusions={savedExclusions}
      />
    </RowGroup>
  );
}

function ExclusionControl({ ingredient, savedExclusions }) {
  const { groups, ingredients, setIngredientExcluded } =
    useExclusionsEditor(savedExclusions);
  const excludingGroup = EXCLUSION_GROUPS.find(
    ({ key }) =>
      groups.includes(key) && ingredient.exclusionGroups.includes(key)
  );

  if (excludingGroup) {
    return (
      <Row
        icon='ban-outline'
        title='You exclude this'
        subtitle={`It is in the group ${excludingGroup.title}`}
        onPress={() => router.push('/exclusions')}
      />
    );
  }

  return (
    <SwitchRow
      icon='ban-outline'
      title='Exclude this ingredient'
      subtitle='Never recommend products with it'
      value={ingredients.some(({ id }) => id === ingredient.id)}
      onValueChange={isExcluded =>
        setIngredientExcluded(ingredient, isExcluded)
      }
    />
  );
}
