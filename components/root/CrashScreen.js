import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { EmptyState } from '../ui';

/** The root error boundary. It renders outside the root layout's providers. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider>
      <CrashMessage onRestart={retry} />
    </ThemeProvider>
  );
}

function CrashMessage({ onRestart }) {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration='error'
          title='Something got tangled'
          message='Tresswise hit a problem. Everything you saved is still here.'
          actionLabel='Start again'
          onActionPress={onRestart}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surfacePage },
  content: { flexGrow: 1 },
});
