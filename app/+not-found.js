import { router } from 'expo-router';

import { EmptyState, Screen } from '../components/ui';

export default function NotFoundRoute() {
  return (
    <Screen title='Not found'>
      <EmptyState
        illustration='search'
        title='We can’t find that page'
        message='The link may be out of date.'
        actionLabel='Go to Tresswise'
        onActionPress={() => router.replace('/')}
      />
    </Screen>
  );
}
