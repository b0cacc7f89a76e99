import { openShelf } from '../../utils/navigation';
import { Button } from '../ui';

/** Replaces a button that has put something on the shelf. */
export function ViewShelfButton() {
  return (
    <Button
      variant='secondary'
      icon='checkmark-circle'
      label='View on your shelf'
      onPress={openShelf}
    />
  );
}
