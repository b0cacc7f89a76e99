import { router } from 'expo-router';

import { EmptyState } from './EmptyState';

export function SignInPrompt({ illustration = 'signIn', title, message }) {
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      actionLabel='Sign in'
      onActionPress={() => router.push('/sign-in')}
    />
  );
}
