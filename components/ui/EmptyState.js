import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Illustration } from '../visuals/Illustration';
import { Button } from './Button';
import { Text } from './Text';

const MAXIMUM_ILLUSTRATION_SIZE = 220;

/** `illustration` is an Illustration name or an element. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionVariant = 'primary',
  onActionPress,
  children,
}) {
  const { height } = useWindowDimensions();
  const illustrationSize = Math.min(MAXIMUM_ILLUSTRATION_SIZE, height / 4);

  return (
    <View style={styles.state}>
      {typeof illustration === 'string' ? (
        <Illustration name={illustration} size={illustrationSize} />
      ) : (
        illustration
      )}
      <Text variant='title' role='heading' align='center'>
        {title}
      </Text>
      {message ? (
        <Text align='center' style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {actionLabel ? (
          <Button
            label={actionLabel}
            variant={actionVariant}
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
      title="That didn't load"
      message={error?.message}
      actionLabel={onRetry && 'Retry'}
      onActionPress={() => onRetry()}
    />
  );
}

export function OfflineState({
  message = 'This page will load as soon as you are back online.',
  onRetry,
}) {
  return (
    <EmptyState
      illustration='offline'
      title='No connection'
      message={message}
      actionLabel={onRetry && 'Retry'}
      actionVariant='secondary'
      onActionPress={() => onRetry()}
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
  message: { maxWidth: 320 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.md },
});
