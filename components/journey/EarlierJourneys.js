import { useState } from 'react';

import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatText';
import { Icon, Row, RowGroup, Section } from '../ui';
import { CheckInSheet } from './CheckInSheet';
import { CheckInTimeline } from './CheckInTimeline';
import { PhotoComparison } from './PhotoComparison';

export function EarlierJourneys({ journeys }) {
  if (journeys.length === 0) return null;

  return (
    <Section title='Earlier Journeys'>
      {journeys.map(journey => (
        <EarlierJourney key={journey.id} journey={journey} />
      ))}
    </Section>
  );
}

function EarlierJourney({ journey }) {
  const { startedAt, completedAt, dayCount, checkIns } = journey;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedCheckIn, setEditedCheckIn] = useState(null);

  return (
    <>
      <RowGroup>
        <Row
          icon='leaf-outline'
          title={`${formatDate(startedAt)} to ${formatDate(completedAt)}`}
          subtitle={`${formatCount(dayCount, 'day')} · ${formatCount(checkIns.length, 'check-in')}`}
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={17}
              color='contentTertiary'
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          <PhotoComparison checkIns={checkIns} />
          <CheckInTimeline checkIns={checkIns} onEdit={setEditedCheckIn} />
        </>
      )}
      {editedCheckIn && (
        <CheckInSheet
          checkIn={editedCheckIn}
          onClose={() => setEditedCheckIn(null)}
        />
      )}
    </>
  );
}
