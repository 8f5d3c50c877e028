import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Always false on the web, where the browser makes room itself. */
export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
