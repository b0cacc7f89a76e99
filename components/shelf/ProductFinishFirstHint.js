import { listFinishFirstItems, useShelf } from '../../hooks/useShelf';
import { FinishFirstHint } from './FinishFirstHint';

/** The finish-it-first hint for the category of `product`, if there is one. */
export function ProductFinishFirstHint({ product }) {
  const { data: shelf } = useShelf();
  const item =
    shelf &&
    listFinishFirstItems(shelf).find(
      each => each.product.category === product.category
    );

  return item ? <FinishFirstHint item={item} /> : null;
}
