import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, radii, sizes, spacing } from '../../theme';
import { FadeIn } from './FadeIn';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** With `isScrollable` false the sheet takes its full height, for a list. */
export function Sheet({
  isVisible,
  isInline,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles(createStyles);
  const marginBottom = useBarBottomOffset();
  const paddingTop = useSafeAreaInsets().top + sizes.barInset;

  return (
    <Overlay
      isVisible={isVisible}
      isInline={isInline}
      onDismiss={onClose}
      // The keyboard covers the bottom safe area.
      keyboardOffset={sizes.barInset - marginBottom}
      style={[styles.overlay, { paddingTop }]}
    >
      <FadeIn
        style={[styles.sheet, !isScrollable && styles.fill, { marginBottom }]}
      >
        <View style={styles.header}>
          <Text variant='heading' role='heading' style={styles.fill}>
            {title}
          </Text>
          <IconButton icon='close' label='Close' onPress={onClose} />
        </View>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </FadeIn>
    </Overlay>
  );
}

const createStyles = ({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    maxHeight: '92%',
    marginHorizontal: sizes.barInset,
    borderRadius: radii.sheet,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.cardGap,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: hairlineWidth,
    borderTopColor: colors.borderSubtle,
  },
});
