import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useHairProfile } from '../../hooks/useHairProfile';
import { useScan } from '../../hooks/useScans';
import { sizes, spacing } from '../../theme';
import { formatList } from '../../utils/formatText';
import {
  getFeatureLabel,
  SCANNED_FEATURES,
  TEST_TYPES,
} from '../../utils/hairFeatures';
import { openHairProfile, TEST_SEQUENCE_HREF } from '../hairTests/navigation';
import {
  Button,
  Icon,
  Notice,
  QueryView,
  Screen,
  SignInPrompt,
  SkeletonList,
  Text,
  Touchable,
} from '../ui';
import { ScanFeatureCard } from './ScanFeatureCard';
import { ScanSummary } from './ScanSummary';

const TITLE = 'Scan result';
const HEADER_CLEARANCE = sizes.header + spacing.xl;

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
  const openFeatures = SCANNED_FEATURES.filter(
    feature => scan?.needsCheck[feature]
  );
  const scrollRef = useRef(null);
  const cardOffsets = useRef({});

  function scrollToOpenQuestion() {
    const y = cardOffsets.current[openFeatures[0]] - HEADER_CLEARANCE;
    scrollRef.current.scrollTo({ y });
  }

  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      actionBar={
        scan?.isCurrent && (
          <>
            <CheckReminder
              openFeatures={openFeatures}
              isPatternMissing={isPatternMissing}
              onPress={scrollToOpenQuestion}
            />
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
              <View
                key={feature}
                onLayout={({ nativeEvent }) => {
                  cardOffsets.current[feature] = nativeEvent.layout.y;
                }}
              >
                <ScanFeatureCard
                  scan={scan}
                  feature={feature}
                  isMissing={feature === 'curlPattern' && isPatternMissing}
                />
              </View>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CheckReminder({ openFeatures, isPatternMissing, onPress }) {
  if (openFeatures.length === 0) {
    return null;
  }
  const labels = openFeatures.map(feature =>
    getFeatureLabel(feature).toLowerCase()
  );

  return (
    <Touchable onPress={onPress} style={styles.reminder}>
      <Text
        variant='label'
        color='statusCaution'
        align='center'
        style={styles.reminderText}
      >
        {isPatternMissing
          ? 'Pick your pattern to continue'
          : `Confirm ${formatList(labels)} first`}
      </Text>
      <Icon name='arrow-down' size={15} color='statusCaution' />
    </Touchable>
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

const styles = StyleSheet.create({
  reminder: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
  reminderText: { flexShrink: 1 },
});
