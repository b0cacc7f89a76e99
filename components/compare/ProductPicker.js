import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useProducts';
import { spacing } from '../../theme';
import { getCategoryPluralLabel } from '../../utils/productCategories';
import { formatProductPrice } from '../../utils/productText';
import { ProductMatchRow } from '../products/ProductMatchRow';
import {
  Card,
  DebouncedSearchField,
  EmptyState,
  ListScreen,
  PageHeading,
  SkeletonList,
} from '../ui';

/** Suggests products of the same category; a search covers the whole catalog. */
export function ProductPicker({ product, onSelect }) {
  const [search, setSearch] = useState('');
  const query = useCatalog(
    search ? { search } : { category: product.category }
  );
  const candidates = query.data?.products.filter(({ id }) => id !== product.id);

  function renderCandidate({ item }) {
    return (
      <Card onPress={() => onSelect(item)} style={styles.card}>
        <ProductMatchRow
          product={item}
          imageSize={64}
          subtitle={formatProductPrice(item)}
          onPress={null}
        />
      </Card>
    );
  }

  return (
    <ListScreen
      title='Compare'
      query={query}
      data={candidates}
      renderItem={renderCandidate}
      keyExtractor={({ id }) => id}
      header={
        <>
          <PageHeading
            overline={getCategoryPluralLabel(product.category)}
            title='Pick a second product'
            description={`See it side by side with ${product.name}.`}
          />
          <DebouncedSearchField
            placeholder='Search all products'
            onSearch={setSearch}
          />
        </>
      }
      skeleton={<SkeletonList height={88} />}
      empty={
        <EmptyState
          illustration='compare'
          title='Nothing to compare'
          message='Try another name or brand.'
        />
      }
    />
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
