import { AccessibilityInfo, View } from 'react-native';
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

export function showToast(message) {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast({ message }) {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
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
      position='bottom'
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
