import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { playImpactHaptic } from '../../utils/haptics';
import { Button, OfflineBanner } from '../ui';
import { CameraControls, SHUTTER_SIZE } from './CameraControls';
import { CameraFrame } from './CameraFrame';
import { FramingGuide } from './FramingGuide';
import { ShotCaption } from './ShotCaption';
import { SHOTS } from './shots';
import { ShotThumbnails } from './ShotThumbnails';

export function CaptureView({
  photos,
  isCameraAllowed,
  isCameraUnavailable,
  onCameraError,
  onPickPhoto,
  onSubmit,
}) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [isCameraReady, setIsCameraReady] = useState(false);

  const isCameraRunning = isCameraAllowed && isFocused;
  if (isCameraReady && !isCameraRunning) {
    setIsCameraReady(false);
  }

  const shot = SHOTS[photos.shotIndex];
  const shotUri = photos.uris[photos.shotIndex];

  function takePhoto() {
    playImpactHaptic();
    photos.addPhoto(
      async () => (await cameraRef.current.takePictureAsync()).uri,
      { opensNextShot: true }
    );
  }

  function renderControls() {
    if (shotUri) {
      return (
        <Button
          label='Replace this photo'
          icon='refresh'
          variant='secondary'
          onPress={photos.removePhoto}
        />
      );
    }
    if (isCameraUnavailable) {
      return (
        <Button
          label='Pick from gallery'
          icon='images-outline'
          variant='secondary'
          isBusy={photos.isChecking}
          onPress={onPickPhoto}
        />
      );
    }
    return (
      <CameraControls
        facing={facing}
        isReady={isCameraReady}
        isBusy={photos.isChecking}
        onTakePhoto={takePhoto}
        onPickPhoto={onPickPhoto}
        onFacingChange={setFacing}
      />
    );
  }

  return (
    <CameraFrame
      background={
        <>
          {isCameraRunning && (
            <CameraView
              ref={cameraRef}
              testID='camera-preview'
              facing={facing}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setIsCameraReady(true)}
              onMountError={onCameraError}
            />
          )}
          {shotUri && (
            <Image source={{ uri: shotUri }} style={StyleSheet.absoluteFill} />
          )}
        </>
      }
      panel={
        <>
          <View style={styles.shots}>
            <ShotThumbnails
              uris={photos.uris}
              selectedIndex={photos.shotIndex}
              disabled={photos.isChecking}
              onSelect={photos.selectShot}
            />
            <Button
              label='Analyse'
              disabled={
                photos.acceptedUris.length === 0 ||
                photos.isChecking ||
                !isOnline
              }
              onPress={onSubmit}
              style={styles.submit}
            />
          </View>
          <View style={styles.controls}>{renderControls()}</View>
        </>
      }
    >
      <OfflineBanner message="You're offline. Analysis needs a connection." />
      <ShotCaption
        shot={shot}
        isTaken={Boolean(shotUri)}
        photoCount={photos.acceptedUris.length}
      />
      {!shotUri && <FramingGuide shotLabel={shot.label} />}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  shots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  submit: { flexGrow: 1, paddingHorizontal: spacing.md },
  controls: { minHeight: SHUTTER_SIZE, justifyContent: 'center' },
});
