import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import {
  Divider,
  FieldError,
  Icon,
  SearchField,
  Sheet,
  Text,
  Touchable,
} from '../ui';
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
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = options.find(option => option.code === value)?.name;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(code) {
    playSelectionHaptic();
    setIsOpen(false);
    onChange(code);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant='label'>{label}</Text>
        {isOptional && <Text variant='caption'>Optional</Text>}
      </View>
      <Touchable
        aria-label={selectedName ? `${label}: ${selectedName}` : label}
        accessibilityHint={error}
        onPress={openSheet}
        style={[styles.control, error && styles.invalid]}
      >
        <Text
          color={selectedName ? 'contentPrimary' : 'contentTertiary'}
          style={styles.fill}
        >
          {selectedName ?? 'Choose'}
        </Text>
        <Icon name='chevron-down' size={18} color='contentTertiary' />
      </Touchable>
      <FieldError message={error} />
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
    </View>
  );
}

function OptionList({ options, value, onSelect }) {
  const styles = useStyles(createStyles);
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

const createStyles = ({ colors }) => ({
  field: { gap: spacing.inline },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.statusCritical },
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
