import type { Api } from '@car-meet-map/client/api';
import { updateMe } from '@car-meet-map/contract/users';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { dismissPushes, getPushToken, onPushTap } from '../../platform/push';
import { useAccount } from '../../session/account';
import { usePresence } from '../presence/presence-context';
import { openNotice } from './open-notice';

/** A failure is left until the next launch: the inbox works without pushes. */
function register(api: Api, ask: boolean): void {
  getPushToken(ask)
    .then((push_token) => (push_token ? api.call(updateMe, { body: { push_token } }) : undefined))
    .catch(() => {});
}

/** Call the result once there is something to be told about, such as a meet just answered. */
export function usePushRequest(): () => void {
  const [{ api }, presence] = [useAccount(), usePresence()];
  // Android counts its own question as leaving the app, which would take a live pin down.
  const wouldInterrupt = (): boolean =>
    Platform.OS === 'android' && presence.state.getState().sharing === 'live';
  return () => register(api, !wouldInterrupt());
}

/** Registers a phone that already allows pushes, and follows taps on them. It never asks. */
export function usePushes(): void {
  const { api } = useAccount();
  useEffect(() => {
    register(api, false);
    const stop = onPushTap(openNotice);
    return () => {
      stop();
      // The next driver on this phone must not read them.
      void dismissPushes();
    };
  }, [api]);
}
