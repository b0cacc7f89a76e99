import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStyles } from '../../hooks/useStyles';

/** The modal layer of sheets and dialogs. The backdrop and Back dismiss it. */
export function Overlay({ isVisible, onDismiss, style, children }) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.backdrop}>
        <View style={[styles.content, style]}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
});
