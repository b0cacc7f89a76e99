import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

/** Stands in for cards of a picture and lines of text, with an optional control below. */
export function CardSkeletons({ count, imageSize, controlHeight }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton
              width={imageSize}
              height={imageSize}
              radius={radii.input}
            />
            <View style={styles.lines}>
              <Skeleton width='40%' height={10} />
              <Skeleton width='85%' height={14} />
              <Skeleton width='55%' height={10} />
            </View>
          </View>
          {controlHeight ? (
            <View style={[styles.row, styles.footer]}>
              <Skeleton
                width={110}
                height={controlHeight}
                radius={radii.round}
              />
              <Skeleton width={56} height={16} />
            </View>
          ) : null}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  footer: { justifyContent: 'space-between' },
});
