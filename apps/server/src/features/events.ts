import type { ChannelMessage } from '@car-meet-map/contract/socket';
import { accountChannel } from '@car-meet-map/contract/users';
import type { Tx } from '../db/transaction.ts';
import { topic } from '../services/bus.ts';
import type { Context } from './context.ts';

/** Something changed about who may see these drivers, or about how their pins look. */
export const driversChanged = topic<{ userIds: string[] }>('drivers.changed');

/** A driver who is not hidden has gone live, or is back after losing signal. */
export const cameOnline = topic<{ userId: string }>('drivers.online', { local: true });

/** Closes these devices' sockets. */
export const sessionsEnded = topic<{ userId: string; sessionIds: string[] }>('sessions.ended');

/** Goes to every open socket of these users. The publisher has already applied the policy. */
export const messageForUsers = topic<{ userIds: string[]; message: ChannelMessage }>(
  'users.message',
);

export function announceDriverChange({ bus }: Context, tx: Tx, ...userIds: string[]): void {
  bus.revoke(tx, driversChanged, { userIds });
}

export function tellUsers(
  { bus }: Context,
  tx: Tx,
  userIds: string[],
  message: ChannelMessage,
): void {
  tx.afterCommit(() => bus.publish(messageForUsers, { userIds, message }));
}

export function tellOwnDevices(context: Context, tx: Tx, userId: string): void {
  tellUsers(context, tx, [userId], accountChannel.message({ event: 'CHANGED' }));
}

/** For what a driver changes on one device, and another that is live must show too. */
export function announceSettingsChange(context: Context, tx: Tx, userId: string): void {
  announceDriverChange(context, tx, userId);
  tellOwnDevices(context, tx, userId);
}
