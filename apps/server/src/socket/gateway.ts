import type { Server } from 'node:http';
import {
  CLOSE_SIGNED_OUT,
  COMPACT_PROTOCOL,
  MAX_CLIENT_FRAME_BYTES,
  ping,
  SOCKET_PATH,
  type MessageTag,
} from '@car-meet-map/contract/socket';
import { MINUTE, SECOND } from '@car-meet-map/contract/time';
import { WebSocketServer } from 'ws';
import { findCaller } from '../features/accounts/sessions.ts';
import type { Context } from '../features/context.ts';
import { messageForUsers, sessionsEnded } from '../features/events.ts';
import { onMessage, type MessageHandler } from '../features/feature.ts';
import type { SocketConnection } from './connection.ts';
import { Outbox } from './outbox.ts';
import { Peer, type PeerHost } from './peer.ts';
import { recoverAfterBreaks } from './recovery.ts';

const CHECK_INTERVAL_MS = 20 * SECOND;
const MAX_SOCKETS_PER_USER = 20;
const CLOSE_GOING_AWAY = 1001;

/** Accepts WebSockets, knows whose they are, and hands their messages to the features. */
export class SocketGateway {
  readonly #sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_CLIENT_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(COMPACT_PROTOCOL) && COMPACT_PROTOCOL,
  });
  readonly #peers = new Set<Peer>();
  readonly #byUser = new Map<string, SocketConnection[]>();
  /** A sign-out can commit while a socket's token is being looked up. */
  readonly #justEnded = new Set<string>();
  readonly #outbox: Outbox;
  readonly #checkTimer: NodeJS.Timeout;

  constructor(context: Context, server: Server, messages: MessageHandler[]) {
    this.#outbox = new Outbox(context.clock);
    const pong = onMessage(ping, (connection) => connection.send({ type: 'pong' }));
    const handlers = new Map([pong, ...messages].map((each) => [keyOf(each.kind.tag), each]));
    const host: PeerHost = {
      log: context.log,
      findCaller: (token) => findCaller(context, token),
      findHandler: (tag) => handlers.get(keyOf(tag)),
      admit: (connection) => this.#admit(connection),
    };

    server.on('upgrade', (request, stream, head) => {
      this.#sockets.handleUpgrade(request, stream, head, (socket) => {
        const peer = new Peer(socket, stream, host);
        this.#peers.add(peer);
        socket.on('close', () => this.#peers.delete(peer));
      });
    });
    this.#checkTimer = setInterval(() => {
      for (const peer of this.#peers) peer.check();
    }, CHECK_INTERVAL_MS);

    recoverAfterBreaks(context, {
      all: () => [...this.#byUser.values()].flat(),
      signOut: ({ userId, sessionId }) => this.#signOut(userId, [sessionId]),
    });
    context.bus.subscribe(sessionsEnded, ({ userId, sessionIds }) => {
      this.#signOut(userId, sessionIds);
    });
    context.bus.subscribe(messageForUsers, ({ userIds, message }) => {
      const frame = JSON.stringify(message);
      for (const userId of userIds) {
        for (const connection of this.#byUser.get(userId) ?? [])
          this.#outbox.send(connection, frame);
      }
    });
  }

  get openSockets(): number {
    return this.#peers.size;
  }

  close(): void {
    clearInterval(this.#checkTimer);
    this.#outbox.stop();
    this.#sockets.close();
    for (const peer of this.#peers) peer.close(CLOSE_GOING_AWAY, 'The server is stopping.');
    for (const socket of this.#sockets.clients) socket.terminate();
  }

  #admit(connection: SocketConnection): boolean {
    const { userId, sessionId } = connection;
    if (this.#justEnded.has(sessionId)) return false;
    const all = [...(this.#byUser.get(userId) ?? []), connection];
    this.#byUser.set(userId, all);
    connection.onClose(() => {
      const rest = this.#byUser.get(userId)?.filter((other) => other !== connection);
      if (rest?.length) this.#byUser.set(userId, rest);
      else this.#byUser.delete(userId);
    });
    if (all.length > MAX_SOCKETS_PER_USER) all[0]?.close(CLOSE_GOING_AWAY, 'Too many sockets.');
    return true;
  }

  #signOut(userId: string, sessionIds: string[]): void {
    for (const id of sessionIds) {
      this.#justEnded.add(id);
      setTimeout(() => this.#justEnded.delete(id), MINUTE).unref();
    }
    for (const connection of this.#byUser.get(userId) ?? []) {
      if (this.#justEnded.has(connection.sessionId)) {
        connection.close(CLOSE_SIGNED_OUT, 'Signed out.');
      }
    }
  }
}

function keyOf({ type, channel }: MessageTag): string {
  return channel ? `${type} ${channel}` : type;
}
