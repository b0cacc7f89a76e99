import { useState } from 'react';

import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useShelf } from '../../hooks/useShelf';
import { Button, goBack } from '../ui';
import { AddShelfItemSheet } from './AddShelfItemSheet';
import { EditShelfItemSheet } from './EditShelfItemSheet';

const BUTTONS_BY_STATUS = {
  in_use: { label: 'On your shelf', icon: 'checkmark-circle' },
  disliked: { label: 'Marked as disliked', icon: 'thumbs-down-outline' },
};

/** Adds `product` to the shelf, or edits the pack that is already there. */
export function OwnProductButton({ product, ...buttonProps }) {
  const requireSignIn = useRequireSignIn();
  const { data: shelf } = useShelf();
  // Holds the item as it was on opening, so the sheet outlives its own save.
  const [sheet, setSheet] = useState(null);
  const item = shelf?.items.find(
    each => each.product.id === product.id && each.status !== 'used_up'
  );
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Button
        variant='secondary'
        label='I already own this'
        {...(item && BUTTONS_BY_STATUS[item.status])}
        onPress={() => requireSignIn(() => setSheet({ item }))}
        {...buttonProps}
      />
      {sheet?.item && (
        <EditShelfItemSheet
          item={sheet.item}
          onProductRemoved={goBack}
          onClose={closeSheet}
        />
      )}
      {sheet && !sheet.item && (
        <AddShelfItemSheet product={product} onClose={closeSheet} />
      )}
    </>
  );
}
