import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to a screen with steps. With no handler it leaves the screen as usual. */
export function useHardwareBack(stepBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !stepBack) return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listening.remove();
  }, [isFocused, stepBack]);
}
