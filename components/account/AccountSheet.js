import { useForm } from 'react-hook-form';

import { useUpdateAccount } from '../../hooks/useAccount';
import { applyFieldErrors } from '../../utils/formErrors';
import { FormSheet } from '../forms/FormSheet';
import { showToast, Text } from '../ui';
import {
  AccountFields,
  toAccountChanges,
  toAccountFormValues,
} from './AccountFields';

export function AccountSheet({ account, onClose }) {
  const updateAccount = useUpdateAccount();
  const form = useForm({ defaultValues: toAccountFormValues(account) });

  function saveAccount(values) {
    updateAccount.mutate(toAccountChanges(values), {
      onSuccess: () => {
        onClose();
        showToast('Details saved');
      },
      onError: error => applyFieldErrors(error, form.setError),
    });
  }

  return (
    <FormSheet
      title='Your details'
      submitLabel='Save details'
      isDirty={form.formState.isDirty}
      isBusy={updateAccount.isPending}
      error={updateAccount.error}
      onSubmit={form.handleSubmit(saveAccount)}
      onClose={onClose}
    >
      <AccountFields form={form} />
      <Text variant='caption'>Your name and gender never affect a match.</Text>
    </FormSheet>
  );
}
