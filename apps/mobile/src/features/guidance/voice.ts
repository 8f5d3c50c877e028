import { create } from 'zustand';
import { speak, stopSpeaking } from '../../platform/speech';
import { readStored, store } from '../../platform/storage';

const MUTED = 'guidance-muted';

export const useMuted = create<boolean>(() => readStored(MUTED) !== null);

export function setMuted(muted: boolean): void {
  useMuted.setState(muted, true);
  void store(MUTED, muted ? 'yes' : null);
  if (muted) stopSpeaking();
}

export function say(text: string): void {
  if (!useMuted.getState()) speak(text);
}
