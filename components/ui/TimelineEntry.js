import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Text } from './Text';

const MARKER_SIZE = 28;

/** One entry on a vertical line, with `marker` as the text of its node. */
export function TimelineEntry({ marker, isLast, gap = spacing.xxl, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.rail}>
        <View style={styles.marker}>
          <Text variant='label' color='contentAccent' allowFontScaling={false}>
            {marker}
          </Text>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && { paddingBottom: gap }]}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.contentAccent,
    backgroundColor: colors.surfaceSelected,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.borderSubtle },
  content: { flex: 1, gap: spacing.sm },
});
