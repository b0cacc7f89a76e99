import { Redirect } from 'expo-router';

import { useAuth } from '../contexts/AuthContext';
import { useAccount } from '../hooks/useAccount';

export default function StartRoute() {
  const { isSignedIn, hasCompletedOnboarding } = useAuth();
  const { data: account } = useAccount();

  if (!isSignedIn) {
    return (
      <Redirect href={hasCompletedOnboarding ? '/catalog' : '/onboarding'} />
    );
  }
  const needsProfileSetup = account?.chemicallyTreated === null;
  return <Redirect href={needsProfileSetup ? '/profile-setup' : '/home'} />;
}
