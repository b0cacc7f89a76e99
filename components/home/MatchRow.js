import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { radii, spacing } from '../../theme';
import { getCategoryPluralLabel } from '../../utils/productCategories';
import { ProductCard } from '../products/ProductCard';
import { ProductCardSkeleton } from '../products/ProductCardSkeleton';
import { FinishFirstHint } from '../shelf/FinishFirstHint';
import { Carousel, Section, Skeleton, SkeletonGroup } from '../ui';

export function MatchRow({ row: { category, products, finishFirst } }) {
  const isLargeText = useLargeText();
  const categoryLabel = getCategoryPluralLabel(category);

  if (finishFirst) {
    return (
      <Section title={categoryLabel}>
        <FinishFirstHint item={finishFirst} />
      </Section>
    );
  }

  return (
    <Section
      title={`${categoryLabel} for you`}
      actionLabel='See all'
      actionAccessibilityLabel={`See all ${categoryLabel.toLowerCase()}`}
      onActionPress={() => router.navigate(`/catalog?category=${category}`)}
    >
      <Carousel>
        {products.map(product => (
          <ProductCard
            key={product.id}
            product={product}
            style={isLargeText ? styles.wideCard : styles.card}
          />
        ))}
      </Carousel>
    </Section>
  );
}

export function MatchRowsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={58} radius={radii.sheet} />
      <Skeleton width={170} height={24} style={styles.titleSkeleton} />
      <Carousel scrollEnabled={false}>
        {[0, 1, 2].map(index => (
          <ProductCardSkeleton key={index} style={styles.card} />
        ))}
      </Carousel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { width: 156 },
  wideCard: { width: 240 },
  titleSkeleton: { marginTop: spacing.compact },
});
