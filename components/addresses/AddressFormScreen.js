import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAuth } from '../../contexts/AuthContext';
import {
  useAddresses,
  useCountries,
  useCountryFields,
  useSaveAddress,
} from '../../hooks/useAddresses';
import { applyFieldErrors } from '../../utils/formErrors';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import { LeaveDialog } from '../forms/LeaveDialog';
import {
  Button,
  Card,
  EmptyState,
  FormScreen,
  goBack,
  QueryView,
  showErrorToast,
  SkeletonList,
} from '../ui';
import { AddressFields } from './AddressFields';

const COMMON_FIELD_NAMES = ['country', 'name', 'line1', 'line2'];
const ALL_FIELD_NAMES = [...COMMON_FIELD_NAMES, 'city', 'region', 'postalCode'];

function pickValues(source, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, source[name] ?? '']));
}

/** Serves /addresses/new and /addresses/[addressId]. */
export function AddressFormScreen() {
  const { addressId } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const addressesQuery = useAddresses();
  const countriesQuery = useCountries();
  const title = addressId ? 'Edit address' : 'New address';

  if (!isSignedIn) {
    return <ShopSignInScreen title={title} topic='address' />;
  }
  const addresses = addressesQuery.data;
  const address = addressId
    ? addresses?.find(({ id }) => id === addressId)
    : { country: addresses?.[0]?.country };

  if (addresses && address && countriesQuery.data) {
    return (
      <AddressForm
        title={title}
        address={address}
        countries={countriesQuery.data}
      />
    );
  }
  return (
    <FormScreen title={title}>
      <QueryView
        query={addresses ? countriesQuery : addressesQuery}
        skeleton={
          <Card>
            <SkeletonList count={4} height={64} />
          </Card>
        }
      >
        {() => (
          <EmptyState
            illustration='address'
            title='This address was deleted'
            actionLabel='See your addresses'
            onActionPress={() => router.dismissTo('/addresses')}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}

function AddressForm({ title, address, countries }) {
  const form = useForm({ defaultValues: pickValues(address, ALL_FIELD_NAMES) });
  const countryCode = useWatch({ control: form.control, name: 'country' });
  const countryFields = useCountryFields(countryCode).data;
  const saveAddress = useSaveAddress(address.id);

  // Leaving waits for the render that disables LeaveDialog.
  useEffect(() => {
    if (saveAddress.isSuccess) goBack();
  }, [saveAddress.isSuccess]);

  function submitAddress(values) {
    const fieldNames = [
      ...COMMON_FIELD_NAMES,
      ...countryFields.map(field => field.name),
    ];
    saveAddress.mutate(pickValues(values, fieldNames), {
      onError: error => {
        if (applyFieldErrors(error, form.setError)) {
          form.setFocus(Object.keys(error.details.fields)[0]);
        } else {
          showErrorToast(error);
        }
      },
    });
  }

  return (
    <FormScreen
      title={title}
      actionBar={
        <Button
          label='Save address'
          disabled={Boolean(countryCode) && !countryFields}
          isBusy={saveAddress.isPending}
          onPress={form.handleSubmit(submitAddress)}
        />
      }
    >
      <Card>
        <AddressFields form={form} countries={countries} />
      </Card>
      <LeaveDialog
        isEnabled={form.formState.isDirty && !saveAddress.isSuccess}
        title='Leave without saving?'
        message="What you've typed will be lost."
        cancelLabel='Keep editing'
      />
    </FormScreen>
  );
}
