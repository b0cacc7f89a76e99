import { ScrollView, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, radii, spacing } from '../../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles(createStyles);

  function handleDismiss() {
    if (!isBusy) onCancel();
  }

  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={handleDismiss}
      style={styles.overlay}
    >
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.content}
        >
          <Text variant='title' role='heading' align='center'>
            {title}
          </Text>
          {message ? <Text align='center'>{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant='secondary'
              disabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }) => ({
  overlay: { justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    maxHeight: '86%',
    borderRadius: radii.sheet,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  content: { gap: spacing.compact, padding: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.compact },
});
