import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { SelectField } from '../forms/SelectField';
import { Divider, Icon, SearchField, Sheet, Text, Touchable } from '../ui';
import { searchOptions } from './searchOptions';

/** Picks the `code` of one of many `{ code, name, note, keywords }` options in a searchable sheet. */
export function PickerField({
  label,
  options,
  value,
  onChange,
  error,
  isOptional = false,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = options.find(option => option.code === value)?.name;

  function selectOption(code) {
    playSelectionHaptic();
    setIsOpen(false);
    onChange(code);
  }

  return (
    <SelectField
      label={label}
      valueText={selectedName}
      placeholder='Choose'
      icon='chevron-down'
      error={error}
      isOptional={isOptional}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet
          isVisible
          title={label}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <OptionList
            options={
              isOptional && value
                ? [{ code: '', name: 'None' }, ...options]
                : options
            }
            value={value}
            onSelect={selectOption}
          />
        </Sheet>
      )}
    </SelectField>
  );
}

function OptionList({ options, value, onSelect }) {
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField
        placeholder='Search'
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        // A new search starts at the top of its results.
        key={searchText}
        data={searchOptions(options, searchText)}
        keyExtractor={option => option.code}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text align='center'>Nothing matches. Check the spelling.</Text>
        }
        renderItem={({ item: { code, name, note } }) => (
          <Touchable
            role='radio'
            aria-checked={code === value}
            onPress={() => onSelect(code)}
            style={styles.option}
          >
            <Text
              color={code === value ? 'contentAccent' : 'contentPrimary'}
              style={styles.fill}
            >
              {name}
            </Text>
            {note && (
              <Text variant='caption' style={styles.note}>
                {note}
              </Text>
            )}
            {code === value && <Icon name='checkmark' color='contentAccent' />}
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  note: { maxWidth: '45%' },
});
