import type { Turn } from '@car-meet-map/contract/routes';
import type { Guidance } from './guide.ts';

const EARLY_M = 450;
const IMMINENT_M = 90;
/** Nearer than this, an early prompt would still be speaking when the last one is due. */
const TOO_LATE_FOR_EARLY_M = 180;

export type Prompt =
  /** Without `inM`, it is now. */
  { kind: 'turn'; turn: Turn; inM?: number } | { kind: 'off' | 'back' | 'wrong_way' | 'finished' };

/** Decides when guidance speaks. Each turn is told at most twice, however the position jitters. */
export class Prompts {
  readonly #told = new Map<Turn, 'early' | 'now'>();
  #last?: Guidance;

  next(guidance: Guidance): Prompt | undefined {
    const [{ status, step }, last] = [guidance, this.#last];
    this.#last = guidance;
    if (status !== last?.status) {
      if (status === 'finished' || status === 'off') return { kind: status };
      if (last?.status === 'off') {
        this.#told.clear();
        return { kind: 'back' };
      }
    }
    if (step.kind === 'wrong_way' && last?.step.kind !== 'wrong_way') return step;
    return step.kind === 'turn' ? this.#aboutTurn(step.turn, step.inM) : undefined;
  }

  #aboutTurn(turn: Turn, inM: number): Prompt | undefined {
    const told = this.#told.get(turn);
    if (inM <= IMMINENT_M && told !== 'now' && turn.kind !== 'finish') {
      this.#told.set(turn, 'now');
      return { kind: 'turn', turn };
    }
    if (told || inM > EARLY_M || inM < TOO_LATE_FOR_EARLY_M) return undefined;
    this.#told.set(turn, 'early');
    return { kind: 'turn', turn, inM };
  }
}
