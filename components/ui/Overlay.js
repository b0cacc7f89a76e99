import { createContext, useContext, useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const NestedLayerContext = createContext(null);

/**
 * The modal layer of sheets and dialogs. The backdrop and Back dismiss it.
 *
 * An overlay inside another shares its Modal. When two nested Modals close
 * together, iOS dismisses only the inner one, and the outer blocks the app.
 *
 * With `isInline`, it covers its parent view and uses no Modal. iOS cannot
 * present one while a system picker is still closing.
 */
export function Overlay({ isVisible, isInline = false, ...layerProps }) {
  const setNestedLayer = useContext(NestedLayerContext);

  if (isInline) {
    return isVisible && <InlineOverlay {...layerProps} />;
  }

  if (!setNestedLayer) {
    return <ModalOverlay isVisible={isVisible} layerProps={layerProps} />;
  }
  return (
    isVisible && (
      <NestedOverlay layerProps={layerProps} onChange={setNestedLayer} />
    )
  );
}

function ModalOverlay({ isVisible, layerProps }) {
  const isMotionReduced = useReducedMotion();
  const [nestedLayerProps, setNestedLayerProps] = useState(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={(nestedLayerProps ?? layerProps).onDismiss}
    >
      <NestedLayerContext.Provider value={setNestedLayerProps}>
        <Layer {...layerProps} isCovered={nestedLayerProps !== null} />
      </NestedLayerContext.Provider>
      {nestedLayerProps && <Layer {...nestedLayerProps} />}
    </Modal>
  );
}

function InlineOverlay(layerProps) {
  useAndroidBackButton(layerProps.onDismiss);

  return <Layer {...layerProps} />;
}

/** Hands `layerProps` to the enclosing overlay, which draws them above itself. */
function NestedOverlay({ layerProps, onChange }) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    onChange(layerProps);
    return () => onChange(null);
  }, [layerProps, onChange]);

  return null;
}

function Layer({ isCovered, keyboardOffset, onDismiss, style, children }) {
  const { colors } = useTheme();

  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={keyboardOffset}

      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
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
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
