import { router } from 'expo-router';

import { HeaderButton } from '../ui';

export function TabHeaderActions() {
  return (
    <HeaderButton
      icon='settings-outline'
      label='Settings'
      onPress={() => router.push('/settings')}
    />
  );
}
