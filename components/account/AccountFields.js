import { Controller } from 'react-hook-form';

import { ChoiceGroup, FormTextField } from '../ui';

const MAX_TEXT_LENGTH = 60;

const TREATMENT_OPTIONS = [
  {
    value: true,
    label: 'Yes',
    description: 'Dyed, bleached, relaxed or permed',
  },
  { value: false, label: 'No', description: 'Untreated, or fully grown out' },
];

// react-hook-form's `required` would refuse the answer `false`.
const TREATMENT_RULES = {
  validate: value => value !== null || 'Choose yes or no.',
};

export function toAccountFormValues(account) {
  return {
    displayName: account?.displayName ?? '',
    gender: account?.gender ?? '',
    chemicallyTreated: account?.chemicallyTreated ?? null,
  };
}

export function toAccountChanges({ displayName, gender, chemicallyTreated }) {
  return {
    displayName: displayName.trim() || null,
    gender: gender.trim() || null,
    chemicallyTreated,
  };
}

export function AccountFields({ form: { control, setFocus } }) {
  return (
    <>
      <Controller
        control={control}
        name='chemicallyTreated'
        rules={TREATMENT_RULES}
        render={({ field, fieldState }) => (
          <ChoiceGroup
            label='Is your hair coloured or chemically treated?'
            layout='row'
            options={TREATMENT_OPTIONS}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name='displayName'
        label='Name'
        isOptional
        placeholder='What should we call you?'
        autoComplete='given-name'
        autoCapitalize='words'
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint='next'
        onSubmitEditing={() => setFocus('gender')}
      />
      <FormTextField
        control={control}
        name='gender'
        label='Gender'
        isOptional
        placeholder='In your own words'
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint='done'
      />
    </>
  );
}
