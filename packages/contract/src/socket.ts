import { object, string, type AnyObjectSchema, type InferType } from 'yup';

export const SOCKET_PATH = '/ws';

/** With this subprotocol, pins arrive in binary frames (see pin-codec.ts). The rest stays JSON. */
export const COMPACT_PROTOCOL = 'carmeet.compact.1';

export const MAX_CLIENT_FRAME_BYTES = 4096;

/** The close code for a token that is wrong or was revoked. Reconnecting will not help. */
export const CLOSE_SIGNED_OUT = 4401;

export interface MessageTag {
  readonly type: string;
  readonly channel?: string;
}

/** A kind of message that clients send: `{...tag, ...fields}`. */
export interface ClientMessage<Fields> {
  readonly tag: MessageTag;
  readonly schema: AnyObjectSchema;
  /** Lets a hot message skip its schema when it is plainly valid. */
  readonly isValid?: (raw: unknown) => raw is Fields;
}

export function clientMessage<Schema extends AnyObjectSchema>(
  tag: MessageTag,
  schema: Schema,
): ClientMessage<InferType<Schema>> {
  return { tag, schema };
}

/** A kind of message that the server sends: `{channel: name, ...event}`. */
export interface Channel<Event> {
  readonly name: string;
  message(event: Event): ChannelMessage;
}

export interface ChannelMessage {
  channel: string;
}

export function channel<Event extends object>(name: string): Channel<Event> {
  return { name, message: (event) => ({ channel: name, ...event }) };
}

/** The server may have missed events, as after a break between its processes. Read afresh. */
export const linkChannel = channel<{ event: 'MISSED' }>('link');

/** Messages about the connection itself. */
export type ControlMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'error'; code: string; message: string; channel?: string };

export type ServerMessage = ChannelMessage | ControlMessage;

export const authenticate = clientMessage(
  { type: 'auth' },
  object({ token: string().required('Send the token.') }),
);

/** Browsers hide WebSocket pings, so a client finds a dead link with this. */
export const ping = clientMessage({ type: 'ping' }, object({}));
