import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBILITY_MS = 2500;
const ERROR_VISIBILITY_MS = 4000;
// The height of an action bar with two rows of buttons.
const BAR_CLEARANCE = 132;

function presentToast(options) {
  // The library lifts a toast above the keyboard on iOS only.
  const isUnderKeyboard = Platform.OS === 'android' && Keyboard.isVisible();
  Toast.show({ ...options, position: isUnderKeyboard ? 'top' : 'bottom' });
  AccessibilityInfo.announceForAccessibility(options.text1);
}

export function showToast(message) {
  presentToast({ type: 'success', text1: message });
}

export function showErrorToast({ message }) {
  presentToast({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

function ToastMessage({ icon, message }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.toast}>
      <Icon name={icon} color='surfacePage' />
      <Text variant='label' color='surfacePage' style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig = {
  success: ({ text1 }) => (
    <ToastMessage icon='checkmark-circle' message={text1} />
  ),
  error: ({ text1 }) => <ToastMessage icon='alert-circle' message={text1} />,
};

export function ToastHost() {
  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + spacing.sm}
      bottomOffset={useBarBottomOffset() + BAR_CLEARANCE}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const createStyles = ({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.contentPrimary,
  },
  message: { flexShrink: 1 },
});
