import { useState } from 'react';

import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { Button, showToast } from '../ui';
import { SaveLabelSheet } from './SaveLabelSheet';
import { ViewShelfButton } from './ViewShelfButton';

/** Saves a checked label to the shelf as a private product. */
export function SaveLabelButton({ labelText, barcode }) {
  const requireSignIn = useRequireSignIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [savedLabelText, setSavedLabelText] = useState(null);

  function handleSaved() {
    setIsSheetOpen(false);
    setSavedLabelText(labelText);
    showToast('Saved to your shelf');
  }

  if (savedLabelText === labelText) return <ViewShelfButton />;

  return (
    <>
      <Button
        label='Save to my shelf'
        onPress={() => requireSignIn(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <SaveLabelSheet
          labelText={labelText}
          barcode={barcode}
          onSaved={handleSaved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
