import { Badge } from '../ui';

const BADGES = {
  approved: { tone: 'positive', icon: 'leaf', label: 'Journey-approved' },
  not_approved: {
    tone: 'caution',
    icon: 'leaf-outline',
    label: 'Not Journey-approved',
  },
  unchecked: {
    tone: 'neutral',
    icon: 'help-circle-outline',
    label: 'Journey status unknown',
  },
};

const CONFLICT_BADGE = {
  tone: 'critical',
  icon: 'warning',
  label: 'Journey conflict',
};

export function JourneyBadge({ analysis: { journeyStatus, isJourneyActive } }) {
  const isConflict = isJourneyActive && journeyStatus === 'not_approved';

  return <Badge {...(isConflict ? CONFLICT_BADGE : BADGES[journeyStatus])} />;
}
