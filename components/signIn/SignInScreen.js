import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { leaveSignInFlow } from '../../utils/navigation';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { origin } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const [wasAlreadySignedIn] = useState(isSignedIn);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [sentCode, setSentCode] = useState({ email: '', resendAtMs: 0 });

  function handleCodeSent(email, resendAfterSeconds) {
    setSentCode({ email, resendAtMs: Date.now() + resendAfterSeconds * 1000 });
    setIsEnteringCode(true);
  }

  function handleSignedIn(account) {
    if (account.chemicallyTreated === null) {
      router.replace({
        pathname: '/profile-setup',
        params: origin ? { origin } : {},
      });
    } else {
      leaveSignInFlow(origin);
    }
  }

  if (wasAlreadySignedIn) {
    return <Redirect href='/' />;
  }
  if (!isEnteringCode) {
    return (
      <EmailStep
        sentCode={sentCode}
        onCodeSent={handleCodeSent}
        onCodeReused={() => setIsEnteringCode(true)}
      />
    );
  }
  return (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={handleCodeSent}
      onSignedIn={handleSignedIn}
      onChangeEmail={() => setIsEnteringCode(false)}
    />
  );
}
