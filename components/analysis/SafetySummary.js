import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { countSafetyBands } from '../../utils/labelAnalysis';
import { Text } from '../ui';

/** How many of a label's entries fall in each safety band. */
export function SafetySummary({ ingredients }) {
  const { colors } = useTheme();
  const bandCounts = countSafetyBands(ingredients);

  return (
    <View accessible style={styles.summary}>
      <View style={styles.bar}>
        {bandCounts.map(({ band, count }) => (
          <View
            key={band.label}
            style={[
              styles.segment,
              { flex: count, backgroundColor: colors[band.fillColor] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {bandCounts.map(({ band, count }) => (
          <Text key={band.label} variant='label' color={band.textColor}>
            {`${count} ${band.label.toLowerCase()}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.compact },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { height: 8, borderRadius: radii.round },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
  },
});
