import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import pg from 'pg';
import type { Tx } from '../../db/transaction.ts';

const CHANNEL = 'revocations';
const PROBE_EVERY_MS = 250;
const ANSWER_WITHIN_MS = 2 * SECOND;

/** A notification holds less than 8,000 bytes. */
const PARTS = /.{1,7000}/g;

export interface CommitListener<Message> {
  hear(message: Message): void;
  /** Whether every commit from now on will be heard. */
  link(up: boolean, cause?: unknown): void;
}

/**
 * Messages that are part of a commit, through Postgres's NOTIFY. Sent over NATS, one would be lost
 * if its process died, or was cut off, between committing and publishing.
 */
export class CommitFeed<Message> {
  readonly #databaseUrl: string;
  readonly #processId: string;
  readonly #listener: CommitListener<Message>;
  readonly #stopping = new AbortController();
  #running?: Promise<void>;
  #partsSent = 0;

  constructor(databaseUrl: string, processId: string, listener: CommitListener<Message>) {
    this.#databaseUrl = databaseUrl;
    this.#processId = processId;
    this.#listener = listener;
  }

  async start(): Promise<void> {
    this.#running = this.#keepListening(await this.#listen());
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.#running;
  }

  /** The other processes hear it if, and when, the transaction commits. */
  async send(tx: Tx, message: Message): Promise<void> {
    const parts = Buffer.from(JSON.stringify(message)).toString('base64').match(PARTS) ?? [];
    for (const [index, part] of parts.entries()) {
      const partsLeft = parts.length - 1 - index;
      // Postgres drops a payload that is repeated in a transaction, so each is numbered.
      const payload = [this.#processId, partsLeft, part, this.#partsSent++].join(' ');
      await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(tx.db);
    }
  }

  async #listen(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      application_name: `car-meet-map ${CHANNEL}`,
      connectionTimeoutMillis: 5 * SECOND,
      query_timeout: ANSWER_WITHIN_MS,
    });
    // The next probe fails too, and is what gets reported.
    client.on('error', () => {});

    // One transaction's notifications arrive together and in order.
    let encoded = '';
    client.on('notification', ({ payload = '' }) => {
      const [sender, partsLeft, part] = payload.split(' ');
      if (sender === this.#processId) return;
      encoded += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(encoded, 'base64').toString();
      encoded = '';
      this.#listener.hear(JSON.parse(json) as Message);
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  async #keepListening(first: pg.Client): Promise<void> {
    const { signal } = this.#stopping;
    let client: pg.Client | undefined = first;
    while (await sleep(PROBE_EVERY_MS, true, { signal }).catch(() => false)) {
      try {
        if (client) {
          await client.query('');
        } else {
          client = await this.#listen();
          this.#listener.link(true);
        }
      } catch (cause) {
        if (client) this.#listener.link(false, cause);
        void client?.end();
        client = undefined;
      }
    }
    await client?.end();
  }
}
