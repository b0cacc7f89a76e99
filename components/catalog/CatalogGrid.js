import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ProductCard } from '../products/ProductCard';
import { ProductCardSkeleton } from '../products/ProductCardSkeleton';
import { SkeletonGroup } from '../ui';

/** The list's items are rows, so that neighboring cards share one height. */
export function groupIntoRows(products, columnCount) {
  const rowCount = Math.ceil(products.length / columnCount);

  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    key: String(rowIndex),
    cells: Array.from(
      { length: columnCount },
      (__, columnIndex) => products[rowIndex * columnCount + columnIndex]
    ),
  }));
}

export const CatalogGridRow = memo(function CatalogGridRow({ row }) {
  return (
    <View style={styles.row}>
      {row.cells.map((product, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {product && <ProductCard product={product} style={styles.card} />}
        </View>
      ))}
    </View>
  );
});

export function CatalogGridSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1].map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          <ProductCardSkeleton style={styles.cell} />
          <ProductCardSkeleton style={styles.cell} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  card: { flexGrow: 1 },
});
