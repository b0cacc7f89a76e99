import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { BrandMark } from '../visuals/BrandMark';
import { FloatingBar } from './FloatingBar';
import { goBack, Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { useIsTabScreen } from './TabBar';

const HEADER_HIDE_MS = 180;
const HEADER_SHOW_MS = 220;
const HEADER_TRAVEL = sizes.header + spacing.sm;

function useHeaderTranslation(isHidden) {
  const isMotionReduced = useReducedMotion();
  const [translation] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const duration = isHidden ? HEADER_HIDE_MS : HEADER_SHOW_MS;
    const animation = Animated.timing(translation, {
      toValue: isHidden ? -HEADER_TRAVEL : 0,
      duration: isMotionReduced ? 0 : duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isHidden, isMotionReduced, translation]);

  return translation;
}

/**
 * Draws the page and its floating bars. `children` is a function of the
 * padding that keeps scrolling content clear of those bars.
 */
export function ScreenFrame({
  title,
  headerActions,
  onBack = goBack,
  hasBackButton = true,
  isHeaderHidden = false,
  actionBar,
  children,
}) {
  const styles = useStyles(createStyles);
  const statusBarHeight = useSafeAreaInsets().top;
  const bottomOffset = useBarBottomOffset();
  const isTabScreen = useIsTabScreen();
  const hasHeader = title !== undefined;
  const translateY = useHeaderTranslation(hasHeader && isHeaderHidden);
  const [topBarsHeight, setTopBarsHeight] = useState(
    hasHeader ? HEADER_TRAVEL : 0
  );
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const headerOpacity = translateY.interpolate({
    inputRange: [-HEADER_TRAVEL, 0],
    outputRange: [0, 1],
  });
  const bottomBarHeight = isTabScreen ? sizes.tabBar : 0;
  const bottomStripHeight = bottomOffset + radii.sheet;
  // The keyboard covers the bottom safe area, and a tab bar with its strip.
  const keyboardOffset = isTabScreen
    ? -bottomStripHeight
    : sizes.barInset - bottomOffset;
  const contentPadding = {
    paddingTop: topBarsHeight + spacing.cardGap,
    paddingBottom:
      bottomOffset +
      (actionBar ? actionBarHeight : bottomBarHeight) +
      spacing.lg,
  };

  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={keyboardOffset}
      style={styles.page}
    >
      <View style={[styles.viewport, { marginTop: statusBarHeight }]}>
        <Animated.View
          style={[styles.topBars, { transform: [{ translateY }] }]}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen that is not displayed reports an empty layout.
            if (layout.width > 0) setTopBarsHeight(layout.height);
          }}
        >
          {hasHeader && <View style={styles.topStrip} />}
          {hasHeader && (
            <Animated.View style={{ opacity: headerOpacity }}>
              <Header
                title={title}
                onBack={hasBackButton && !isTabScreen ? onBack : undefined}
                leading={
                  isTabScreen && (
                    <BrandMark size={30} style={styles.brandMark} />
                  )
                }
                actions={headerActions}
              />
            </Animated.View>
          )}
          <OfflineBanner />
        </Animated.View>
        {children(contentPadding)}
        {(isTabScreen || Boolean(actionBar)) && (
          <View style={[styles.bottomStrip, { height: bottomStripHeight }]} />
        )}
        {actionBar ? (
          <FloatingBar
            style={[styles.actionBar, { bottom: bottomOffset }]}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.width > 0) setActionBarHeight(layout.height);
            }}
          >
            {actionBar}
          </FloatingBar>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surfacePage },
  viewport: { flex: 1, overflow: 'hidden' },
  topBars: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  // The strips hide scrolled content between a bar and the edge of the screen.
  topStrip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.sm + sizes.header / 2,
    backgroundColor: colors.surfacePage,
  },
  bottomStrip: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surfacePage,
  },
  brandMark: { marginLeft: spacing.inline },
  actionBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
});
