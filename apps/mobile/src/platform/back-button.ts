import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to something that the router does not know of, while there is one. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
    return () => back.remove();
  }, [onBack]);
}
