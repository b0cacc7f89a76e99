import { router } from 'expo-router';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatList } from '../../utils/formatText';
import {
  getCurlFamily,
  getValueLabel,
  TEST_TYPES,
} from '../../utils/hairFeatures';
import { createSequenceHref } from '../hairTests/navigation';
import { Button, Card, Notice, Text } from '../ui';
import { CurlDrawing } from '../visuals';

export function ProfileSummary({ profile }) {
  const styles = useStyles(createStyles);
  const familyName = getCurlFamily(profile.curlPattern).name;
  const unknownTests = TEST_TYPES.filter(type => profile[type] === 'unknown');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.drawing}>
          <CurlDrawing pattern={profile.curlPattern} height={104} />
        </View>
        <View style={styles.titles}>
          <Text variant='overline'>
            {getValueLabel('curlPattern', profile.curlPattern)}
          </Text>
          <Text variant='title' role='heading'>
            {familyName}, with {profile.thickness} strands
          </Text>
          <Text variant='caption'>Updated {formatDate(profile.createdAt)}</Text>
        </View>
      </View>
      <Button label='See my matches' onPress={() => router.navigate('/home')} />
      {unknownTests.length > 0 && (
        <Notice
          message={`Matches show lower confidence until you test your ${formatList(unknownTests)}.`}
          actionLabel='Test now'
          onActionPress={() => router.push(createSequenceHref(unknownTests[0]))}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  drawing: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceSelected,
  },
  titles: { flex: 1, gap: spacing.xs },
});
