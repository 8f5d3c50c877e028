import type { Db } from '../db/schema.ts';
import type { Transact } from '../db/transaction.ts';
import type { Bus } from '../services/bus.ts';
import type { Clock } from '../services/clock.ts';
import type { Relay } from '../services/cluster/relay.ts';
import type { FileStore } from '../services/files.ts';
import type { JobQueue } from '../services/jobs.ts';
import type { Limits } from '../services/limits.ts';
import type { Log } from '../services/log.ts';
import type { Mailer } from '../services/mail.ts';
import type { PushSender } from '../services/push.ts';

/** What features run on. `cli/` chooses the implementations. */
export interface Context {
  db: Db;
  transact: Transact;
  clock: Clock;
  log: Log;
  bus: Bus;
  /** Only where there are other processes. */
  relay?: Relay;
  jobs: JobQueue;
  limits: Limits;
  mailer: Mailer;
  push: PushSender;
  files: FileStore;
  /** Without a trailing slash. */
  publicUrl: string;
}
