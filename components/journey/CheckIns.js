import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatText';
import { Button, Card, IconTile, Section, Text } from '../ui';
import { CheckInSheet } from './CheckInSheet';
import { CheckInTimeline } from './CheckInTimeline';
import { PhotoComparison } from './PhotoComparison';

function describeSchedule({ status, checkIns, daysUntilCheckIn }) {
  if (daysUntilCheckIn > 0) {
    return `Done for this week. The next is in ${formatCount(daysUntilCheckIn, 'day')}.`;
  }
  if (checkIns.length > 0) return `${checkIns.length} so far`;
  return status === 'completed'
    ? 'Add one to remember how your hair ended up.'
    : 'None yet.';
}

/** `controls` follow the prompt, so that a due check-in comes first. */
export function CheckIns({ journey, controls }) {
  const { checkIns, isCheckInDue } = journey;
  // `{}` opens the sheet for a new check-in, and `{ checkIn }` for an edit.
  const [sheetProps, setSheetProps] = useState(null);
  const openNewCheckIn = () => setSheetProps({});

  return (
    <>
      {isCheckInDue && (
        <CheckInPrompt
          isFirst={checkIns.length === 0}
          onPress={openNewCheckIn}
        />
      )}
      {controls}
      <PhotoComparison checkIns={checkIns} />
      {(checkIns.length > 0 || !isCheckInDue) && (
        <Section
          title='Check-ins'
          description={describeSchedule(journey)}
          actionLabel={isCheckInDue ? undefined : 'Add'}
          actionAccessibilityLabel='Add a check-in'
          onActionPress={openNewCheckIn}
        >
          <CheckInTimeline
            checkIns={checkIns}
            onEdit={checkIn => setSheetProps({ checkIn })}
          />
        </Section>
      )}
      {sheetProps && (
        <CheckInSheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}

function CheckInPrompt({ isFirst, onPress }) {
  return (
    <Card style={styles.prompt}>
      <View style={styles.row}>
        <IconTile icon='camera-outline' size={44} />
        <View style={styles.texts}>
          <Text variant='bodyStrong'>
            {isFirst ? 'Record your starting point' : "This week's check-in"}
          </Text>
          <Text variant='caption'>
            {isFirst
              ? 'A photo now gives you something to compare with later.'
              : 'How does your hair look and feel?'}
          </Text>
        </View>
      </View>
      <Button label='Check in' onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.inline },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
