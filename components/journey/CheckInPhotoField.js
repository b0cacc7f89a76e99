import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { pickPhoto, takePhoto } from '../../services/photos';
import { radii, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Button, IconButton, Notice, Text } from '../ui';

/** `photo` is null, `{ uri }` for a local file, or an uploaded image. */
export function CheckInPhotoField({ photo, disabled, onChange }) {
  const styles = useStyles(createStyles);
  const { openSettings } = useDeviceServices();
  const [error, setError] = useState(null);
  const isCameraDenied = error?.code === 'camera_denied';

  async function choosePhoto(getPhotoUri) {
    setError(null);
    try {
      const uri = await getPhotoUri();
      if (uri) onChange({ uri });
    } catch (pickerError) {
      setError(pickerError);
    }
  }

  if (photo) {
    const imageProps = { contentFit: 'contain', style: styles.photo };
    return (
      <View>
        {photo.uri ? (
          <Image
            accessible
            accessibilityLabel='Check-in photo'
            source={{ uri: photo.uri }}
            {...imageProps}
          />
        ) : (
          <MediaImage
            aria-label='Check-in photo'
            image={photo}
            {...imageProps}
          />
        )}
        <IconButton
          icon='trash-outline'
          label='Remove photo'
          disabled={disabled}
          onPress={() => onChange(null)}
          style={styles.remove}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.buttons}>
        <Button
          variant='secondary'
          size='small'
          icon='camera-outline'
          label='Take photo'
          disabled={disabled}
          onPress={() => choosePhoto(takePhoto)}
          style={styles.button}
        />
        <Button
          variant='secondary'
          size='small'
          icon='images-outline'
          label='From gallery'
          disabled={disabled}
          onPress={() => choosePhoto(pickPhoto)}
          style={styles.button}
        />
      </View>
      {error ? (
        <Notice
          tone='caution'
          message={
            isCameraDenied
              ? error.message
              : "We couldn't get that photo. Please try again."
          }
          actionLabel={isCameraDenied ? 'Open settings' : undefined}
          onActionPress={openSettings}
        />
      ) : (
        <Text variant='caption'>
          A photo is optional and private. The same spot and light each week
          make the best comparison.
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  photo: {
    height: 220,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInset,
  },
  remove: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
