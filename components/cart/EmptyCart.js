import { resetToRoute } from '../../utils/navigation';
import { EmptyState } from '../ui';

export function EmptyCart() {
  return (
    <EmptyState
      illustration='cart'
      title='Your cart is empty'
      message='Find something that suits your hair and it will wait for you here.'
      actionLabel='Browse the catalogue'
      onActionPress={() => resetToRoute('/catalog')}
    />
  );
}
