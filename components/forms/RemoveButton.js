import { useState } from 'react';

import { Button, Dialog, Notice } from '../ui';

/** Runs the removing `mutation` once the user has confirmed it. */
export function RemoveButton({
  label,
  title,
  message,
  confirmLabel,
  mutation,
  onRemoved,
}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleCancel() {
    mutation.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant='tertiary'
        size='small'
        icon='trash-outline'
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        isDestructive
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: onRemoved })}
        onCancel={handleCancel}
      >
        {mutation.error && (
          <Notice tone='critical' message={mutation.error.message} />
        )}
      </Dialog>
    </>
  );
}
