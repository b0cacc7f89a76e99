import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { radii, spacing, themes } from '../../theme';
import { goBack, Header } from '../ui';
import { FloatingBar } from '../ui/FloatingBar';

const { colors } = themes.dark;

/** A page in the dark palette: `background` fills it, `panel` floats on it. */
export function CameraFrame({ background, panel, children }) {
  const isFocused = useIsFocused();
  const statusBarHeight = useSafeAreaInsets().top;
  const paddingBottom = useBarBottomOffset();

  return (
    <ThemeProvider scheme='dark'>
      <View style={[styles.page, { paddingBottom }]}>
        {isFocused && <StatusBar style='light' />}
        <View style={[StyleSheet.absoluteFill, { top: statusBarHeight }]}>
          {background}
        </View>
        <View style={{ marginTop: statusBarHeight + spacing.sm }}>
          <Header title='Hair scan' onBack={goBack} />
        </View>
        <View style={styles.content}>{children}</View>
        <FloatingBar style={styles.panel}>{panel}</FloatingBar>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surfacePage },
  content: { flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  panel: {
    gap: spacing.md,
    padding: spacing.cardGap,
    borderRadius: radii.sheet,
  },
});
