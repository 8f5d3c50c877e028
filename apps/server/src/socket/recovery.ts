import { setTimeout as sleep } from 'node:timers/promises';
import { linkChannel } from '@car-meet-map/contract/socket';
import { SECOND } from '@car-meet-map/contract/time';
import { endedAmong } from '../features/accounts/sessions.ts';
import type { Context } from '../features/context.ts';
import { processFound, revocationLink } from '../services/bus.ts';
import type { SocketConnection } from './connection.ts';

/** After a break, all the other processes are found again within this. */
const GATHER_MS = SECOND;

export interface RecoveringSockets {
  all(): SocketConnection[];
  signOut(connection: SocketConnection): void;
}

/** Makes up for the events that this process missed while it was cut off from others. */
export function recoverAfterBreaks({ bus, db }: Context, sockets: RecoveringSockets): void {
  let gathering = false;
  bus.subscribe(processFound, async ({ missed }) => {
    if (!missed || gathering) return;
    gathering = true;
    await sleep(GATHER_MS, undefined, { ref: false });
    gathering = false;
    for (const connection of sockets.all())
      connection.send(linkChannel.message({ event: 'MISSED' }));
  });

  bus.subscribe(revocationLink, async ({ up }) => {
    if (!up) return;
    const connections = sockets.all();
    const sessionIds = connections.map(({ sessionId }) => sessionId);
    const ended = await endedAmong(db, sessionIds).catch((error: unknown) => {
      // Signing in again checks them instead.
      for (const connection of connections) connection.close();
      throw error;
    });
    for (const connection of connections) {
      if (ended.has(connection.sessionId)) sockets.signOut(connection);
    }
  });
}
