import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onPress` instead of leaving the screen. */
export function useAndroidBackButton(onPress) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);
}
