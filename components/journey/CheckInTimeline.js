import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { MediaImage } from '../media/MediaImage';
import { Button, Card, Text, TimelineEntry } from '../ui';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 15;

/** Shows the newest of `checkIns` first. */
export function CheckInTimeline({ checkIns, onEdit }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const visibleCheckIns = checkIns.slice(-visibleCount).reverse();

  if (checkIns.length === 0) return null;

  return (
    <View>
      {visibleCheckIns.map((checkIn, index) => (
        <TimelineEntry
          key={checkIn.id}
          marker={checkIn.weekNumber}
          isLast={index === visibleCheckIns.length - 1}
          gap={spacing.md}
        >
          <CheckInCard checkIn={checkIn} onPress={() => onEdit(checkIn)} />
        </TimelineEntry>
      ))}
      {checkIns.length > visibleCount && (
        <Button
          variant='tertiary'
          label='Show earlier check-ins'
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function CheckInCard({ checkIn, onPress }) {
  const styles = useStyles(createStyles);
  const { weekNumber, dayCount, date, note, photo } = checkIn;

  return (
    <Card
      accessibilityHint='Opens this check-in'
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant='label'>{`Week ${weekNumber}`}</Text>
        <Text variant='caption'>{`Day ${dayCount} · ${formatDate(date)}`}</Text>
        {note ? (
          <Text variant='detail' numberOfLines={5} style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      {photo && (
        <MediaImage
          image={photo}
          aria-label={`Photo from day ${dayCount}`}
          style={styles.photo}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  note: { marginTop: spacing.xxs },
  photo: {
    width: 66,
    height: 88,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceInset,
  },
});
