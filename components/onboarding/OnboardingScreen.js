import { Redirect, router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuth } from '../../contexts/AuthContext';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';
import { BrandMark } from '../visuals';
import { IntroCarousel } from './IntroCarousel';

export function OnboardingScreen() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isSignedIn, completeOnboarding } = useAuth();

  function continueAsGuest() {
    completeOnboarding().finally(() => router.replace('/catalog'));
  }

  if (isSignedIn) {
    return <Redirect href='/' />;
  }
  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top + spacing.sm,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <View style={styles.brand}>
        <BrandMark size={28} />
        <Text variant='heading' maxFontSizeMultiplier={1.3}>
          Tresswise
        </Text>
      </View>
      <IntroCarousel />
      <View style={styles.actions}>
        <Button
          label='Sign in with email'
          onPress={() => router.push('/sign-in?origin=onboarding')}
        />
        <Button
          label='Continue as guest'
          variant='tertiary'
          onPress={continueAsGuest}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surfacePage },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  actions: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
