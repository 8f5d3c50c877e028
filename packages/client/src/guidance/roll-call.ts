import type { Standing } from './progress.ts';

/** A longer gap between two cars splits the group. */
export const SPLIT_M = 800;

/** `unseen` is not sharing, or not with me. The rest have a place in the order. */
type CarStatus = Standing['status'] | 'no_signal' | 'unseen';

export interface Car {
  id: string;
  status: CarStatus;
  /** Where it was last known to be on the route. */
  alongM?: number;
}

export interface RollCall {
  /** Front first, and last those with no place on the route. */
  cars: Car[];
  /** The first and the last of two or more cars that are on the route and in touch. */
  leadId?: string;
  sweepId?: string;
  /** The widest gap between such cars, and those behind it, front first. */
  gap?: { metres: number; behind: Car[] };
}

export function callRoll(members: Car[]): RollCall {
  const rank = ({ alongM }: Car): number => alongM ?? -Number.MAX_VALUE;
  const cars = [...members].sort((a, b) => rank(b) - rank(a));
  const driving = cars.filter(({ status }) => status === 'on');
  if (driving.length < 2) return { cars };

  const gaps = driving.slice(1).map((car, index) => rank(driving[index] as Car) - rank(car));
  const metres = Math.max(...gaps);
  return {
    cars,
    leadId: driving[0]?.id,
    sweepId: driving.at(-1)?.id,
    gap: { metres, behind: driving.slice(gaps.indexOf(metres) + 1) },
  };
}
