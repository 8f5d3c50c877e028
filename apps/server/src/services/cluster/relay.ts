import { randomUUID } from 'node:crypto';
import { SECOND } from '@car-meet-map/contract/time';
import { connect, type ConnectionOptions, type NatsConnection } from '@nats-io/transport-node';
import { OperatorError } from '../../operator-error.ts';
import type { Log } from '../log.ts';

const PREFIX = 'carmeet.';

const OPTIONS: ConnectionOptions = {
  name: 'car-meet-map',
  noEcho: true,
  maxReconnectAttempts: -1,
  ignoreAuthErrorAbort: true,
  reconnectTimeWait: SECOND / 2,
  pingInterval: 3 * SECOND,
  timeout: 5 * SECOND,
};

/** Carries JSON to the other processes over NATS: in order from each sender, and at most once. */
export class Relay {
  /** New at every start. */
  readonly processId = randomUUID().slice(-12);
  readonly #nats: NatsConnection;
  readonly #log: Log;
  readonly #reconnectListeners: (() => void)[] = [];
  #connected = true;

  static async connect(natsUrl: string, log: Log): Promise<Relay> {
    try {
      return new Relay(await connect({ ...OPTIONS, ...addressIn(new URL(natsUrl)) }), log);
    } catch (cause) {
      throw new OperatorError(`Cannot reach NATS_URL: ${(cause as Error).message}`, { cause });
    }
  }

  private constructor(nats: NatsConnection, log: Log) {
    this.#nats = nats;
    this.#log = log;
    void this.#followStatus();
  }

  /** Nothing is queued while NATS is away, so nothing old arrives once it is back. */
  publish(subject: string, message: unknown): void {
    if (this.#connected) this.#nats.publish(PREFIX + subject, JSON.stringify(message));
  }

  /** The subject may hold NATS wildcards. Returns a function that unsubscribes. */
  subscribe<Message>(subject: string, listener: (message: Message) => void): () => void {
    const subscription = this.#nats.subscribe(PREFIX + subject, {
      callback: (failure, message) => {
        try {
          if (failure) throw failure;
          listener(message.json());
        } catch (err) {
          // A parser's message would quote the text, which may hold a position.
          const reason = err instanceof SyntaxError ? new Error('It is not JSON.') : err;
          this.#log.error({ err: reason }, 'a message from NATS was not handled');
        }
      },
    });
    return () => subscription.unsubscribe();
  }

  onReconnect(listener: () => void): void {
    this.#reconnectListeners.push(listener);
  }

  close(): Promise<void> {
    this.#connected = false;
    return this.#nats.close();
  }

  async #followStatus(): Promise<void> {
    for await (const { type } of this.#nats.status()) {
      if (type === 'disconnect') {
        this.#connected = false;
        this.#log.error('NATS is away: drivers on other processes are not shown');
      } else if (type === 'reconnect') {
        this.#connected = true;
        this.#log.info('NATS is back');
        for (const listener of this.#reconnectListeners) listener();
      }
    }
  }
}

/** The client takes neither credentials nor TLS from a URL. A user without a password is a token. */
function addressIn({ protocol, host, username, password }: URL): ConnectionOptions {
  const [user, pass] = [username, password].map(decodeURIComponent);
  return {
    servers: host,
    ...(protocol === 'tls:' && { tls: {} }),
    ...(pass ? { user, pass } : user && { token: user }),
  };
}
