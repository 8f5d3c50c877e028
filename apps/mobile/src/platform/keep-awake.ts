import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForegroundChange } from './foreground';

let locks = 0;

/** Keeps the screen on until the returned function is called. Where that is refused, it dims. */
export function keepAwake(): () => void {
  const tag = `guidance ${++locks}`;
  const activate = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => {});
  let activating = activate();
  // A browser lets go of the lock whenever the page is hidden.
  const unsubscribe = onForegroundChange((inForeground) => {
    if (inForeground) activating = activate();
  });
  return () => {
    unsubscribe();
    activating.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
