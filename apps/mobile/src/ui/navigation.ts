import { router, usePathname } from 'expo-router';

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Whether the open screen is one that is used at the wheel. */
export function useIsGuiding(): boolean {
  return /^\/(cruise|guide)\//.test(usePathname());
}
