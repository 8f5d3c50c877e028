import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Relay } from '../../../services/cluster/relay.ts';
import { subjectsHolding, type Area } from './areas.ts';
import { PINS_WANTED, type PinNews, type PinsWanted } from './messages.ts';

/** Keeps a request well under NATS's limit of 1 MB. */
const AREAS_PER_REQUEST = 2000;

interface Interest {
  area: Area;
  holders: number;
  /** Whether it had no holder at the last `prune`, nor since. */
  idle: boolean;
  unsubscribe(): void;
}

/** The areas that this process's viewers watch, each with one NATS subscription. */
export class Interests {
  readonly #relay: Relay;
  readonly #hear: (news: PinNews) => void;
  readonly #bySubject = new Map<string, Interest>();

  constructor(relay: Relay, hear: (news: PinNews) => void) {
    this.#relay = relay;
    this.#hear = hear;
  }

  /** Returns a function that lets go of them. */
  hold(areas: Area[]): () => void {
    const added: Area[] = [];
    const held = areas.map((area) => {
      let interest = this.#bySubject.get(area.subject);
      if (!interest) {
        const unsubscribe = this.#relay.subscribe(area.subject, this.#hear);
        interest = { area, holders: 0, idle: false, unsubscribe };
        this.#bySubject.set(area.subject, interest);
        added.push(area);
      }
      interest.holders++;
      interest.idle = false;
      return interest;
    });
    this.#ask(added);
    return () => {
      for (const interest of held) interest.holders--;
    };
  }

  includes(userId: string, place: LatLng): boolean {
    return subjectsHolding(userId, place).some((subject) => this.#bySubject.has(subject));
  }

  askAgain(processId: string): void {
    const areas = Array.from(this.#bySubject.values(), ({ area }) => area);
    this.#ask(areas, processId);
  }

  /** An area outlasts its last viewer by one call, since a map often pans back. True if any went. */
  prune(): boolean {
    const before = this.#bySubject.size;
    for (const [subject, interest] of this.#bySubject) {
      if (interest.idle) {
        interest.unsubscribe();
        this.#bySubject.delete(subject);
      }
      interest.idle = interest.holders === 0;
    }
    return this.#bySubject.size < before;
  }

  #ask(areas: Area[], from?: string): void {
    for (let start = 0; start < areas.length; start += AREAS_PER_REQUEST) {
      const wanted: PinsWanted = { areas: areas.slice(start, start + AREAS_PER_REQUEST), from };
      this.#relay.publish(PINS_WANTED, wanted);
    }
  }
}
