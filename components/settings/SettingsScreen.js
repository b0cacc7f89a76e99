import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { DeletionSheet } from '../privacy/DeletionSheet';
import { ExportSheet } from '../privacy/ExportSheet';
import { Row, RowGroup, Screen, Text } from '../ui';
import { BrandMark } from '../visuals';
import { AccountHeader, GuestHeader } from './AccountHeader';
import { AccountRows } from './AccountRows';
import { EmailRows } from './EmailRows';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { isSignedIn } = useAuth();
  const accountQuery = useAccount();
  const account = accountQuery.data;
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <Screen
      title='Settings'
      onRefresh={isSignedIn ? accountQuery.refetch : undefined}
    >
      {isSignedIn ? (
        <>
          <AccountHeader accountQuery={accountQuery} />
          <AccountRows account={account} />
          {account && <EmailRows account={account} />}
        </>
      ) : (
        <GuestHeader />
      )}
      <RowGroup title='Your data'>
        <Row
          icon='shield-checkmark-outline'
          title='Privacy'
          subtitle='What we collect, and why'
          onPress={() => router.push('/privacy')}
        />
        {isSignedIn && (
          <Row
            icon='download-outline'
            title='Download my data'
            onPress={() => setVisibleSheet('export')}
          />
        )}
      </RowGroup>
      <RowGroup title='About Tresswise'>
        <Row
          icon='chatbubble-ellipses-outline'
          title='Send feedback'
          onPress={() => router.push('/feedback')}
        />
        <Row
          icon='library-outline'
          title='Data credits'
          onPress={() => router.push('/credits')}
        />
      </RowGroup>
      {isSignedIn && (
        <View style={styles.accountActions}>
          <SignOutButton />
          <RowGroup>
            <Row
              icon='trash-outline'
              tone='critical'
              title='Delete my data'
              onPress={() => setVisibleSheet('deletion')}
            />
          </RowGroup>
        </View>
      )}
      <View style={styles.version}>
        <BrandMark size={32} />
        <Text variant='caption'>Version {Constants.expoConfig?.version}</Text>
      </View>
      {visibleSheet === 'export' && <ExportSheet onClose={closeSheet} />}
      {visibleSheet === 'deletion' && <DeletionSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountActions: { gap: spacing.xxl, marginTop: spacing.compact },
  version: { alignItems: 'center', gap: spacing.inline, marginTop: spacing.lg },
});
