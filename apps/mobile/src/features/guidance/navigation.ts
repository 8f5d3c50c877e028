import type { Api } from '@car-meet-map/client/api';
import type { Course } from '@car-meet-map/client/guidance/course';
import { Guide, type Guidance } from '@car-meet-map/client/guidance/guide';
import { Prompts } from '@car-meet-map/client/guidance/prompts';
import { planRoute, type Drive, type Stop } from '@car-meet-map/contract/routes';
import { SECOND } from '@car-meet-map/contract/time';
import { createStore } from 'zustand';
import { stopSpeaking } from '../../platform/speech';
import { useUnits } from '../../session/units';
import type { Presence } from '../presence/presence';
import { say } from './voice';
import { wordPrompt } from './wording';

const STANDING_AFTER_MS = 1.5 * SECOND;

/** Feeds the phone's positions to a `Guide`, and speaks what it says. */
export class Navigation {
  readonly course: Course;
  /** Undefined until there is a position. */
  readonly guidance = createStore<Guidance | undefined>(() => undefined);
  readonly #api: Api;
  readonly #presence: Presence;
  readonly #prompts = new Prompts();
  readonly #guide: Guide;
  /** While false, it only follows along: it neither speaks nor asks the server the way. */
  #leading = false;

  constructor(api: Api, presence: Presence, course: Course, expectedM?: number) {
    this.course = course;
    this.#api = api;
    this.#presence = presence;
    this.#guide = new Guide(course, (from, to) => this.#planWay(from, to), expectedM);
  }

  get hasSetOff(): boolean {
    return this.#guide.hasSetOff;
  }

  /** Runs until the returned function is called. */
  run(): () => void {
    let movedAt = 0;
    const unsubscribe = this.#presence.state.subscribe(({ fix }, before) => {
      if (fix === before.fix) return;
      movedAt = Date.now();
      this.#advance();
    });
    // A phone that stands still reports nothing, and may be waiting for its way back.
    const timer = setInterval(() => {
      if (Date.now() - movedAt >= STANDING_AFTER_MS) this.#advance();
    }, SECOND);
    this.#advance();
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  /** Speaks and plans until the returned function is called. */
  lead(): () => void {
    this.#leading = true;
    return () => {
      this.#leading = false;
      stopSpeaking();
    };
  }

  #advance(): void {
    const { fix, signal } = this.#presence.state.getState();
    if (!fix || signal !== 'good') return;
    const guidance = this.#guide.advance({ ...fix, time: Date.now() });
    this.guidance.setState(guidance, true);
    const prompt = this.#leading && this.#prompts.next(guidance);
    if (prompt) say(wordPrompt(prompt, useUnits.getState()));
  }

  #planWay(from: Stop, to: Stop): Promise<Drive> {
    if (!this.#leading || this.#presence.state.getState().inZone) {
      return Promise.reject(new Error('This position stays on the phone.'));
    }
    return this.#api.call(planRoute, { body: { stops: [from, to] } });
  }
}
