import { router, useLocalSearchParams, useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { useCatalog } from '../../hooks/useProducts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme';
import { PRODUCT_CATEGORIES } from '../../utils/productCategories';
import { AdSlot } from '../ads/AdSlot';
import { TabHeaderActions } from '../navigation/TabHeaderActions';
import {
  DebouncedSearchField,
  EmptyState,
  IconButton,
  ListScreen,
} from '../ui';
import { CatalogChips } from './CatalogChips';
import {
  CatalogGridRow,
  CatalogGridSkeleton,
  groupIntoRows,
} from './CatalogGrid';
import { CatalogSummary } from './CatalogSummary';
import { FilterSheet } from './FilterSheet';

const ROW_INDEX_BEFORE_AD = 2;

const renderRow = ({ item, index }) => (
  <>
    <CatalogGridRow row={item} />
    {index === ROW_INDEX_BEFORE_AD && <AdSlot index={1} style={styles.ad} />}
  </>
);
const getRowKey = row => row.key;

export function CatalogScreen() {
  // The category is a route parameter because Home links to it.
  const params = useLocalSearchParams();
  const category = PRODUCT_CATEGORIES.find(key => key === params.category);
  const [search, setSearch] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [sheetFilters, setSheetFilters] = useState({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const filters = { ...sheetFilters, category, search: search || undefined };
  const isFiltered = Object.values(filters).some(value => value !== undefined);
  const query = useCatalog(filters);
  useRefetchOnFocus(query);

  const columnCount = useLargeText() ? 1 : 2;
  const products = query.data?.products;
  const rows = useMemo(
    () => groupIntoRows(products ?? [], columnCount),
    [products, columnCount]
  );

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [category]);

  function clearFilters() {
    setSearch('');
    setSearchFieldKey(key => key + 1);
    setSheetFilters({});
    router.setParams({ category: undefined });
  }

  function applySheetFilters(nextFilters) {
    setSheetFilters(nextFilters);
    setIsSheetVisible(false);
  }

  const header = (
    <>
      <DebouncedSearchField
        key={searchFieldKey}
        placeholder='Search name or brand'
        onSearch={setSearch}
        trailing={
          <IconButton
            icon='barcode-outline'
            label='Check a label'
            variant='plain'
            color='contentAccent'
            onPress={() => router.push('/label-check')}
          />
        }
      />
      <CatalogChips
        category={category}
        sheetFilters={sheetFilters}
        onCategoryChange={key => router.setParams({ category: key })}
        onFiltersPress={() => setIsSheetVisible(true)}
      />
      {rows.length > 0 && (
        <CatalogSummary
          catalog={query.data}
          isUpdating={query.isPlaceholderData}
        />
      )}
    </>
  );

  const empty = isFiltered ? (
    <EmptyState
      illustration='search'
      title='No products match these filters'
      message='Try another spelling, or fewer filters.'
      actionLabel='Clear'
      onActionPress={clearFilters}
    />
  ) : (
    <EmptyState
      illustration='shelf'
      title='No products yet'
      message='You can still check any bottle that you have at home.'
      actionLabel='Check a label'
      onActionPress={() => router.push('/label-check')}
    />
  );

  return (
    <>
      <ListScreen
        ref={listRef}
        title='Catalogue'
        headerActions={<TabHeaderActions />}
        query={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        header={header}
        skeleton={<CatalogGridSkeleton />}
        empty={empty}
      />
      <FilterSheet
        isVisible={isSheetVisible}
        filters={sheetFilters}
        currency={query.data?.currency}
        onApply={applySheetFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ ad: { marginTop: spacing.cardGap } });
