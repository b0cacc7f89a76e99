import { router } from 'expo-router';

import { useHairProfile } from '../../hooks/useHairProfile';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ExclusionsRow } from '../exclusions/ExclusionsRow';
import { TEST_SEQUENCE_HREF } from '../hairTests/navigation';
import {
  Button,
  EmptyState,
  QueryView,
  Row,
  RowGroup,
  SkeletonList,
} from '../ui';
import { FeatureCard } from './FeatureCard';
import { ProfileSummary } from './ProfileSummary';

export function ProfileSegment() {
  const profileQuery = useHairProfile();
  useRefetchOnFocus(profileQuery);

  return (
    <QueryView
      query={profileQuery}
      skeleton={<SkeletonList count={3} height={220} />}
    >
      {profile => (profile ? <HairProfile profile={profile} /> : <NoProfile />)}
    </QueryView>
  );
}

function NoProfile() {
  return (
    <EmptyState
      illustration='scan'
      title='Meet your hair'
      message='One photo is enough to find your curl pattern and your first matches.'
      actionLabel='Scan my hair'
      onActionPress={() => router.push('/scan')}
    >
      <Button
        label='My exclusions'
        variant='tertiary'
        onPress={() => router.push('/exclusions')}
      />
    </EmptyState>
  );
}

function HairProfile({ profile }) {
  return (
    <>
      <ProfileSummary profile={profile} />
      <RowGroup>
        <ExclusionsRow />
      </RowGroup>
      {profile.cards.map(card => (
        <FeatureCard key={card.feature} card={card} scanId={profile.scanId} />
      ))}
      <RowGroup title='Keep it current'>
        <Row
          icon='scan-outline'
          title='Rescan'
          onPress={() => router.push('/scan')}
        />
        <Row
          icon='flask-outline'
          title='Redo tests'
          onPress={() => router.push(TEST_SEQUENCE_HREF)}
        />
        <Row
          icon='time-outline'
          title='Profile history'
          value={`Version ${profile.version}`}
          onPress={() => router.push('/profile-history')}
        />
      </RowGroup>
    </>
  );
}
