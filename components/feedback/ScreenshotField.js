import { Image } from 'expo-image';
import { router } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { useStyles } from '../../hooks/useStyles';
import { pickPhoto } from '../../services/photos';
import { radii } from '../../theme';
import { IconButton, Row, RowGroup, showErrorToast } from '../ui';

export function ScreenshotField({ uri, disabled, onChange }) {
  const styles = useStyles(createStyles);
  const { isSignedIn } = useAuth();

  async function chooseScreenshot() {
    try {
      onChange(await pickPhoto());
    } catch {
      showErrorToast({
        message: "We couldn't get that image. Please try again.",
      });
    }
  }

  if (uri) {
    return (
      <RowGroup>
        <Row
          title='Screenshot added'
          leading={<Image source={{ uri }} style={styles.thumbnail} />}
          trailing={
            <IconButton
              icon='trash-outline'
              label='Remove screenshot'
              disabled={disabled}
              onPress={() => onChange(null)}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <Row
        icon='image-outline'
        title={isSignedIn ? 'Add a screenshot' : 'Sign in to add a screenshot'}
        subtitle='Optional'
        disabled={disabled}
        onPress={isSignedIn ? chooseScreenshot : () => router.push('/sign-in')}
      />
    </RowGroup>
  );
}

const createStyles = ({ colors }) => ({
  thumbnail: {
    width: 48,
    height: 72,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceInset,
  },
});
