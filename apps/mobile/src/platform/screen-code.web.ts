import { ctx as screens } from 'expo-router/_ctx';

/**
 * Each screen is a script of its own, which keeps sign-in small. One that is fetched on its first
 * tap starts blank, and React draws it at a priority that a busy map can starve.
 */
export function preloadScreens(): void {
  // One that fails is fetched again when it is opened.
  void Promise.allSettled(screens.keys().map((file) => screens(file)));
}
