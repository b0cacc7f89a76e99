import { formatDate } from './dates';
import { formatCount, formatList } from './formatText';
import { getCategoryLabel } from './productCategories';

export const SHELF_STATUS_OPTIONS = [
  { value: 'in_use', label: 'In use' },
  { value: 'used_up', label: 'Used up' },
  { value: 'disliked', label: 'Disliked' },
];

export const CONFIDENCE_LABELS = {
  low: 'Rough estimate',
  medium: 'Fair estimate',
  high: 'Good estimate',
};

export function describeDaysLeft({ daysLeft, isOverdue }) {
  if (isOverdue) return 'May be empty by now';
  if (daysLeft === 0) return 'Runs out about today';
  return `About ${formatCount(daysLeft, 'day')} left`;
}

export function describeItemStatus({ status, usedUpAt, forecast }) {
  if (status === 'used_up') return `Used up ${formatDate(usedUpAt)}`;
  if (status === 'disliked') return "We won't recommend it";
  return forecast ? describeDaysLeft(forecast) : 'Unopened';
}

export function describeForecastBasis(forecast) {
  const { usedUpCount, isCorrected, isPackSizeAssumed } = forecast;
  const rateSource = usedUpCount
    ? `the ${formatCount(usedUpCount, 'product')} of this kind that you used up`
    : 'typical use';

  return [
    `Based on ${rateSource}${isCorrected ? ' and the amount you told us' : ''}.`,
    usedUpCount === 0 && 'It learns your pace as you use products up.',
    isPackSizeAssumed && 'We assumed a typical pack size.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Names the product of a single item, or the categories of several. */
export function describeFinishFirst(items) {
  if (items.length === 1) {
    return `You still have ${items[0].product.name}—finish it first`;
  }
  const names = items.map(({ product }) =>
    getCategoryLabel(product.category).toLowerCase()
  );

  return `You still have ${formatList(names)}—finish them first`;
}
