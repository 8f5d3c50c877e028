import type { Api } from '@car-meet-map/client/api';
import { updateMe } from '@car-meet-map/contract/users';
import { useEffect } from 'react';
import { dismissPushes, getPushToken, onPushTap } from '../../platform/push';
import { useAccount } from '../../session/account';
import { openNotice } from './open-notice';

/** A failure is left until the next launch: the inbox works without pushes. */
function register(api: Api, ask: boolean): void {
  getPushToken(ask)
    .then((push_token) => (push_token ? api.call(updateMe, { body: { push_token } }) : undefined))
    .catch(() => {});
}

/** Call the result once there is something to be told about, such as a meet just answered. */
export function usePushRequest(): () => void {
  const { api } = useAccount();
  return () => register(api, true);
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
