import { useAuth } from '../../contexts/AuthContext';
import { useOrders } from '../../hooks/useOrders';
import { resetToRoute } from '../../utils/navigation';
import { CardSkeletons } from '../cart/CardSkeletons';
import { ShopSignInScreen } from '../cart/ShopSignInScreen';
import { EmptyState, ListScreen, QueryView, Screen } from '../ui';
import { OrderCard } from './OrderCard';

const renderOrder = ({ item }) => <OrderCard order={item} />;

export function OrdersScreen() {
  const { isSignedIn } = useAuth();
  const query = useOrders();

  if (!isSignedIn) {
    return <ShopSignInScreen title='Orders' topic='orders' />;
  }
  if (!query.data?.length) {
    return (
      <Screen title='Orders' onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <CardSkeletons count={4} imageSize={52} controlHeight={24} />
          }
        >
          {() => (
            <EmptyState
              illustration='orders'
              title='No orders yet'
              message='When you buy something, you can follow its progress here.'
              actionLabel='Browse the catalogue'
              onActionPress={() => resetToRoute('/catalog')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      title='Orders'
      query={query}
      data={query.data}
      renderItem={renderOrder}
      keyExtractor={order => order.id}
    />
  );
}
