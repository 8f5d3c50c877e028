import { MINUTE } from '@car-meet-map/contract/time';
import { LRUCache } from 'lru-cache';
import { digest } from '../../services/secrets.ts';
import type { Context } from '../context.ts';
import { sessionsEnded } from '../events.ts';
import type { Caller } from '../feature.ts';
import { findCaller, type FindCaller } from './sessions.ts';

const MAX_REMEMBERED = 10_000;
const REMEMBER_MS = 5 * MINUTE;

/**
 * Spares most requests their first query, which on the embedded database costs more than the rest of
 * HTTP. Only for a process that has the database to itself: another's sign-out would be heard late.
 */
export function rememberCallers(context: Context): FindCaller {
  const known = new LRUCache<string, { caller: Caller; until: number }>({ max: MAX_REMEMBERED });
  let signOuts = 0;
  context.bus.subscribe(sessionsEnded, () => {
    signOuts++;
    known.clear();
  });

  return async (token) => {
    const [key, now] = [digest(token), context.clock.now().getTime()];
    const entry = known.get(key);
    if (entry && now < entry.until) return entry.caller;

    const signOutsBefore = signOuts;
    const caller = await findCaller(context, token);
    // One who has no username yet is about to change, and one who was signed out meanwhile has.
    if (caller?.isMember && signOuts === signOutsBefore) {
      known.set(key, { caller, until: now + REMEMBER_MS });
    }
    return caller;
  };
}
