import { useState } from 'react';

import { Button, Dialog, Notice, Sheet } from '../ui';

/**
 * A sheet with a submit button, shown while mounted. It asks before discarding
 * changes, and shows `error` above the button.
 */
export function FormSheet({
  title,
  submitLabel,
  isDirty,
  isBusy,
  error,
  onSubmit,
  onClose,
  children,
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleClose() {
    if (isBusy) return;
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={handleClose}
      footer={
        <>
          {error && <Notice tone='critical' message={error.message} />}
          <Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
        </>
      }
    >
      {children}
      <Dialog
        isVisible={isConfirmingDiscard}
        title='Discard your changes?'
        confirmLabel='Discard'
        cancelLabel='Keep editing'
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
