import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';

export const cameraState = { isCameraGranted: true, canCameraStart: true };

let photoCount = 0;

export function useCameraPermissions() {
  const [granted, setGranted] = useState(cameraState.isCameraGranted);
  const readPermission = useCallback(
    async () => setGranted(cameraState.isCameraGranted),
    []
  );
  return [{ granted }, readPermission, readPermission];
}

export function CameraView({ ref, onCameraReady, onMountError, ...props }) {
  const reportStart = useEffectEvent(() =>
    cameraState.canCameraStart ? onCameraReady() : onMountError()
  );
  useEffect(() => {
    reportStart();
  }, []);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: `file:///${++photoCount}.jpg` }),
  }));
  return <View {...props} />;
}
