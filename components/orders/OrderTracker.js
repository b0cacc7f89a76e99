import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Card, Icon, Text } from '../ui';
import { buildTimeline } from './orderStatus';

const NODE_SIZE = 26;
const NODE_ICONS = { completed: 'checkmark', closed: 'close' };

export function OrderTracker({ order }) {
  const styles = useStyles(createStyles);
  const steps = buildTimeline(order);

  return (
    <Card
      role='list'
      aria-label='Order timeline'
      aria-live='polite'
      style={styles.card}
    >
      {steps.map(({ title, explanation, hint, time, state }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View
            key={title}
            accessible
            role='listitem'
            aria-label={
              state === 'upcoming' ? `Still to come: ${title}` : undefined
            }
            style={styles.step}
          >
            <View style={styles.rail}>
              <View style={[styles.node, styles[state]]}>
                {time && (
                  <Icon
                    name={NODE_ICONS[state]}
                    size={16}
                    color='contentOnFill'
                  />
                )}
                {state === 'current' && <View style={styles.dot} />}
              </View>
              {nextStep && (
                <View
                  style={[styles.connector, nextStep.time && styles.completed]}
                />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.spaced]}>
              <Text
                variant='bodyStrong'
                color={
                  state === 'upcoming' ? 'contentTertiary' : 'contentPrimary'
                }
              >
                {title}
              </Text>
              {time && <Text variant='caption'>{formatDateTime(time)}</Text>}
              {state === 'current' && <Text variant='caption'>{hint}</Text>}
              {explanation && <Text variant='detail'>{explanation}</Text>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.cardGap },
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  completed: { backgroundColor: colors.actionPrimary },
  closed: { backgroundColor: colors.statusCritical },
  current: { borderWidth: 2, borderColor: colors.actionPrimary },
  upcoming: { borderWidth: 2, borderColor: colors.borderSubtle },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.actionPrimary,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderSubtle },
  texts: { flex: 1, gap: spacing.xxs },
  spaced: { paddingBottom: spacing.lg },
});
