/** Expo's push service does not reach browsers. The inbox holds the same notices. */
export async function getPushToken(): Promise<undefined> {}

export function onPushTap(): () => void {
  return () => {};
}

export async function dismissPushes(): Promise<void> {}
