import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatText';
import { Text } from '../ui';
import { JOURNEY_DAYS, JourneyRing } from '../visuals';

function describeJourney({ status, dayCount, startedAt, completedAt }) {
  if (status === 'paused') {
    return {
      title: 'Journey paused',
      message: 'Matches are back to normal until you resume.',
    };
  }
  if (status === 'completed') {
    return {
      title: 'Journey complete',
      message: `${formatDate(startedAt)} to ${formatDate(completedAt)}`,
    };
  }
  return {
    title: dayCount === 0 ? 'Your Journey starts today' : 'Your Journey',
    message: `Started ${formatDate(startedAt)} · ${formatCount(JOURNEY_DAYS - dayCount, 'day')} to go`,
  };
}

export function JourneyProgress({ journey }) {
  const { status, dayCount, checkIns } = journey;
  const { title, message } = describeJourney(journey);

  return (
    <View style={styles.progress}>
      <JourneyRing
        dayCount={dayCount}
        status={status}
        checkInDays={checkIns.map(checkIn => checkIn.dayCount)}
      >
        <Text
          variant='overline'
          color={status === 'paused' ? 'contentTertiary' : 'contentAccent'}
          allowFontScaling={false}
        >
          Day
        </Text>
        <Text variant='score' allowFontScaling={false} style={styles.count}>
          {dayCount}
        </Text>
        <Text variant='caption' allowFontScaling={false}>
          {`of ${JOURNEY_DAYS}`}
        </Text>
      </JourneyRing>
      <Text variant='title' role='heading' align='center' style={styles.title}>
        {title}
      </Text>
      <Text variant='detail' color='contentTertiary' align='center'>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.xxs },
  count: { fontSize: 52, lineHeight: 58 },
  title: { marginTop: spacing.sm },
});
