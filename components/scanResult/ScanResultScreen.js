import { router, useLocalSearchParams } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { useHairProfile } from '../../hooks/useHairProfile';
import { useScan } from '../../hooks/useScans';
import { SCANNED_FEATURES, TEST_TYPES } from '../../utils/hairFeatures';
import { openHairProfile, TEST_SEQUENCE_HREF } from '../hairTests/navigation';
import {
  Button,
  Notice,
  QueryView,
  Screen,
  SignInPrompt,
  SkeletonList,
  Text,
} from '../ui';
import { ScanFeatureCard } from './ScanFeatureCard';
import { ScanSummary } from './ScanSummary';

const TITLE = 'Scan result';

export function ScanResultScreen() {
  const { scanId } = useLocalSearchParams();

  if (!useAuth().isSignedIn) {
    return (
      <Screen title={TITLE}>
        <SignInPrompt
          illustration='scan'
          title='Your scans are private'
          message='Sign in to see this result.'
        />
      </Screen>
    );
  }
  return <ScanResult scanId={scanId} />;
}

function ScanResult({ scanId }) {
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  // The analyzer cannot read the pattern of braids, locs or very short hair.
  const isPatternMissing = scan?.isStyled && !scan.isConfirmed.curlPattern;

  return (
    <Screen
      title={TITLE}
      actionBar={
        scan?.isCurrent && (
          <>
            <CheckReminder scan={scan} isPatternMissing={isPatternMissing} />
            <NextStep disabled={isPatternMissing} />
          </>
        )
      }
    >
      <QueryView
        query={scanQuery}
        skeleton={<SkeletonList count={3} height={240} />}
      >
        {() => (
          <>
            {!scan.isCurrent && (
              <Notice message='This is an earlier scan. Your profile uses a newer one.' />
            )}
            <ScanSummary scan={scan} isPatternMissing={isPatternMissing} />
            {SCANNED_FEATURES.map(feature => (
              <ScanFeatureCard
                key={feature}
                scan={scan}
                feature={feature}
                isMissing={feature === 'curlPattern' && isPatternMissing}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CheckReminder({ scan, isPatternMissing }) {
  const checkCount = Object.values(scan.needsCheck).filter(Boolean).length;
  const questions =
    checkCount === 1 ? '1 quick check' : `${checkCount} quick checks`;

  if (checkCount === 0) {
    return null;
  }
  return (
    <Text variant='caption' color='statusCaution' align='center'>
      {isPatternMissing
        ? 'Pick your pattern to continue'
        : `${questions} below can sharpen your matches`}
    </Text>
  );
}

function NextStep({ disabled }) {
  const { data: profile } = useHairProfile();
  const areTestsComplete =
    profile && TEST_TYPES.every(type => profile[type] !== 'unknown');

  if (areTestsComplete) {
    return (
      <Button
        label='See my profile'
        disabled={disabled}
        onPress={openHairProfile}
      />
    );
  }
  return (
    <Button
      label='Continue to tests'
      disabled={disabled}
      onPress={() => router.push(TEST_SEQUENCE_HREF)}
    />
  );
}
