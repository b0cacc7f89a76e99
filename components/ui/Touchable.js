import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role='button'
      disabled={disabled}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
