import { ScrollView, View } from 'react-native';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** With `isScrollable` false the sheet takes its full height, for a list. */
export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles(createStyles);
  const marginBottom = useBarBottomOffset();

  return (
    <Overlay isVisible={isVisible} onDismiss={onClose} style={styles.overlay}>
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
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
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
    maxHeight: '86%',
    marginHorizontal: sizes.barInset,
    borderRadius: radii.sheet,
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
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xs },
});
