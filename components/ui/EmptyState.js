import { StyleSheet, View } from 'react-native';

import { useCompactScreen } from '../../hooks/useCompactScreen';
import { spacing } from '../../theme';
import { Illustration } from '../visuals/Illustration';
import { Button } from './Button';
import { Text } from './Text';

/** `illustration` is an Illustration name or an element. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,

  onActionPress,
  children,
}) {
  const isCompact = useCompactScreen();

  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      {typeof illustration === 'string' ? (
        <Illustration name={illustration} size={isCompact ? 104 : 200} />
      ) : (
        illustration
      )}
      <Text
        variant={isCompact ? 'heading' : 'title'}
        role='heading'
        align='center'
      >
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCompact ? 'detail' : 'body'}
          align='center'
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {actionLabel ? (
          <Button
            label={actionLabel}

            onPress={onActionPress}
          />
        ) : null}
        {children}
      </View>
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      illustration='error'
      title='That didn’t load'
      message={error?.message}
      actionLabel='Retry'
      onActionPress={() => onRetry()}
    />
  );
}

export function OfflineState() {
  return (
    <EmptyState
      illustration='offline'
      title='No connection'
      message="This page will load once you're back online."
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compactState: { gap: spacing.xs, paddingVertical: 0 },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.md },
});
