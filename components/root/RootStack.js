import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useTheme } from '../../contexts/ThemeContext';
import { resetToRoute } from '../../utils/navigation';
import { showToast } from '../ui';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

function createNavigationTheme(colors, isDark) {
  const theme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background: colors.surfacePage },
  };
}

export function RootStack() {
  const { colors, isDark } = useTheme();
  const { signOutReason } = useAuth();
  const navigationTheme = useMemo(
    () => createNavigationTheme(colors, isDark),
    [colors, isDark]
  );

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(colors.surfacePage);
  }, [colors]);

  useEffect(() => {
    if (signOutReason) {
      resetToRoute('/onboarding');
    }
    if (signOutReason === 'expired') {
      showToast("You've been signed out. Please sign in again.");
    }
  }, [signOutReason]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        )}
      />
    </NavigationThemeProvider>
  );
}
