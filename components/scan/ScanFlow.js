import { useState } from 'react';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { pickPhoto } from '../../services/photos';
import { LeaveDialog } from '../forms/LeaveDialog';
import { AnalysisView } from './AnalysisView';
import { CameraUnavailable } from './CameraUnavailable';
import { CaptureView } from './CaptureView';
import { RetakeSheet } from './RetakeSheet';
import { useScanPhotos } from './useScanPhotos';
import { useScanSubmission } from './useScanSubmission';

export function ScanFlow({ onScanCreated }) {
  const { permission } = useCameraAccess({ requestsOnMount: true });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const photos = useScanPhotos();
  const submission = useScanSubmission(photos.acceptedUris, {
    onScanCreated,
    onPhotosRejected: photos.rejectPhotos,
  });

  const hasPhotos = photos.acceptedUris.length > 0;
  const isDenied = permission?.granted === false;
  const isCameraUnavailable = isDenied || hasCameraFailed;
  const isExplanationShown = isCameraUnavailable && !hasPhotos;

  function addGalleryPhoto() {
    photos.addPhoto(pickPhoto, { opensNextShot: false });
  }

  function renderStep() {
    if (!submission.isIdle) {
      return (
        <AnalysisView uris={photos.acceptedUris} submission={submission} />
      );
    }
    if (isExplanationShown) {
      return (
        <CameraUnavailable
          isDenied={isDenied}
          isChecking={photos.isChecking}
          onPickPhoto={addGalleryPhoto}
          onRetry={() => setHasCameraFailed(false)}
        />
      );
    }
    return (
      <CaptureView
        photos={photos}
        isCameraAllowed={Boolean(permission) && !isCameraUnavailable}
        isCameraUnavailable={isCameraUnavailable}
        onCameraError={() => setHasCameraFailed(true)}
        onPickPhoto={addGalleryPhoto}
        onSubmit={submission.submit}
      />
    );
  }

  return (
    <ThemeProvider scheme={isExplanationShown ? undefined : 'dark'}>
      {renderStep()}
      {photos.rejection && (
        <RetakeSheet
          rejection={photos.rejection}
          actionLabel={isCameraUnavailable ? 'Try another photo' : 'Retake'}
          onClose={photos.dismissRejection}
        />
      )}
      <LeaveDialog
        isEnabled={hasPhotos}
        title='Leave this scan?'
        message="You'll need to take your photos again."
        cancelLabel='Keep scanning'
      />
    </ThemeProvider>
  );
}
