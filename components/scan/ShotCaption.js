import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Text } from '../ui';
import { SHOTS } from './shots';

const MAX_FONT_SCALE = 1.5;

function getHint(shot, isTaken, photoCount) {
  if (!isTaken) {
    return shot.hint;
  }
  return photoCount < SHOTS.length
    ? 'Analyse it now, or add another angle.'
    : 'All three are ready to analyse.';
}

export function ShotCaption({ shot, isTaken, photoCount }) {
  const styles = useStyles(createStyles);
  const title = isTaken ? 'Sharp and well lit' : shot.title;
  useAnnouncement(title);

  return (
    <View accessible aria-live='polite' style={styles.caption}>
      <Text
        variant='bodyStrong'
        align='center'
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        variant='caption'
        color='contentSecondary'
        align='center'
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getHint(shot, isTaken, photoCount)}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  caption: {
    alignSelf: 'center',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
});
