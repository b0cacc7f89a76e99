import { ScrollView, StyleSheet, View } from 'react-native';

import { useHeaderScroll } from '../../hooks/useHeaderScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';

/** A scrolling page whose header hides on a downward scroll. */
export function Screen({
  onRefresh,
  scrollRef,
  contentStyle,
  children,
  ...frameProps
}) {
  const { isHeaderHidden, handleScroll } = useHeaderScroll();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <ScreenFrame isHeaderHidden={isHeaderHidden} {...frameProps}>
      {contentPadding => (
        <ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps='handled'
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, contentPadding, contentStyle]}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

/**
 * A page with a fixed header. Its scroll view ends above the action bar, so
 * a focused field is scrolled into the area that is really visible.
 */
export function FormScreen({
  scrollRef,
  contentStyle,
  stickyHeaderIndices,
  children,
  ...frameProps
}) {
  return (
    <ScreenFrame {...frameProps}>
      {({ paddingTop, paddingBottom }) => (
        <View
          style={[
            styles.viewport,
            {
              paddingTop: paddingTop - spacing.cardGap,
              paddingBottom: frameProps.actionBar
                ? paddingBottom - spacing.lg
                : 0,
            },
          ]}
        >
          <FormScrollView
            scrollRef={scrollRef}
            stickyHeaderIndices={stickyHeaderIndices}
            contentContainerStyle={[
              styles.content,
              styles.formContent,
              !frameProps.actionBar && { paddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.lg,
  },
  formContent: { paddingTop: spacing.cardGap, paddingBottom: spacing.lg },
});
