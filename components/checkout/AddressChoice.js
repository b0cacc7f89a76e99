import { router } from 'expo-router';

import { Button, ChoiceGroup, Row, RowGroup, Section } from '../ui';

export function AddressChoice({ addresses, addressId, onChange, children }) {
  function addAddress() {
    // Without a choice, checkout uses the newest address.
    onChange(null);
    router.push('/addresses/new');
  }

  if (addresses.length === 0) {
    return (
      <Section title='Deliver to'>
        <RowGroup>
          <Row
            icon='location-outline'
            title='Add a delivery address'
            subtitle='We need it to work out shipping.'
            onPress={addAddress}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section
      title='Deliver to'
      actionLabel='Edit'
      actionAccessibilityLabel='Edit this address'
      onActionPress={() => router.push(`/addresses/${addressId}`)}
    >
      <ChoiceGroup
        layout='column'
        value={addressId}
        onChange={onChange}
        options={addresses.map(({ id, name, lines }) => ({
          value: id,
          label: name,
          description: lines.join(', '),
        }))}
      />
      {children}
      <Button
        variant='secondary'
        size='small'
        icon='add'
        label='Add another address'
        onPress={addAddress}
      />
    </Section>
  );
}
