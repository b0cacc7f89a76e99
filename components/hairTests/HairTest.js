import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactScreen } from '../../hooks/useCompactScreen';
import { useCountdown } from '../../hooks/useCountdown';
import {
  useHairTestLevels,
  useRecordHairTest,
} from '../../hooks/useHairProfile';
import { spacing } from '../../theme';
import {
  getFeatureLabel,
  getValueLabel,
  TEST_TYPES,
} from '../../utils/hairFeatures';
import { playSuccessHaptic } from '../../utils/haptics';
import {
  Button,
  ChoiceGroup,
  FieldError,
  PageHeading,
  ProgressBar,
  Screen,
  Text,
} from '../ui';
import { TestIllustration } from '../visuals';
import { openHairProfile } from './navigation';
import { TEST_GUIDES } from './testGuides';
import { TestSteps } from './TestSteps';
import { TestTimer } from './TestTimer';

/** One guided test. `testNumber` is null outside the sequence of all three. */
export function HairTest({ testType, testNumber, onDone }) {
  const isCompact = useCompactScreen();
  const guide = TEST_GUIDES[testType];
  const savedLevel = useHairTestLevels().data?.[testType] ?? 'unknown';
  const recordAnswer = useRecordHairTest();
  const recordSkip = useRecordHairTest();
  const [level, setLevel] = useState(null);
  const countdown = useCountdown({
    storageKey: `hairTestDeadline.${testType}`,
    durationSeconds: guide.durationSeconds,
    onFinish: playSuccessHaptic,
  });

  function finishTest() {
    countdown.resetCountdown();
    onDone();
  }

  function saveAnswer() {
    recordAnswer.mutate(
      { type: testType, value: level },
      { onSuccess: finishTest }
    );
  }

  function skipTest() {
    // A skip changes no value, so the user does not wait for the server.
    recordSkip.mutate({ type: testType, value: 'unknown' });
    finishTest();
  }

  const options = Object.entries(guide.answers).map(([value, label]) => ({
    value,
    label,
    illustration: (
      <TestIllustration testType={testType} level={value} height={72} />
    ),
  }));

  return (
    <Screen
      title='At-home tests'
      actionBar={
        <>
          <FieldError message={recordAnswer.error?.message} />
          <View style={styles.actions}>
            <Button
              label='Skip'
              variant='secondary'
              disabled={recordAnswer.isPending}
              onPress={skipTest}
            />
            <Button
              label='Save answer'
              disabled={level === null}
              isBusy={recordAnswer.isPending}
              onPress={saveAnswer}
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      {testNumber && <SequenceProgress testNumber={testNumber} />}
      <PageHeading
        overline={getFeatureLabel(testType)}
        title={guide.title}
        description={guide.purpose}
        align='center'
      />
      <View style={styles.illustration}>
        <TestIllustration
          testType={testType}
          level={level ?? 'medium'}
          height={isCompact ? 132 : 200}
        />
      </View>
      <TestSteps steps={guide.steps} />
      <TestTimer countdown={countdown} hint={guide.timerHint} />
      <ChoiceGroup
        label={guide.question}
        options={options}
        value={level}
        onChange={setLevel}
      />
      <Text variant='caption'>
        {guide.caveat}{' '}
        {savedLevel === 'unknown'
          ? 'If you skip, it shows as unknown until you come back.'
          : `If you skip, we keep your last result: ${getValueLabel(testType, savedLevel)}.`}
      </Text>
    </Screen>
  );
}

function SequenceProgress({ testNumber }) {
  const label = `Test ${testNumber} of ${TEST_TYPES.length}`;

  return (
    <View style={styles.progress}>
      <Text variant='caption'>{label}</Text>
      <ProgressBar
        value={testNumber / TEST_TYPES.length}
        label={label}
        style={styles.fill}
      />
      <Button
        label='Do these later'
        variant='tertiary'
        size='small'
        onPress={openHairProfile}
        style={styles.later}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.compact,
  },
  later: { flexShrink: 1, paddingHorizontal: 0 },
  illustration: {
    alignItems: 'center',
    marginTop: -spacing.lg,
    marginBottom: -spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
