import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatText';
import { Text } from '../ui';

export function CatalogSummary({ catalog, isUpdating }) {
  const { products, totalCount, correctedSearch } = catalog;
  const count = formatCount(totalCount, 'product');
  const summary = correctedSearch ? `${count} for “${correctedSearch}”` : count;

  return (
    <View aria-live='polite' style={styles.summary}>
      <Text variant='label' style={styles.count}>
        {isUpdating ? 'Searching…' : summary}
      </Text>
      <Text variant='caption'>
        {products.some(product => product.match)
          ? 'Best match first'
          : 'A to Z'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  count: { flexGrow: 1, flexShrink: 1 },
});
