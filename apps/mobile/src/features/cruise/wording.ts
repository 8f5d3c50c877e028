import { SPLIT_M, type Car, type RollCall } from '@car-meet-map/client/guidance/roll-call';
import type { Cruise } from '@car-meet-map/contract/cruises';
import { countOf } from '../../ui/format';

/** Written or spoken. */
export type WordDistance = (metres: number) => string;

const ALONGSIDE_M = 50;

export const STATUSES: Record<Car['status'], string> = {
  on: 'On the route',
  off: 'Off route',
  no_signal: 'No signal',
  approaching: 'Not on the route yet',
  unseen: 'Not live',
  finished: 'Arrived',
};

export function nameIn({ members }: Cruise, userId: string | null): string {
  return members.find(({ id }) => id === userId)?.username ?? 'Someone';
}

function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return number + ((!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th');
}

/** "4th of 7", among the cars that have a place on the route. */
export function describePlace({ cars }: RollCall, cruise: Cruise, myId: string): string {
  const placed = cars.filter(({ alongM }) => alongM !== undefined);
  const place = placed.findIndex(({ id }) => id === myId) + 1;
  if (place === 0 || placed.length < 2) return countOf(cruise.member_count, 'car');
  return `${ordinal(place)} of ${placed.length}`;
}

export function roleOf({ leadId, sweepId }: RollCall, userId: string): string | undefined {
  if (userId === leadId) return 'Lead';
  return userId === sweepId ? 'Sweep' : undefined;
}

/** A distance is given only for a car that is known to be on the route now. */
export function describeCar(car: Car, mine: Car | undefined, distance: WordDistance): string {
  if (car.status !== 'on' || car === mine || mine?.alongM === undefined)
    return STATUSES[car.status];
  const aheadM = (car.alongM ?? 0) - mine.alongM;
  if (Math.abs(aheadM) < ALONGSIDE_M) return 'With you';
  return `${distance(Math.abs(aheadM))} ${aheadM > 0 ? 'ahead' : 'behind'}`;
}

function subject(cruise: Cruise, cars: Car[], [one, many]: [string, string]): string {
  const name = nameIn(cruise, cars[0]?.id ?? null);
  return cars.length === 1 ? `${name} ${one}` : `${name} and ${cars.length - 1} more ${many}`;
}

export function describeSplit(
  { gap }: RollCall,
  cruise: Cruise,
  myId: string,
  distance: WordDistance,
): string | undefined {
  if (!gap || gap.metres < SPLIT_M) return undefined;
  const amBehind = gap.behind.some(({ id }) => id === myId);
  const who = amBehind ? 'You are' : subject(cruise, gap.behind, ['is', 'are']);
  return `${who} ${distance(gap.metres)} behind`;
}

/** The others who are off the route, and those without signal. */
export function describeStrays({ cars }: RollCall, cruise: Cruise, myId: string): string[] {
  const being = (wanted: Car['status']): Car[] =>
    cars.filter(({ id, status }) => status === wanted && id !== myId);
  const [off, silent] = [being('off'), being('no_signal')];
  return [
    off.length > 0 && `${subject(cruise, off, ['is', 'are'])} off route`,
    silent.length > 0 && `${subject(cruise, silent, ['has', 'have'])} no signal`,
  ].filter((line) => line !== false);
}
