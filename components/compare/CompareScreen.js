import { router, useLocalSearchParams } from 'expo-router';

import { useProduct } from '../../hooks/useProducts';
import { QueryView, Screen } from '../ui';
import { Comparison } from './Comparison';
import { ProductPicker } from './ProductPicker';

export function CompareScreen() {
  const { productId, otherProductId } = useLocalSearchParams();
  const query = useProduct(productId);

  if (!query.data) {
    return (
      <Screen title='Compare'>
        <QueryView query={query} />
      </Screen>
    );
  }

  if (!otherProductId) {
    return (
      <ProductPicker
        product={query.data}
        onSelect={({ id }) => router.setParams({ otherProductId: id })}
      />
    );
  }

  return (
    <Comparison
      product={query.data}
      otherProductId={otherProductId}
      onChangePress={() => router.setParams({ otherProductId: undefined })}
    />
  );
}
