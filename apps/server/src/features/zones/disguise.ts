import { randomInt } from 'node:crypto';
import { destination } from '@car-meet-map/contract/geometry';
import { ZONE_GROWTH, type Circle } from '@car-meet-map/contract/zones';

/** As shares of the furthest that the centre can move with the asked circle still inside. */
const NEAREST = 0.25;
const FURTHEST = 0.999;

const STEPS = 2 ** 32;
const secretRandom = (): number => randomInt(STEPS) / STEPS;

/**
 * A larger circle that holds the asked one. Whoever works out its centre, from the database or from
 * where the pin vanishes, finds the address equally likely anywhere in a wide ring around it.
 */
export function disguise(asked: Circle, random = secretRandom): Circle {
  // The square root spreads the centres evenly by area, rather than bunching them in the middle.
  const share = Math.sqrt(NEAREST ** 2 + random() * (FURTHEST ** 2 - NEAREST ** 2));
  const radius_m = asked.radius_m * ZONE_GROWTH;
  return { ...destination(asked, 360 * random(), share * (radius_m - asked.radius_m)), radius_m };
}
