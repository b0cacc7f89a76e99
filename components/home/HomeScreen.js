import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useHome } from '../../hooks/useHome';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { AdSlot } from '../ads/AdSlot';
import { SuggestedArticles } from '../articles/SuggestedArticles';
import { TabHeaderActions } from '../navigation/TabHeaderActions';
import { QueryView, Screen, SignInPrompt } from '../ui';
import { Greeting } from './Greeting';
import { HomeMatches } from './HomeMatches';
import { MatchRowsSkeleton } from './MatchRow';

export function HomeScreen() {
  const { isSignedIn } = useAuth();

  if (isSignedIn) return <ShopperHome />;

  return (
    <Screen title='Home' headerActions={<TabHeaderActions />}>
      <SignInPrompt
        illustration='profile'
        title='Matched to your hair'
        message='Sign in and scan your hair to see which products suit it, and why.'
      />
    </Screen>
  );
}

function ShopperHome() {
  const query = useHome();
  useRefetchOnFocus(query);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      title='Home'
      headerActions={<TabHeaderActions />}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      <Greeting />
      <QueryView query={query} skeleton={<MatchRowsSkeleton />}>
        {home => <HomeMatches home={home} />}
      </QueryView>
      <SuggestedArticles />
      <AdSlot index={0} />
    </Screen>
  );
}
