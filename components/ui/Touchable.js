import { NavigationContext } from 'expo-router/react-navigation';
import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...props }) {
  const navigation = useContext(NavigationContext);

  // A screen still gets touches while it slides away, so a double tap would
  // otherwise navigate twice.
  function handlePress(event) {
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      role='button'
      disabled={disabled}
      onPress={handlePress}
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
