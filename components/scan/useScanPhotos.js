import { useState } from 'react';

import { checkPhoto } from '../../services/photoCheck';
import { playWarningHaptic } from '../../utils/haptics';
import { SHOTS } from './shots';

const REJECTIONS = {
  dark: {
    title: 'That photo is too dark',
    message: 'Face a window or switch on a light, then take it again.',
  },
  blurry: {
    title: 'That photo is blurry',
    message: 'Hold the phone still and give it a moment to focus on your hair.',
  },
  unreadable: {
    title: 'We couldn’t get that photo',
    message: 'Please take it again, or pick another from your gallery.',
  },
};

/** The photo of each shot, as a local URI or null, and the selected shot. */
export function useScanPhotos() {
  const [uris, setUris] = useState(() => SHOTS.map(() => null));
  const [shotIndex, setShotIndex] = useState(0);
  const [isChecking, setIsChecking] = useState(false);
  const [rejection, setRejection] = useState(null);

  function showRejection(newRejection) {
    playWarningHaptic();
    setRejection(newRejection);
  }

  function acceptPhoto(uri, opensNextShot) {
    const newUris = uris.map((old, index) => (index === shotIndex ? uri : old));
    setUris(newUris);
    if (opensNextShot && newUris.includes(null)) {
      setShotIndex(newUris.indexOf(null));
    }
  }

  /** `getUri` resolves to a photo's URI, or to null if the user cancels. */
  async function addPhoto(getUri, { opensNextShot }) {
    setIsChecking(true);
    try {
      const uri = await getUri();
      const problem = uri && (await checkPhoto(uri));
      if (problem) {
        showRejection({ ...REJECTIONS[problem], uri });
      } else if (uri) {
        acceptPhoto(uri, opensNextShot);
      }
    } catch {
      showRejection(REJECTIONS.unreadable);
    } finally {
      setIsChecking(false);
    }
  }

  function removePhoto() {
    setUris(uris.map((uri, index) => (index === shotIndex ? null : uri)));
  }

  /** Removes photos that the server refused, and prompts for a retake. */
  function rejectPhotos(rejectedUris, message) {
    setUris(uris.map(uri => (rejectedUris.includes(uri) ? null : uri)));
    setShotIndex(uris.indexOf(rejectedUris[0]));
    showRejection({ title: 'Let’s try again', message, uri: rejectedUris[0] });
  }

  return {
    uris,
    acceptedUris: uris.filter(Boolean),
    shotIndex,
    isChecking,
    rejection,
    selectShot: setShotIndex,
    addPhoto,
    removePhoto,
    rejectPhotos,
    dismissRejection: () => setRejection(null),
  };
}
