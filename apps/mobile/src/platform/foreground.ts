import { AppState } from 'react-native';

/** iOS is `inactive` behind a system dialog, which is still the foreground. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  let inForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || inForeground === (state !== 'background')) return;
    inForeground = !inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}
