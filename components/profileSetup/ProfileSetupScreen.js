import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { applyFieldErrors } from '../../utils/formErrors';
import { leaveSignInFlow } from '../../utils/navigation';
import {
  Button,
  Card,
  ChoiceGroup,
  FormScreen,
  FormTextField,
  PageHeading,
  showErrorToast,
} from '../ui';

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

export function ProfileSetupScreen() {
  const { origin } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const updateAccount = useUpdateAccount();
  const scrollRef = useRef(null);
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { displayName: '', gender: '', chemicallyTreated: null },
  });

  function saveProfile(values, opensScan) {
    const changes = {
      displayName: values.displayName.trim() || null,
      gender: values.gender.trim() || null,
      chemicallyTreated: values.chemicallyTreated,
    };
    updateAccount.mutate(changes, {
      onSuccess: () => {
        leaveSignInFlow(origin);
        if (opensScan) {
          router.push('/scan');
        }
      },
      onError: error => {
        if (!applyFieldErrors(error, setError)) {
          showErrorToast(error);
        }
      },
    });
  }

  function submitForm({ opensScan }) {
    return handleSubmit(
      values => saveProfile(values, opensScan),
      () => scrollRef.current?.scrollToEnd()
    )();
  }

  if (!isSignedIn) {
    return <Redirect href='/' />;
  }
  return (
    <FormScreen
      title='Your profile'
      hasBackButton={false}
      scrollRef={scrollRef}
      actionBar={
        <Button
          label='Continue to hair scan'
          isBusy={updateAccount.isPending}
          onPress={() => submitForm({ opensScan: true })}
        />
      }
    >
      <PageHeading
        overline='Before we look'
        title='A little about you'
        description='One answer shapes your matches. The rest is up to you.'
      />
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name='displayName'
          label='Name'
          isOptional
          placeholder='What should we call you?'
          autoComplete='given-name'
          autoCapitalize='words'
          maxLength={60}
          enterKeyHint='next'
          onSubmitEditing={() => setFocus('gender')}
        />
        <FormTextField
          control={control}
          name='gender'
          label='Gender'
          isOptional
          placeholder='In your own words'
          maxLength={60}
          enterKeyHint='done'
        />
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
      </Card>
      <Button
        label='Save and scan later'
        variant='tertiary'
        disabled={updateAccount.isPending}
        onPress={() => submitForm({ opensScan: false })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
