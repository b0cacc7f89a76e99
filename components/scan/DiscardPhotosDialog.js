import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog } from '../ui';

/** Asks before any way of leaving the screen while `hasPhotos` is true. */
export function DiscardPhotosDialog({ hasPhotos }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasPhotos, ({ data }) => setBlockedAction(data.action));

  function discardPhotos() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title='Leave this scan?'
      message="You'll need to take your photos again."
      confirmLabel='Leave'
      cancelLabel='Keep scanning'
      onConfirm={discardPhotos}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
