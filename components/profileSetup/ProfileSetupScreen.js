import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { sizes, spacing } from '../../theme';
import { applyFieldErrors } from '../../utils/formErrors';
import { leaveSignInFlow } from '../../utils/navigation';
import {
  AccountFields,
  toAccountChanges,
  toAccountFormValues,
} from '../account/AccountFields';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import {
  Button,
  Card,
  FormScreen,
  PageHeading,
  RowGroup,
  showErrorToast,
} from '../ui';

export function ProfileSetupScreen() {
  const { origin } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const updateAccount = useUpdateAccount();
  const scrollRef = useRef(null);
  const cardOffset = useRef(0);
  const form = useForm({ defaultValues: toAccountFormValues() });

  function saveProfile(values, opensScan) {
    updateAccount.mutate(toAccountChanges(values), {
      onSuccess: () => {
        leaveSignInFlow(origin);
        if (opensScan) {
          router.push('/scan');
        }
      },
      onError: error => {
        if (!applyFieldErrors(error, form.setError)) {
          showErrorToast(error);
        }
      },
    });
  }

  function submitForm({ opensScan }) {
    return form.handleSubmit(
      values => saveProfile(values, opensScan),
      () =>
        scrollRef.current?.scrollTo({
          y: cardOffset.current - sizes.header - spacing.xl,
        })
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
        description='Two answers shape your matches.'
      />
      <RowGroup>
        <ExclusionsRow title='Allergic to anything?' />
      </RowGroup>
      <Card
        style={styles.card}
        onLayout={({ nativeEvent }) => {
          cardOffset.current = nativeEvent.layout.y;
        }}
      >
        <AccountFields form={form} />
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
