import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { Screen, SignInPrompt } from '../ui';
import { ScanFlow } from './ScanFlow';

export function ScanScreen() {
  const { isSignedIn } = useAuth();
  const [createdScan, setCreatedScan] = useState(null);

  if (!isSignedIn) {
    return (
      <Screen title='Hair scan'>
        <SignInPrompt
          illustration='scan'
          title='Meet your hair'
          message='Sign in to scan your hair and see what suits it.'
        />
      </Screen>
    );
  }
  if (createdScan) {
    return <Redirect href={`/scans/${createdScan.id}`} />;
  }
  return <ScanFlow onScanCreated={setCreatedScan} />;
}
