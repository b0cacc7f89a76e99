import { useAuth } from '../../contexts/AuthContext';
import { useJourney } from '../../hooks/useJourney';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { radii } from '../../theme';
import { TabHeaderActions } from '../navigation/TabHeaderActions';
import {
  QueryView,
  Screen,
  SignInPrompt,
  Skeleton,
  SkeletonGroup,
} from '../ui';
import { AvoidList } from './AvoidList';
import { CheckIns } from './CheckIns';
import { EarlierJourneys } from './EarlierJourneys';
import { FlaggedProducts } from './FlaggedProducts';
import { JourneyControls } from './JourneyControls';
import { JourneyIntroduction } from './JourneyIntroduction';
import { JourneyProgress } from './JourneyProgress';

export function JourneyScreen() {
  const { isSignedIn } = useAuth();

  if (isSignedIn) return <SignedInJourneyScreen />;
  return (
    <Screen title='Journey' headerActions={<TabHeaderActions />}>
      <SignInPrompt
        illustration='journey'
        title='Natural Hair Journey'
        message='Sign in to spend 90 days getting to know your natural texture.'
      />
    </Screen>
  );
}

function SignedInJourneyScreen() {
  const journeyQuery = useJourney();
  useRefetchOnFocus(journeyQuery);

  return (
    <Screen
      title='Journey'
      headerActions={<TabHeaderActions />}
      onRefresh={journeyQuery.refetch}
    >
      <QueryView query={journeyQuery} skeleton={<JourneySkeleton />}>
        {overview =>
          overview.journey ? (
            <JourneyOverview {...overview} />
          ) : (
            <JourneyIntroduction />
          )
        }
      </QueryView>
    </Screen>
  );
}

function JourneyOverview({ journey, earlierJourneys, flaggedProducts }) {
  const isCompleted = journey.status === 'completed';

  return (
    <>
      <JourneyProgress journey={journey} />
      <CheckIns
        journey={journey}
        controls={<JourneyControls journey={journey} />}
      />
      {!isCompleted && <FlaggedProducts flaggedProducts={flaggedProducts} />}
      {!isCompleted && <AvoidList />}
      <EarlierJourneys journeys={earlierJourneys} />
    </>
  );
}

function JourneySkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton
        width={220}
        height={220}
        radius={radii.round}
        style={{ alignSelf: 'center' }}
      />
      <Skeleton height={52} radius={radii.button} />
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
  );
}
