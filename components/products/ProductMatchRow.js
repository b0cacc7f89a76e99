import { MatchRing } from '../visuals';
import { ProductRow } from './ProductRow';

/** A ProductRow that ends in the product's match ring. */
export function ProductMatchRow({ product, ...rowProps }) {
  const { match } = product;

  return (
    <ProductRow
      product={product}
      imageSize={52}
      trailing={
        match && (
          <MatchRing
            score={match.score}
            isLowerConfidence={match.isLowerConfidence}
          />
        )
      }
      {...rowProps}
    />
  );
}
