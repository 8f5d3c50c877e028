import type { PushPayload } from '@car-meet-map/contract/notices';
import type { Log } from './log.ts';

export type PushResult =
  /** A receipt, where there is one, tells later whether the device was reached. */
  | { outcome: 'accepted'; receipt?: string }
  /** The token is dead, and should be forgotten. */
  | { outcome: 'unregistered' }
  /** Trying again would not help. */
  | { outcome: 'refused'; reason: string };

export interface PushSender {
  /** Rejects where another try may work. */
  send(token: string, payload: PushPayload): Promise<PushResult>;
  /** Those of these receipts whose token turned out to be dead. */
  findUnregistered(receipts: string[]): Promise<string[]>;
}

/** The token and the body stay out of the log: a body can hold a place or a code. */
export function logPushSender(log: Log): PushSender {
  return {
    async send(_token, { title, data }) {
      log.info({ title, type: data.type, sender_id: data.sender_id }, 'a push was not sent');
      return { outcome: 'accepted' };
    },
    findUnregistered: async () => [],
  };
}
