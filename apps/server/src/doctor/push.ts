import { note, ok, type Finding } from './finding.ts';

/** Expo's service can be tried only with a phone's token, so this reads the setting alone. */
export function checkPush(sender: string): Finding {
  return sender === 'expo'
    ? ok("Handed to Expo's service, which only a phone can try.")
    : note('Notices reach the in-app inbox only.', 'Set PUSH=expo once you ship the phone app.');
}
