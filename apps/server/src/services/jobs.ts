import { scrub } from '@car-meet-map/contract/scrub';
import { MINUTE, SECOND } from '@car-meet-map/contract/time';
import { fromKysely, PgBoss, type ConstructorOptions } from 'pg-boss';
import type { Tx } from '../db/transaction.ts';
import type { Log } from './log.ts';

export interface Job<Data extends object> {
  readonly name: string;
  /** Further attempts after a failure, with growing waits between them. */
  readonly retries: number;
  /** A cron expression, for a job that queues itself. */
  readonly schedule?: string;
  run(data: Data): Promise<void>;
}

/** Finished jobs name users, so they are not kept for long. */
const KEEP_FINISHED_SECONDS = 3600;
const TIDY_EVERY_SECONDS = 600;
const GIVE_UP_AFTER_SECONDS = 120;

/** Background work, kept in Postgres so that it survives a restart and runs on one process. */
export class JobQueue {
  readonly #boss: PgBoss;
  readonly #log: Log;
  readonly #workerIds = new Map<string, string>();
  #reportedAt = -Infinity;

  constructor(connection: ConstructorOptions, log: Log) {
    this.#boss = new PgBoss({ ...connection, maintenanceIntervalSeconds: TIDY_EVERY_SECONDS });
    this.#boss.on('error', (failure) => this.#report(failure));
    this.#log = log;
  }

  async start(jobs: Job<never>[]): Promise<void> {
    await this.#boss.start();
    for (const job of jobs) {
      await this.#boss.createQueue(job.name, {
        retryLimit: job.retries,
        retryDelay: 1,
        retryBackoff: true,
        expireInSeconds: GIVE_UP_AFTER_SECONDS,
        deleteAfterSeconds: KEEP_FINISHED_SECONDS,
      });
      const workerId = await this.#boss.work<never>(job.name, async (batch) => {
        for (const { data } of batch) await this.#run(job, data);
      });
      this.#workerIds.set(job.name, workerId);
      if (job.schedule) await this.#boss.schedule(job.name, job.schedule);
    }
  }

  /** The job exists only if the transaction commits. */
  async enqueue<Data extends object>(
    tx: Tx,
    job: Job<Data>,
    data: Data,
    delayMs = 0,
  ): Promise<void> {
    await this.#boss.send(job.name, data, { db: fromKysely(tx.db), startAfter: delayMs / SECOND });
    tx.afterCommit(() => this.#wake(job.name));
  }

  stop(): Promise<void> {
    return this.#boss.stop({ timeout: 5 * SECOND });
  }

  async #run(job: Job<never>, data: never): Promise<void> {
    try {
      await job.run(data);
    } catch (err) {
      this.#log.error({ err, job: job.name }, 'a job failed');
      // pg-boss stores what is thrown, so the original and its fields stay out of it.
      // oxlint-disable-next-line preserve-caught-error
      throw new Error(scrub(String(err)));
    } finally {
      // Without this, a worker takes one job per polling interval however many are waiting.
      this.#wake(job.name);
    }
  }

  /** In an outage every worker fails at every poll, and each with a plain object of all its fields. */
  #report({ message, code }: NodeJS.ErrnoException): void {
    if (performance.now() - this.#reportedAt < MINUTE) return;
    this.#reportedAt = performance.now();
    this.#log.error({ err: Object.assign(new Error(message), { code }) }, 'the job queue failed');
  }

  #wake(name: string): void {
    const workerId = this.#workerIds.get(name);
    if (workerId) this.#boss.notifyWorker(workerId);
  }
}
