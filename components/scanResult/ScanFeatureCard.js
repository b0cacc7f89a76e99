import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCorrectScan } from '../../hooks/useScans';
import { sizes, spacing } from '../../theme';
import {
  getCurlFamily,
  getFeatureLabel,
  getValueLabel,
} from '../../utils/hairFeatures';
import {
  Badge,
  Button,
  Card,
  FieldError,
  Icon,
  Sheet,
  Text,
  Touchable,
} from '../ui';
import { ConfidenceMeter } from './ConfidenceMeter';
import { CurlChoices, FeatureQuestion } from './FeatureQuestion';

function listSimilarPatterns(pattern) {
  // Type 1 has no letters, so it is compared with the loosest waves.
  return pattern === '1' ? ['1', '2A'] : getCurlFamily(pattern).patterns;
}

/** One scanned value, with its confidence and the ways to settle it. */
export function ScanFeatureCard({ scan, feature, isMissing }) {
  const correction = useCorrectScan(scan.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const label = getFeatureLabel(feature);
  const needsCheck = scan.isCurrent && scan.needsCheck[feature];
  // An open question has no selection, so that any answer takes one tap.
  const savedAnswer = needsCheck ? undefined : scan[feature];
  const answer = correction.isPending
    ? correction.variables[feature]
    : savedAnswer;

  function saveAnswer(value) {
    setIsSheetVisible(false);
    correction.mutate({ [feature]: value });
  }

  function renderQuestion() {
    if (isMissing) {
      return (
        <>
          <Text variant='detail'>
            Braids, locs and very short cuts hide the natural pattern. You know
            it best, so pick the closest drawing.
          </Text>
          <Button
            label='Pick my pattern'
            variant='secondary'
            isBusy={correction.isPending}
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      );
    }
    if (feature === 'curlPattern') {
      return (
        <CurlChoices
          label='Which drawing is closest to your hair?'
          patterns={listSimilarPatterns(scan.curlPattern)}
          value={answer}
          onChange={saveAnswer}
        />
      );
    }
    return (
      needsCheck && (
        <FeatureQuestion
          feature={feature}
          value={answer}
          onChange={saveAnswer}
        />
      )
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant='overline' role='heading'>
          {label}
        </Text>
        {needsCheck && (
          <Badge label='Check this' tone='caution' icon='alert-circle' />
        )}
      </View>
      {!isMissing && (
        <>
          <FeatureValue
            label={label}
            valueLabel={getValueLabel(feature, scan[feature])}
            onPress={scan.isCurrent ? () => setIsSheetVisible(true) : undefined}
          />
          <ConfidenceMeter scan={scan} feature={feature} />
        </>
      )}
      {scan.isCurrent && renderQuestion()}
      <FieldError message={correction.error?.message} />
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <FeatureQuestion
          feature={feature}
          value={answer}
          layout='column'
          onChange={saveAnswer}
        />
      </Sheet>
    </Card>
  );
}

function FeatureValue({ label, valueLabel, onPress }) {
  const value = (
    <Text variant='section' style={styles.valueText}>
      {valueLabel}
    </Text>
  );

  if (!onPress) {
    return value;
  }
  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}. Change`}
      onPress={onPress}
      style={styles.value}
    >
      {value}
      <Text variant='label' color='contentAccent'>
        Change
      </Text>
      <Icon name='chevron-forward' size={15} color='contentAccent' />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: -spacing.compact,
  },
  valueText: { flexGrow: 1, flexShrink: 1 },
});
