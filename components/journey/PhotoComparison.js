import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { MediaImage } from '../media/MediaImage';
import { Section, Text } from '../ui';

/** The first and the latest photo of `checkIns`, once there are two. */
export function PhotoComparison({ checkIns }) {
  const styles = useStyles(createStyles);
  const withPhoto = checkIns.filter(checkIn => checkIn.photo);

  if (withPhoto.length < 2) return null;

  return (
    <Section title='Then and now'>
      <View style={styles.row}>
        <ComparedPhoto label='First' checkIn={withPhoto[0]} />
        <ComparedPhoto label='Latest' checkIn={withPhoto.at(-1)} />
      </View>
    </Section>
  );
}

function ComparedPhoto({ label, checkIn: { photo, dayCount, date } }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.column}>
      <MediaImage
        image={photo}
        aria-label={`${label} photo, from day ${dayCount}`}
        style={styles.photo}
      />
      <Text variant='label'>{`${label} · Day ${dayCount}`}</Text>
      <Text variant='caption'>{formatDate(date)}</Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xxs },
  photo: {
    aspectRatio: 4 / 5,
    marginBottom: spacing.inline,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
  },
});
