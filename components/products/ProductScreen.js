import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useProduct } from '../../hooks/useProducts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { radii, spacing } from '../../theme';
import { getCategoryLabel } from '../../utils/productCategories';
import { AnalysisFootnote } from '../analysis/AnalysisFootnote';
import { IngredientList } from '../analysis/IngredientList';
import { LabelWarnings } from '../analysis/LabelWarnings';
import { MatchCard } from '../analysis/MatchCard';
import { CartButton } from '../cart/CartButton';
import { ProductFinishFirstHint } from '../shelf/ProductFinishFirstHint';
import {
  EmptyState,
  FadeIn,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';
import { ProductActions } from './ProductActions';
import { ProductHeading, useHeroHeight } from './ProductHeading';

export function ProductScreen() {
  const { productId } = useLocalSearchParams();
  const query = useProduct(productId);
  useRefetchOnFocus(query);
  const product = query.data;

  if (query.error?.status === 404) {
    return (
      <Screen title='Product'>
        <EmptyState
          illustration='search'
          title='This product has gone'
          message='It is no longer in our catalogue.'
          actionLabel='Browse the catalogue'
          onActionPress={() => router.dismissTo('/catalog')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={product ? getCategoryLabel(product.category) : 'Product'}
      headerActions={<CartButton />}
      actionBar={product && <ProductActions product={product} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ProductSkeleton />}>
        {() => <ProductDetails product={product} />}
      </QueryView>
    </Screen>
  );
}

function ProductDetails({ product }) {
  return (
    <FadeIn style={styles.details}>
      {/* Warnings come first, so that they show whenever "Add to cart" does. */}
      <LabelWarnings analysis={product} />
      <ProductHeading product={product} />
      <MatchCard analysis={product} />
      <ProductFinishFirstHint product={product} />
      <RowGroup>
        <Row
          icon='git-compare-outline'
          title='Compare with another product'
          onPress={() => router.push(`/compare?productId=${product.id}`)}
        />
      </RowGroup>
      <IngredientList analysis={product} />
      <AnalysisFootnote />
      {product.sourceCredit ? (
        <Text variant='caption'>{`Product data: ${product.sourceCredit}`}</Text>
      ) : null}
    </FadeIn>
  );
}

function ProductSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={useHeroHeight()} radius={radii.sheet} />
      <Skeleton width={110} height={14} />
      <Skeleton width='80%' height={30} />
      <Skeleton width={90} height={20} />
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.cardGap } });
