import { useAccount } from '../../hooks/useAccount';
import { PageHeading } from '../ui';

function getSalutation(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function Greeting() {
  const displayName = useAccount().data?.displayName;
  const salutation = getSalutation(new Date().getHours());

  return (
    <PageHeading
      title={displayName ? `${salutation}, ${displayName}` : salutation}
    />
  );
}
