import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import {
  getFeatureLabel,
  getValueLabel,
  SCANNED_FEATURES,
} from '../../utils/hairFeatures';
import { Badge, Button, Card, Divider, IconTile, Text } from '../ui';

const CAUSES = {
  scan: { title: 'Hair scan', icon: 'scan-outline' },
  correction: { title: 'Your correction', icon: 'create-outline' },
  test: { title: 'At-home test', icon: 'flask-outline' },
  treatment: { title: 'Treatment change', icon: 'color-wand-outline' },
};

/** A scan lists its three values, changed or not; other causes, the changes. */
function listValues({ profile, changes }) {
  if (profile.cause !== 'scan') {
    return changes;
  }
  return SCANNED_FEATURES.map(
    feature =>
      changes.find(change => change.feature === feature) ?? {
        feature,
        value: profile[feature],
      }
  );
}

export function HistoryEntryCard({ entry, isCurrent }) {
  const { cause, version, createdAt, scanId } = entry.profile;
  const { title, icon } = CAUSES[cause];

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} size={40} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text variant='bodyStrong' role='heading'>
              {title}
            </Text>
            {isCurrent && <Badge label='Current' tone='accent' />}
          </View>
          <Text variant='caption'>
            Version {version} · {formatDateTime(createdAt)}
          </Text>
        </View>
      </View>
      <Divider />
      {listValues(entry).map(change => (
        <ValueRow key={change.feature} {...change} />
      ))}
      {cause === 'scan' && (
        <Button
          label='View scan'
          variant='secondary'
          size='small'
          onPress={() => router.push(`/scans/${scanId}`)}
        />
      )}
    </Card>
  );
}

function ValueRow({ feature, previousValue, value }) {
  return (
    <View accessible style={styles.titleRow}>
      <Text variant='detail'>{getFeatureLabel(feature)}</Text>
      <Text variant='detail' color='contentTertiary'>
        {previousValue && `${getValueLabel(feature, previousValue)} → `}
        <Text variant='label'>{getValueLabel(feature, value)}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
