import { router } from 'expo-router';

import { useCart } from '../../hooks/useCart';
import { formatItemCount } from '../../utils/formatItemCount';
import { HeaderButton } from '../ui';

export function CartButton() {
  const itemCount = useCart().data?.itemCount ?? 0;

  return (
    <HeaderButton
      icon='bag-outline'
      label={itemCount > 0 ? `Cart, ${formatItemCount(itemCount)}` : 'Cart'}
      count={itemCount}
      onPress={() => router.push('/cart')}
    />
  );
}
