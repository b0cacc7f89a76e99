import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import {
  getFeatureLabel,
  getValueLabel,
  TEST_TYPES,
} from '../../utils/hairFeatures';
import { ReviewNote } from '../reviews/ReviewNote';
import { Button, Card, Divider, Icon, Notice, Text, Touchable } from '../ui';
import { LevelMeter } from './LevelMeter';

/** What one feature's value means and how to care for it. */
export function FeatureCard({ card, scanId }) {
  const { feature, value, needsCheck, guide } = card;
  const label = getFeatureLabel(feature);
  const valueLabel = getValueLabel(feature, value);

  function openSource() {
    router.push(
      TEST_TYPES.includes(feature)
        ? `/hair-tests/${feature}`
        : `/scans/${scanId}`
    );
  }

  return (
    <Card testID={`feature-card-${feature}`}>
      <Touchable
        aria-label={`${label}: ${valueLabel}. Change`}
        onPress={openSource}
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text variant='overline'>{label}</Text>
          <Text variant='section'>{valueLabel}</Text>
        </View>
        <LevelMeter feature={feature} value={value} />
        <Icon name='chevron-forward' size={17} color='contentTertiary' />
      </Touchable>
      {needsCheck && (
        <Notice
          tone='caution'
          message='This is an estimate from your photo.'
          actionLabel='Check this'
          onActionPress={openSource}
        />
      )}
      {guide && <FeatureGuide guide={guide} />}
      {value === 'unknown' && (
        <Button
          label={`Take the ${feature} test`}
          variant='secondary'
          size='small'
          onPress={openSource}
        />
      )}
    </Card>
  );
}

function FeatureGuide({ guide }) {
  return (
    <>
      <Divider />
      <View style={styles.meaning}>
        <Text variant='heading' role='heading'>
          {guide.title}
        </Text>
        <Text variant='detail'>{guide.meaning}</Text>
      </View>
      <View style={styles.tips}>
        <Text variant='label'>How to care for it</Text>
        {guide.careTips.map(tip => (
          <View key={tip} style={styles.tip}>
            <Icon
              name='leaf-outline'
              size={15}
              color='contentAccent'
              style={styles.tipIcon}
            />
            <Text variant='detail' style={styles.tipText}>
              {tip}
            </Text>
          </View>
        ))}
      </View>
      <ReviewNote review={guide.review} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  meaning: { gap: spacing.xs },
  tips: { gap: spacing.inline },
  tip: { flexDirection: 'row', gap: spacing.sm },
  tipIcon: { marginTop: spacing.xxs },
  tipText: { flex: 1 },
});
