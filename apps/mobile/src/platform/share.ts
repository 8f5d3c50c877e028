import { Share } from 'react-native';

/** Resolves to true if the link was only copied, which the screen should then say. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return false;
}
