import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { topic } from '../services/bus.ts';
import type { Context } from '../features/context.ts';

const MAX_CALLERS = 100_000;

/** Each twentieth of an allowance is published, so an ordinary caller costs no message. */
const SHARES = 20;

const shareUsed = topic<{ key: string; count: number; windowMs: number }>('requests.counted');

interface Counts {
  unpublished: number;
  /** From all processes. */
  published: number;
}

/** For limits on requests, which are too many to count in the database. */
export function requestCountStore({ bus, log }: Context): FastifyRateLimitStoreCtor {
  const byKey = new LRUCache<string, Counts>({ max: MAX_CALLERS });

  function countsOf(key: string, ttl: number): Counts {
    let counts = byKey.get(key);
    if (!counts) byKey.set(key, (counts = { unpublished: 0, published: 0 }), { ttl });
    return counts;
  }
  bus.subscribe(shareUsed, ({ key, count, windowMs }) => {
    countsOf(key, windowMs).published += count;
  });

  return class implements FastifyRateLimitStore {
    incr(...[key, reply, windowMs, max]: Parameters<FastifyRateLimitStore['incr']>): void {
      const counts = countsOf(key, windowMs);
      const current = ++counts.unpublished + counts.published;
      if (counts.unpublished >= max / SHARES && current <= max) {
        const count = counts.unpublished;
        counts.unpublished = 0;
        bus
          .publish(shareUsed, { key, count, windowMs })
          .catch((err: unknown) => log.error({ err }, 'a request count was not passed on'));
      }
      reply(null, { current, ttl: byKey.getRemainingTTL(key) });
    }

    /** The limits have different kinds of key, so they share one store. */
    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
