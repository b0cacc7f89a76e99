import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AccountSync } from '../components/root/AccountSync';
import { RootStack } from '../components/root/RootStack';
import { ToastHost } from '../components/ui';
import { AuthProvider } from '../contexts/AuthContext';
import { ThemeProvider } from '../contexts/ThemeContext';
import { fontSources } from '../theme/fonts';

export { RootErrorBoundary as ErrorBoundary } from '../components/root/CrashScreen';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider>
        <AuthProvider>
          <AccountSync />
          {(areFontsLoaded || fontError) && <RootStack />}
        </AuthProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
