import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useAddresses, useDeleteAddress } from '../../hooks/useAddresses';
import { spacing } from '../../theme';
import { CardSkeletons } from '../cart/CardSkeletons';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import {
  Button,
  Card,
  Dialog,
  EmptyState,
  QueryView,
  Screen,
  showErrorToast,
} from '../ui';
import { AddressLines } from './AddressLines';

const addAddress = () => router.push('/addresses/new');

export function AddressBookScreen() {
  const { isSignedIn } = useAuth();
  const query = useAddresses();

  if (!isSignedIn) {
    return <ShopSignInScreen title='Addresses' topic='address' />;
  }
  const hasAddresses = query.data?.length > 0;

  return (
    <Screen
      title='Addresses'
      onRefresh={query.refetch}
      actionBar={
        hasAddresses && (
          <Button label='Add an address' icon='add' onPress={addAddress} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<CardSkeletons count={2} imageSize={36} controlHeight={44} />}
      >
        {addresses =>
          hasAddresses ? (
            addresses.map(address => (
              <AddressCard key={address.id} address={address} />
            ))
          ) : (
            <EmptyState
              illustration='address'
              title='No addresses yet'
              message='Save one now and it will be ready at checkout.'
              actionLabel='Add an address'
              onActionPress={addAddress}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function AddressCard({ address }) {
  const deleteAddress = useDeleteAddress();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    deleteAddress.mutate(address.id, {
      onError: showErrorToast,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <Card>
      <AddressLines address={address} />
      <View style={styles.actions}>
        <Button
          variant='secondary'
          size='small'
          label='Edit'
          aria-label={`Edit ${address.line1}`}
          onPress={() => router.push(`/addresses/${address.id}`)}
          style={styles.action}
        />
        <Button
          variant='tertiary'
          size='small'
          label='Delete'
          aria-label={`Delete ${address.line1}`}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      <Dialog
        isVisible={isConfirming}
        title='Delete this address?'
        message={`Orders already placed will still go to ${address.line1}.`}
        confirmLabel='Delete address'
        cancelLabel='Keep it'
        isDestructive
        isBusy={deleteAddress.isPending}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
