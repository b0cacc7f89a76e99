import { router } from 'expo-router';
import { useState } from 'react';

import { AccountSheet } from '../account/AccountSheet';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { Row, RowGroup } from '../ui';

export function AccountRows({ account }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <RowGroup title='Account'>
        {account && (
          <Row
            icon='person-outline'
            title='Your details'
            subtitle='Name, gender and chemical treatment'
            onPress={() => setIsEditing(true)}
          />
        )}
        <ExclusionsRow />
        <Row
          icon='receipt-outline'
          title='Orders'
          onPress={() => router.push('/orders')}
        />
        <Row
          icon='location-outline'
          title='Addresses'
          onPress={() => router.push('/addresses')}
        />
      </RowGroup>
      {isEditing && (
        <AccountSheet account={account} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
