import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, EmptyState } from '../ui';

export function ScanInvitation() {
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration='scan'
        title='Start with a hair scan'
        message='One photo is enough to match every product to your hair.'
        actionLabel='Scan my hair'
        onActionPress={() => router.push('/scan')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
});
