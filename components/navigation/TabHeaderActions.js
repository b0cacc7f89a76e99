import { router } from 'expo-router';

import { CartButton } from '../cart/CartButton';
import { HeaderButton } from '../ui';

export function TabHeaderActions() {
  return (
    <>
      <CartButton />
      <HeaderButton
        icon='settings-outline'
        label='Settings'
        onPress={() => router.push('/settings')}
      />
    </>
  );
}
