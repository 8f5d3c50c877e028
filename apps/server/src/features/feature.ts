import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from '@car-meet-map/contract/endpoint';
import type { ClientMessage, ServerMessage } from '@car-meet-map/contract/socket';
import type { Transact } from '../db/transaction.ts';
import type { Job } from '../services/jobs.ts';

/** What a feature offers to the transports and the job queue. */
export interface Feature {
  endpoints?: EndpointHandler[];
  messages?: MessageHandler[];
  jobs?: Job<never>[];
  /** Run by the scheduled job, once a minute on one process. */
  sweep?(): Promise<unknown>;
  /** Called after the sockets have closed and before the database does. */
  stop?(): Promise<void> | void;
}

/** A signed-in device. */
export interface Caller {
  userId: string;
  sessionId: string;
  /** Whether sign-up is complete. */
  isMember: boolean;
}

export interface Call<E extends Endpoint> {
  caller: E['access'] extends 'public' ? Caller | null : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: E extends { upload: object } ? Buffer : BodyOf<E>;
  /** This server's address as the caller wrote it, which a phone on the same network can reach. */
  origin: string;
  /** The network address, for limits only. */
  address: string;
  /**
   * The call's one transaction. Return the reply from it: on a POST it is stored with the
   * Idempotency-Key in the same commit, and a repeat gets it back without running the work.
   */
  write: Transact;
}

export interface Download {
  body: Uint8Array | string;
  status?: number;
  headers?: Record<string, string>;
}

/** A reply as a handler may give it: a field named `…_at` may be a `Date`. */
export type Sendable<Value> = Value extends object
  ? { [Key in keyof Value]: Key extends `${string}_at` ? Value[Key] | Date : Sendable<Value[Key]> }
  : Value;

type Answer<E extends Endpoint> = E extends { download: string } ? Download : Sendable<ReplyOf<E>>;

export interface EndpointHandler {
  endpoint: Endpoint;
  respond(call: never): unknown;
}

export function handle<E extends Endpoint>(
  endpoint: E,
  respond: (call: Call<E>) => Promise<Answer<E>> | Answer<E>,
): EndpointHandler {
  return { endpoint, respond };
}

/** One signed-in socket. */
export interface Connection {
  readonly userId: string;
  /** Whether it asked for pins in binary frames. */
  readonly compact: boolean;
  /** True while earlier frames are still unsent: hold back whatever a later state replaces. */
  readonly congested: boolean;
  send(message: ServerMessage): void;
  /** Sends JSON text, or binary. The bytes are copied. */
  sendFrame(frame: string | Uint8Array): void;
  /** Runs at once if the socket has already closed. */
  onClose(cleanUp: () => void): void;
}

export interface MessageHandler {
  kind: ClientMessage<unknown>;
  receive(connection: Connection, fields: never): Promise<void> | void;
}

/** A socket's messages are handled in order: a returned promise holds back the next. */
export function onMessage<Fields>(
  kind: ClientMessage<Fields>,
  receive: (connection: Connection, fields: Fields) => Promise<void> | void,
): MessageHandler {
  return { kind, receive };
}
