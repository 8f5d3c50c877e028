import { setStringAsync } from 'expo-clipboard';

export function shareLink(url: string): Promise<boolean> {
  return setStringAsync(url);
}
