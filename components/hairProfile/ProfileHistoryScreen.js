import { router } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { useProfileHistory } from '../../hooks/useHairProfile';
import {
  EmptyState,
  ListScreen,
  PageHeading,
  QueryView,
  Screen,
  SignInPrompt,
  SkeletonList,
} from '../ui';
import { HistoryEntryCard } from './HistoryEntryCard';

const TITLE = 'Profile history';

export function ProfileHistoryScreen() {
  if (!useAuth().isSignedIn) {
    return (
      <Screen title={TITLE}>
        <SignInPrompt
          illustration='profile'
          title='Your hair over time'
          message='Sign in to see how your profile has changed.'
        />
      </Screen>
    );
  }
  return <ProfileHistory />;
}

function ProfileHistory() {
  const historyQuery = useProfileHistory();
  const entries = historyQuery.data?.pages.flatMap(page => page.entries) ?? [];

  if (entries.length === 0) {
    return (
      <Screen title={TITLE}>
        <QueryView
          query={historyQuery}
          skeleton={<SkeletonList count={4} height={120} />}
        >
          {() => (
            <EmptyState
              illustration='scan'
              title='Nothing here yet'
              message='Your history starts with your first scan.'
              actionLabel='Scan my hair'
              onActionPress={() => router.push('/scan')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      title={TITLE}
      query={historyQuery}
      data={entries}
      keyExtractor={entry => entry.profile.id}
      renderItem={({ item, index }) => (
        <HistoryEntryCard entry={item} isCurrent={index === 0} />
      )}
      header={
        <PageHeading
          title='Your hair over time'
          description='Each scan or changed answer makes a new version.'
        />
      }
    />
  );
}
