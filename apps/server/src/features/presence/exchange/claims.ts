import { processFound } from '../../../services/bus.ts';
import type { Context } from '../../context.ts';
import type { Driver } from '../driver.ts';
import { driversClaimed } from './messages.ts';

/** Keeps a message well under NATS's limit of 1 MB. */
const CLAIMS_PER_MESSAGE = 5000;

/** A driver is live on one process: the one where they last went live. */
export class Claims {
  readonly #context: Context;
  readonly #processId: string;

  constructor(
    context: Context,
    processId: string,
    own: ReadonlyMap<string, Driver>,
    giveUp: (driver: Driver) => void,
  ) {
    this.#context = context;
    this.#processId = processId;

    context.bus.subscribe(driversClaimed, ({ by, claims }) => {
      if (by === processId) return;
      const kept: Driver[] = [];
      for (const [userId, since] of claims) {
        const driver = own.get(userId);
        if (!driver) continue;
        const isLater = driver.liveSince > since || (driver.liveSince === since && processId > by);
        if (isLater) kept.push(driver);
        else giveUp(driver);
      }
      this.claim(kept);
    });
    context.bus.subscribe(processFound, ({ missed }) => missed && this.claim([...own.values()]));
  }

  claim(drivers: Driver[]): void {
    const { bus, log } = this.#context;
    const live = drivers.filter(({ connection }) => connection);
    for (let start = 0; start < live.length; start += CLAIMS_PER_MESSAGE) {
      const claims = live
        .slice(start, start + CLAIMS_PER_MESSAGE)
        .map(({ pin, liveSince }): [string, number] => [pin.userId, liveSince]);
      bus
        .publish(driversClaimed, { by: this.#processId, claims })
        .catch((err: unknown) => log.error({ err }, 'a claim was not passed on'));
    }
  }
}
