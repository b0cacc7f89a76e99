import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { Button, EmptyState, Screen } from '../ui';

const DENIED_TEXT = {
  title: 'Let us see your hair',
  message:
    'Tresswise needs the camera to read your curl pattern. Allow it in settings, or use a photo you already have.',
};

const FAILED_TEXT = {
  title: 'The camera didn’t start',
  message:
    'Another app may be using it. Try again, or use a photo you already have.',
};

export function CameraUnavailable({
  isDenied,
  isChecking,
  onPickPhoto,
  onRetry,
}) {
  const { openSettings } = useDeviceServices();

  return (
    <Screen title='Hair scan'>
      <EmptyState
        illustration='camera'
        {...(isDenied ? DENIED_TEXT : FAILED_TEXT)}
      >
        <Button
          label='Pick from gallery'
          icon='images-outline'
          isBusy={isChecking}
          onPress={onPickPhoto}
        />
        <Button
          label={isDenied ? 'Open settings' : 'Try again'}
          variant='secondary'
          onPress={isDenied ? () => openSettings() : onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
