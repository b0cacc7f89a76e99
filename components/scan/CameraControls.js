import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { IconButton, Touchable } from '../ui';

export const SHUTTER_SIZE = 72;

export function CameraControls({
  facing,
  isReady,
  isBusy,
  onTakePhoto,
  onPickPhoto,
  onFacingChange,
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const otherFacing = facing === 'back' ? 'front' : 'back';

  return (
    <View style={styles.row}>
      <IconButton
        icon='images-outline'
        label='Pick from gallery'
        disabled={isBusy}
        onPress={onPickPhoto}
      />
      <Touchable
        aria-label='Take photo'
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        onPress={onTakePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc}>
          {isBusy && <ActivityIndicator color={colors.surfacePage} />}
        </View>
      </Touchable>
      <IconButton
        icon='camera-reverse-outline'
        label={`Use the ${otherFacing} camera`}
        disabled={isBusy}
        onPress={() => onFacingChange(otherFacing)}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.contentPrimary,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.contentPrimary,
  },
});
