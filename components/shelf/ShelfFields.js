import { useController } from 'react-hook-form';

import { toIsoDate } from '../../utils/dates';
import { DateField } from '../forms/DateField';
import { ChoiceGroup, FormTextField } from '../ui';

const OPENED_OPTIONS = [
  { value: true, label: 'Opened' },
  { value: false, label: 'Unopened' },
];

export function parsePackSize(text) {
  return text.trim() ? Number(text) : null;
}

export function PastDateField({ control, name, label, minimumDate }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateField
      label={label}
      value={field.value}
      minimumDate={minimumDate}
      maximumDate={toIsoDate(new Date())}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** Edits the form's `openedAt`, which is null for an unopened pack. */
export function OpenedAtField({ control }) {
  const { field } = useController({ control, name: 'openedAt' });
  const isOpened = field.value !== null;

  function handleChange(willBeOpened) {
    if (willBeOpened !== isOpened) {
      field.onChange(willBeOpened ? toIsoDate(new Date()) : null);
    }
  }

  return (
    <>
      <ChoiceGroup
        label='Have you opened it?'
        options={OPENED_OPTIONS}
        value={isOpened}
        onChange={handleChange}
      />
      {isOpened && (
        <PastDateField control={control} name='openedAt' label='Opened on' />
      )}
    </>
  );
}

export function PackSizeField({ control }) {
  return (
    <FormTextField
      control={control}
      name='packSizeMl'
      label='Pack size in ml'
      isOptional
      inputMode='numeric'
      maxLength={4}
      rules={{
        pattern: { value: /^\s*\d*\s*$/, message: 'Enter a whole number.' },
      }}
    />
  );
}
