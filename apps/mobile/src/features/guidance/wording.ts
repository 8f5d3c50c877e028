import type { Guidance } from '@car-meet-map/client/guidance/guide';
import type { Prompt } from '@car-meet-map/client/guidance/prompts';
import { formatDistance, type Units } from '../../ui/format';

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');
const UNIT_NAMES: Record<string, string> = {
  m: 'metres',
  km: 'kilometres',
  ft: 'feet',
  mi: 'miles',
};

const NOW_M = 15;

const NOTICES = {
  off: 'You have left the route.',
  back: 'You are back on the route.',
  wrong_way: 'Turn around when you can.',
  finished: 'You have arrived.',
};

export function spokenDistance(metres: number, units: Units): string {
  return formatDistance(metres, units).replace(/[a-z]+$/, (unit) => UNIT_NAMES[unit] ?? unit);
}

/** The planner words a stop as if one were there already. */
function aheadOf(instruction: string): string {
  return instruction
    .replace(/^You have reached stop/, 'Stop')
    .replace(/^You have arrived at your/, 'Your');
}

export function wordPrompt(prompt: Prompt, units: Units): string {
  if (prompt.kind !== 'turn') return NOTICES[prompt.kind];
  const { turn, inM } = prompt;
  if (inM === undefined) return aheadOf(turn.instruction);
  return `In ${spokenDistance(Math.round(inM / 50) * 50, units)}: ${aheadOf(turn.instruction)}`;
}

export function wordStep({ step }: Guidance, units: Units): [headline: string, detail: string] {
  if (step.kind === 'finished') return ['Arrived', 'You have reached the end of the route'];
  if (step.kind === 'wrong_way') return ['Wrong way', 'Turn around when you can'];
  const detail =
    step.kind === 'turn'
      ? aheadOf(step.turn.instruction).replace(/\.$/, '')
      : `The route is to the ${COMPASS[Math.round(step.bearing / 45) % 8]}`;
  return [step.inM < NOW_M ? 'Now' : formatDistance(step.inM, units), detail];
}
