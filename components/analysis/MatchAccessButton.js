import { router } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { Button } from '../ui';

/** Leads to the step that the user lacks for a match: sign-in, or a scan. */
export function MatchAccessButton() {
  const { isSignedIn } = useAuth();

  return (
    <Button
      variant='secondary'
      label={
        isSignedIn
          ? 'Scan your hair to see your match'
          : 'Sign in to see your match'
      }
      onPress={() => router.push(isSignedIn ? '/scan' : '/sign-in')}
    />
  );
}
