import { useAuth } from '../../contexts/AuthContext';
import { useExclusions, useExclusionsEditor } from '../../hooks/useExclusions';
import { EXCLUSION_GROUPS } from '../../utils/exclusionGroups';
import {
  PageHeading,
  QueryView,
  RowGroup,
  Screen,
  SignInPrompt,
  SkeletonList,
  SwitchRow,
  Text,
} from '../ui';
import { ExcludedIngredients } from './ExcludedIngredients';

export function ExclusionsScreen() {
  const { isSignedIn } = useAuth();
  const query = useExclusions();

  if (!isSignedIn) {
    return (
      <Screen title='My exclusions'>
        <SignInPrompt
          title='Leave out what you avoid'
          message='Sign in to keep fragrance, coconut or any other ingredient out of your matches.'
        />
      </Screen>
    );
  }

  return (
    <Screen title='My exclusions' onRefresh={query.refetch}>
      <PageHeading
        title='What do you avoid?'
        description='We flag every product that lists one of these, and never recommend it.'
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList count={5} height={60} />}
      >
        {savedExclusions => (
          <ExclusionsEditor savedExclusions={savedExclusions} />
        )}
      </QueryView>
    </Screen>
  );
}

function ExclusionsEditor({ savedExclusions }) {
  const { groups, ingredients, setGroupExcluded, setIngredientExcluded } =
    useExclusionsEditor(savedExclusions);

  return (
    <>
      <RowGroup>
        {EXCLUSION_GROUPS.map(({ key, icon, title, description }) => (
          <SwitchRow
            key={key}
            icon={icon}
            title={title}
            subtitle={description}
            value={groups.includes(key)}
            onValueChange={isExcluded => setGroupExcluded(key, isExcluded)}
          />
        ))}
      </RowGroup>
      <ExcludedIngredients
        ingredients={ingredients}
        onChange={setIngredientExcluded}
      />
      <Text variant='caption'>
        Formulas change. If you have an allergy, always read the pack as well.
      </Text>
    </>
  );
}
