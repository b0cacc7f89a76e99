import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIngredientSearch } from '../../hooks/useIngredients';
import {
  Button,
  Chip,
  ChipRow,
  DebouncedSearchField,
  Icon,
  QueryView,
  Row,
  Section,
  Sheet,
  SkeletonList,
  Text,
} from '../ui';
import { SafetyMark } from '../visuals';

export function ExcludedIngredients({ ingredients, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function addIngredient(ingredient) {
    onChange(ingredient, true);
    setIsSheetVisible(false);
  }

  return (
    <Section title='Single ingredients'>
      {ingredients.length > 0 && (
        <ChipRow isWrapped>
          {ingredients.map(ingredient => (
            <Chip
              key={ingredient.id}
              label={ingredient.displayName}
              onRemove={() => onChange(ingredient, false)}
            />
          ))}
        </ChipRow>
      )}
      <Button
        variant='secondary'
        icon='search'
        label='Add an ingredient'
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title='Exclude an ingredient'
        onClose={() => setIsSheetVisible(false)}
      >
        <IngredientSearch
          excludedIngredients={ingredients}
          onSelect={addIngredient}
        />
      </Sheet>
    </Section>
  );
}

function IngredientSearch(resultProps) {
  const [search, setSearch] = useState('');

  return (
    <>
      <DebouncedSearchField
        autoFocus
        placeholder='Search ingredients'
        onSearch={setSearch}
      />
      <ScrollView keyboardShouldPersistTaps='handled'>
        {search ? (
          <SearchResults search={search} {...resultProps} />
        ) : (
          <Text variant='detail'>
            Type a common name or the name on the label, such as shea butter or
            limonene.
          </Text>
        )}
      </ScrollView>
    </>
  );
}

function getSubtitle(ingredient) {
  const { inciName, displayName } = ingredient;
  return inciName === displayName.toUpperCase()
    ? ingredient.function
    : inciName;
}

function SearchResults({ search, excludedIngredients, onSelect }) {
  const query = useIngredientSearch(search);
  const excludedIds = excludedIngredients.map(({ id }) => id);

  function renderResult(ingredient) {
    const isExcluded = excludedIds.includes(ingredient.id);
    return (
      <Row
        key={ingredient.id}
        leading={<SafetyMark score={ingredient.safetyScore} />}
        title={ingredient.displayName}
        subtitle={isExcluded ? 'Already excluded' : getSubtitle(ingredient)}
        trailing={
          <Icon
            name={isExcluded ? 'checkmark-circle' : 'add-circle-outline'}
            size={22}
            color='contentAccent'
          />
        }
        onPress={() => onSelect(ingredient)}
        style={styles.result}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<SkeletonList height={48} />}>
      {results =>
        results.length > 0 ? (
          results.map(renderResult)
        ) : (
          <Text variant='detail'>{`No ingredient matches “${search}”. Try the spelling on the label.`}</Text>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ result: { paddingHorizontal: 0 } });
