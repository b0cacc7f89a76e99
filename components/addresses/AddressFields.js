import { Controller, useWatch } from 'react-hook-form';

import { useCountryFields } from '../../hooks/useAddresses';
import { FormTextField, Notice, SkeletonList } from '../ui';
import { PickerField } from './PickerField';

const REQUIRED = { validate: value => Boolean(value?.trim()) || 'Required.' };

// Names that people search for and that the official name does not contain.
const COUNTRY_KEYWORDS = {
  AE: ['uae'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: [
    'uk',
    'britain',
    'great britain',
    'england',
    'scotland',
    'wales',
    'northern ireland',
  ],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['us', 'usa', 'america'],
};

const INPUT_PROPS = {
  city: { autoComplete: 'postal-address-locality', autoCapitalize: 'words' },
  region: { autoComplete: 'postal-address-region', autoCapitalize: 'words' },
  postalCode: { autoComplete: 'postal-code', autoCapitalize: 'characters' },
};

function createCountryOption({ code, name, hasShipping }) {
  return {
    code,
    name,
    keywords: COUNTRY_KEYWORDS[code],
    note: hasShipping ? null : 'No shipping yet',
  };
}

/** The countries that the store ships to come first. */
function listCountryOptions(countries) {
  return [
    ...countries.filter(country => country.hasShipping),
    ...countries.filter(country => !country.hasShipping),
  ].map(createCountryOption);
}

function FormPickerField({ control, name, rules, onPick, ...pickerProps }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <PickerField
          value={field.value}
          error={fieldState.error?.message}
          onChange={code => {
            if (code !== field.value) onPick?.();
            field.onChange(code);
          }}
          {...pickerProps}
        />
      )}
    />
  );
}

export function AddressFields({ form, countries }) {
  const { control } = form;
  const countryCode = useWatch({ control, name: 'country' });
  const country = countries.find(({ code }) => code === countryCode);

  function focusOnSubmit(fieldName) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(fieldName),
    };
  }

  function clearCountryValues() {
    form.setValue('region', '');
    form.clearErrors(['city', 'region', 'postalCode']);
  }

  return (
    <>
      <FormPickerField
        control={control}
        name='country'
        label='Country'
        rules={REQUIRED}
        options={listCountryOptions(countries)}
        onPick={clearCountryValues}
      />
      {country && !country.hasShipping && (
        <Notice
          tone='caution'
          message={`We don't ship to ${country.name} yet. You can still save the address.`}
        />
      )}
      <FormTextField
        control={control}
        name='name'
        label='Full name'
        rules={REQUIRED}
        {...focusOnSubmit('line1')}
        autoComplete='name'
        autoCapitalize='words'
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name='line1'
        label='Street address'
        rules={REQUIRED}
        {...focusOnSubmit('line2')}
        autoComplete='address-line1'
        autoCapitalize='words'
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name='line2'
        label='Flat, building or area'
        isOptional
        autoComplete='address-line2'
        autoCapitalize='words'
        autoCorrect={false}
      />
      {country && (
        <CountryFields
          key={countryCode}
          control={control}
          countryCode={countryCode}
        />
      )}
    </>
  );
}

function CountryFields({ control, countryCode }) {
  const query = useCountryFields(countryCode);

  if (query.isError) {
    return (
      <Notice
        tone='critical'
        message={query.error.message}
        actionLabel='Retry'
        onActionPress={() => query.refetch()}
      />
    );
  }
  if (!query.data) {
    return <SkeletonList count={2} height={76} />;
  }
  return query.data.map(({ name, label, isRequired, example, options }) => {
    const fieldProps = {
      control,
      name,
      label,
      isOptional: !isRequired,
      // An explicit rule replaces the one that the previous country registered.
      rules: isRequired ? REQUIRED : { validate: () => true },
    };
    return options.length > 0 ? (
      <FormPickerField key={name} options={options} {...fieldProps} />
    ) : (
      <FormTextField
        key={name}
        hint={example ? `For example, ${example}` : undefined}
        autoCorrect={false}
        {...INPUT_PROPS[name]}
        {...fieldProps}
      />
    );
  });
}
