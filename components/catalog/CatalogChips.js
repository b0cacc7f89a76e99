import {
  getCategoryPluralLabel,
  PRODUCT_CATEGORIES,
} from '../../utils/productCategories';
import { Chip, ChipRow } from '../ui';

function countSheetFilters({
  minMatch,
  journeyApproved,
  minPriceMinor,
  maxPriceMinor,
}) {
  return [minMatch, journeyApproved, minPriceMinor ?? maxPriceMinor].filter(
    value => value !== undefined
  ).length;
}

export function CatalogChips({
  category,
  sheetFilters,
  onCategoryChange,
  onFiltersPress,
}) {
  const filterCount = countSheetFilters(sheetFilters);
  // The selected category comes first, so that it is never scrolled out of view.
  const categories = category
    ? [category, ...PRODUCT_CATEGORIES.filter(key => key !== category)]
    : PRODUCT_CATEGORIES;

  return (
    <ChipRow key={category}>
      <Chip
        icon='options-outline'
        label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
        isSelected={filterCount > 0}
        onPress={onFiltersPress}
      />
      {categories.map(key => (
        <Chip
          key={key}
          label={getCategoryPluralLabel(key)}
          isSelected={key === category}
          onPress={() => onCategoryChange(key === category ? undefined : key)}
        />
      ))}
    </ChipRow>
  );
}
