import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { EmptyState } from '../ui';

export function CrashScreen({ onRestart }) {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration='error'
          title='Something got tangled'
          message='Tresswise hit a problem. Everything you saved is still in your account.'
          actionLabel='Start again'
          onActionPress={onRestart}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Shown when the root layout itself fails, so outside its providers. */
export function RootErrorBoundary({ retry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider>
      <CrashScreen onRestart={retry} />
    </ThemeProvider>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surfacePage },
  content: { flexGrow: 1 },
});
