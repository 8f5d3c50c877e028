import type { TurnKind } from '@car-meet-map/contract/routes';

/** Valhalla's maneuver types. Ramps, exits and forks count as slight turns. */
const MANEUVER_TYPES: [TurnKind, number[]][] = [
  ['depart', [1, 2, 3]],
  ['finish', [4, 5, 6]],
  ['slight_right', [9, 18, 20, 23]],
  ['right', [10, 11]],
  ['u_turn', [12, 13]],
  ['left', [14, 15]],
  ['slight_left', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26, 27]],
];

export function kindOf(maneuverType: number): TurnKind {
  return MANEUVER_TYPES.find(([, types]) => types.includes(maneuverType))?.[0] ?? 'straight';
}
