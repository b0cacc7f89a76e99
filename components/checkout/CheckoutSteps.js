import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Icon, Text } from '../ui';

const STEP_NAMES = ['Cart', 'Delivery', 'Payment'];
export const STEP_COUNT = STEP_NAMES.length;

/** A `currentIndex` of STEP_COUNT marks every step as completed. */
export function CheckoutSteps({ currentIndex }) {
  const styles = useStyles(createStyles);
  const label =
    currentIndex < STEP_COUNT
      ? `Step ${currentIndex + 1} of ${STEP_COUNT}: ${STEP_NAMES[currentIndex]}`
      : 'All steps completed';

  return (
    <View accessible role='progressbar' aria-label={label} style={styles.steps}>
      {STEP_NAMES.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={name} style={styles.step}>
            <View style={[styles.bar, isReached && styles.reached]} />
            <View style={styles.caption}>
              <View style={[styles.marker, isReached && styles.reached]}>
                {index < currentIndex ? (
                  <Icon name='checkmark' size={13} color='contentOnFill' />
                ) : (
                  <Text
                    variant='micro'
                    color={isReached ? 'contentOnFill' : 'contentSecondary'}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text
                variant={index === currentIndex ? 'label' : 'caption'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.name}
              >
                {name}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  step: { flex: 1, gap: spacing.sm },
  bar: {
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.borderSubtle,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.borderSubtle,
  },
  reached: { backgroundColor: colors.actionPrimary },
  name: { flexShrink: 1 },
});
