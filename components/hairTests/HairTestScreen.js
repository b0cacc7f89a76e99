import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { TEST_TYPES } from '../../utils/hairFeatures';
import { goBack, Screen, SignInPrompt } from '../ui';
import { HairTest } from './HairTest';
import { createSequenceHref, openHairProfile } from './navigation';

export function HairTestScreen() {
  const { testType, mode } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const testIndex = TEST_TYPES.indexOf(testType);
  const isSequence = mode === 'sequence';

  function leaveTest() {
    const nextType = TEST_TYPES[testIndex + 1];
    if (!isSequence) {
      goBack();
    } else if (nextType) {
      router.push(createSequenceHref(nextType));
    } else {
      openHairProfile();
    }
  }

  if (testIndex === -1) {
    return <Redirect href='/my-hair' />;
  }
  if (!isSignedIn) {
    return (
      <Screen title='At-home tests'>
        <SignInPrompt
          illustration='profile'
          title='Test your hair at home'
          message='Sign in to save your results to a hair profile.'
        />
      </Screen>
    );
  }
  return (
    <HairTest
      key={testType}
      testType={testType}
      testNumber={isSequence ? testIndex + 1 : null}
      onDone={leaveTest}
    />
  );
}
