import { useAddToCart } from '../../hooks/useCart';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { playImpactHaptic } from '../../utils/haptics';
import { Button, showErrorToast, showToast } from '../ui';

/** Adds one unit of `product`. Renders nothing for a product that is not for sale. */
export function AddToCartButton({ product, ...buttonProps }) {
  const requireSignIn = useRequireSignIn();
  const addToCart = useAddToCart();

  if (product.priceMinor === null) {
    return null;
  }

  function addProduct() {
    addToCart.mutate(product.id, {
      onSuccess: () => {
        playImpactHaptic();
        showToast('Added to your cart');
      },
      onError: showErrorToast,
    });
  }

  return (
    <Button
      label={product.isInStock ? 'Add to cart' : 'Out of stock'}
      icon={product.isInStock ? 'bag-add-outline' : undefined}
      disabled={!product.isInStock}
      isBusy={addToCart.isPending}
      onPress={() => requireSignIn(addProduct)}
      {...buttonProps}
    />
  );
}
