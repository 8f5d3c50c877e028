import { PUSH_CHANNEL } from '@car-meet-map/contract/notices';
import { SECOND } from '@car-meet-map/contract/time';
import DataLoader from 'dataloader';
import { Expo, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import pTimeout from 'p-timeout';
import type { PushResult, PushSender } from './push.ts';

/** Expo takes 600 messages a second, and its SDK does not pace itself. */
const REQUESTS_PER_SECOND = 600 / Expo.pushNotificationChunkSizeLimit;
const PATIENCE = { milliseconds: 20 * SECOND };

/** News of tonight is no use to a phone that is switched on next week. */
const KEEP_TRYING_SECONDS = 6 * 3600;

export function expoPushSender(accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });

  async function request(messages: readonly ExpoPushMessage[]): Promise<(PushResult | Error)[]> {
    try {
      const tickets = await pTimeout(expo.sendPushNotificationsAsync([...messages]), PATIENCE);
      return tickets.map(resultOf);
    } catch (error) {
      // Expo's own messages quote tokens, so only the status is passed on.
      const { statusCode = 0, name } = error as Error & { statusCode?: number };
      const reason = `Expo's push service failed: ${statusCode || name}`;
      // The SDK has already retried a 429, and no other 4xx mends itself.
      const isFinal = statusCode >= 400 && statusCode < 500;
      return messages.map(() => (isFinal ? { outcome: 'refused', reason } : new Error(reason)));
    }
  }

  const paced = pThrottle({ limit: REQUESTS_PER_SECOND, interval: SECOND });
  const batches = new DataLoader(paced(request), {
    cache: false,
    maxBatchSize: Expo.pushNotificationChunkSizeLimit,
  });

  return {
    async send(to, payload) {
      if (!Expo.isExpoPushToken(to)) return { outcome: 'unregistered' };
      const urgency = { sound: 'default', priority: 'high', ttl: KEEP_TRYING_SECONDS } as const;
      return batches.load({ to, channelId: PUSH_CHANNEL, ...payload, ...urgency });
    },

    async findUnregistered(receipts) {
      const dead: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(receipts)) {
        const found = await pTimeout(expo.getPushNotificationReceiptsAsync(chunk), PATIENCE);
        for (const [id, receipt] of Object.entries(found)) {
          if (receipt.status === 'error' && receipt.details?.error === 'DeviceNotRegistered') {
            dead.push(id);
          }
        }
      }
      return dead;
    },
  };
}

function resultOf(ticket: ExpoPushTicket): PushResult | Error {
  if (ticket.status === 'ok') return { outcome: 'accepted', receipt: ticket.id };
  const reason = ticket.details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { outcome: 'unregistered' };
  return reason === 'MessageRateExceeded' ? new Error(reason) : { outcome: 'refused', reason };
}
