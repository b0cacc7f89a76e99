import { Badge } from '../ui';

/** Red badges for whatever makes an owned product unsuitable. */
export function ProductWarnings({ product }) {
  const labels = [
    product.hasExcludedIngredient && 'Has an excluded ingredient',
    product.isBannedInEu && 'Has an EU-banned ingredient',
    product.isJourneyActive &&
      product.journeyAvoidCount > 0 &&
      'Journey conflict',
  ];

  return labels
    .filter(Boolean)
    .map(label => (
      <Badge key={label} tone='critical' icon='warning' label={label} />
    ));
}
