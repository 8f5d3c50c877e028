import type { Api } from '@car-meet-map/client/api';
import { Convoy } from '@car-meet-map/client/guidance/convoy';
import { Course } from '@car-meet-map/client/guidance/course';
import { callRoll, type Car, type RollCall } from '@car-meet-map/client/guidance/roll-call';
import type { LiveSocket } from '@car-meet-map/client/socket';
import {
  cruiseChannel,
  pauseInCruise,
  unwatchCruise,
  watchCruise,
  type CruiseMember,
} from '@car-meet-map/contract/cruises';
import type { Drive } from '@car-meet-map/contract/routes';
import { SECOND } from '@car-meet-map/contract/time';
import { createStore } from 'zustand';
import { readStored, store } from '../../platform/storage';
import { Navigation } from '../guidance/navigation';
import type { Presence, PresenceState } from '../presence/presence';

/** The cruise on which I have left the start, so that a restart does not take a loop's end for it. */
const SET_OFF_ON = 'set-off-on-cruise';

interface RideParts {
  cruiseId: string;
  myId: string;
  drive: Drive;
  api: Api;
  socket: LiveSocket;
  presence: Presence;
}

export const isSharing = ({ sharing, inZone }: PresenceState): boolean =>
  sharing === 'live' && !inZone;

/** My drive in one cruise: my own guidance, and where the others are along the route. */
export class Ride {
  readonly cruiseId: string;
  readonly navigation: Navigation;
  readonly convoy: Convoy;
  /** Called once a second. */
  readonly roll = createStore<RollCall>(() => ({ cars: [] }));
  readonly #parts: RideParts;
  #members: CruiseMember[] = [];
  #hasSetOff: boolean;

  constructor(parts: RideParts) {
    const { cruiseId, drive, api, presence } = parts;
    const course = new Course(drive);
    this.#parts = parts;
    this.#hasSetOff = course.isLoop && readStored(SET_OFF_ON) === cruiseId;
    this.cruiseId = cruiseId;
    this.navigation = new Navigation(
      api,
      presence,
      course,
      this.#hasSetOff ? course.lengthM / 2 : 0,
    );
    this.convoy = new Convoy(course);
  }

  setMembers(members: CruiseMember[]): void {
    this.#members = members;
    this.#callRoll();
  }

  /** Runs until the returned function is called. */
  run(): () => void {
    const { socket, presence, cruiseId } = this.#parts;
    const timer = setInterval(() => this.#tick(), SECOND);
    const subscriptions = [
      this.navigation.run(),
      socket.on(cruiseChannel, (event) => {
        const myAlongM = this.navigation.guidance.getState()?.alongM ?? 0;
        this.convoy.hear(event, Date.now(), myAlongM);
      }),
      // Without a connection we would not hear that a pin has been taken away.
      socket.onStatus(() => this.convoy.pins.clear()),
      socket.whenReady(() => socket.send(watchCruise, { cruise_id: cruiseId })),
      presence.state.subscribe((state, before) => {
        if (isSharing(before) && !isSharing(state)) socket.send(pauseInCruise, {});
      }),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.send(unwatchCruise, {});
    };
  }

  #tick(): void {
    // To the others, a parked car that went quiet would look like one without signal.
    this.#parts.presence.repeatPosition();
    if (!this.#hasSetOff && this.navigation.course.isLoop && this.navigation.hasSetOff) {
      this.#hasSetOff = true;
      void store(SET_OFF_ON, this.cruiseId);
    }
    this.#callRoll();
  }

  #callRoll(): void {
    const now = Date.now();
    const cars = this.#members.map((member) =>
      member.id === this.#parts.myId && !member.arrived
        ? this.#myCar()
        : this.convoy.carOf(member, now),
    );
    this.roll.setState(callRoll(cars), true);
  }

  #myCar(): Car {
    const { status = 'approaching', alongM } = this.navigation.guidance.getState() ?? {};
    return { id: this.#parts.myId, status, alongM: status === 'approaching' ? undefined : alongM };
  }
}
