import { router } from 'expo-router';

import { useAuth } from '../contexts/AuthContext';

/**
 * Returns a function that runs `action` for a signed-in user. A guest gets the
 * sign-in screen, which returns to the current one.
 */
export function useRequireSignIn() {
  const { isSignedIn } = useAuth();
  return action => (isSignedIn ? action() : router.push('/sign-in'));
}
