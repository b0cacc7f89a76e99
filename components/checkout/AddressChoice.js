import { router } from 'expo-router';

import { Button, ChoiceGroup, Section } from '../ui';

export function AddressChoice({ addresses, addressId, onChange, onAddPress }) {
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
          description: `${lines.slice(0, -1).join(', ')}\n${lines.at(-1)}`,
        }))}
      />
      <Button
        variant='secondary'
        size='small'
        icon='add'
        label='Add another address'
        onPress={onAddPress}
      />
    </Section>
  );
}
