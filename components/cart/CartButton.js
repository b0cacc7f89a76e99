import { router } from 'expo-router';

import { useCart } from '../../hooks/useCart';
import { formatCount } from '../../utils/formatText';
import { HeaderButton } from '../ui';

export function CartButton() {
  const itemCount = useCart().data?.itemCount ?? 0;

  return (
    <HeaderButton
      icon='bag-outline'
      label={itemCount > 0 ? `Cart, ${formatCount(itemCount, 'item')}` : 'Cart'}
      count={itemCount}
      onPress={() => router.push('/cart')}
    />
  );
}
