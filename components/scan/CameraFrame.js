import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { goBack, Header } from '../ui';
import { FloatingBar } from '../ui/FloatingBar';

/** A full-screen page: `background` fills it, `panel` floats on it. */
export function CameraFrame({ background, panel, children }) {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const statusBarHeight = useSafeAreaInsets().top;
  const paddingBottom = useBarBottomOffset();

  return (
    <View style={[styles.page, { paddingBottom }]}>
      {isFocused && <StatusBar style='light' />}
      <View style={[StyleSheet.absoluteFill, { top: statusBarHeight }]}>
        {background}
      </View>
      <View style={[styles.header, { marginTop: statusBarHeight }]}>
        <Header title='Hair scan' onBack={goBack} />
      </View>
      <View style={styles.content}>{children}</View>
      <FloatingBar style={styles.panel}>{panel}</FloatingBar>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfacePage },
  header: { zIndex: 1, paddingTop: spacing.sm },
  // `zIndex` keeps a child with a negative one in front of the background.
  content: { flex: 1, zIndex: 0, gap: spacing.sm, paddingVertical: spacing.sm },
  panel: {
    gap: spacing.md,
    padding: spacing.cardGap,
    borderRadius: radii.sheet,
  },
});
