import * as Speech from 'expo-speech';

/** Waits its turn behind what is being said. A browser without voices stays silent. */
export function speak(text: string): void {
  // With a session of its own, iOS lowers the music and brings it back.
  Speech.speak(text, { language: 'en', useApplicationAudioSession: false });
}

export function stopSpeaking(): void {
  Speech.stop().catch(() => {});
}
