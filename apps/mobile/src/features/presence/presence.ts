import { endOf, LIVE_DURATIONS, type LiveDuration } from '@car-meet-map/client/live-duration';
import { LocationTracker, type Whereabouts } from '@car-meet-map/client/location-tracker';
import { Sharing, type SharingState } from '@car-meet-map/client/sharing';
import type { LiveSocket } from '@car-meet-map/client/socket';
import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Me } from '@car-meet-map/contract/users';
import { isInAnyZone } from '@car-meet-map/contract/zones';
import { createStore } from 'zustand';
import { onForegroundChange } from '../../platform/foreground';
import {
  checkLocationPermission,
  requestLocationPermission,
  watchLocation,
} from '../../platform/location';
import type { LocationPermission } from '../../platform/location-types';
import { readStored, store } from '../../platform/storage';

const DURATION = 'live-duration';

type Privacy = Pick<Me, 'visibility' | 'zones'>;

export interface PresenceState extends Whereabouts {
  permission: LocationPermission;
  sharing: SharingState;
  duration: LiveDuration;
  /** When the latest stretch of sharing ends by itself. */
  endsAt: number;
  inZone: boolean;
  /** In the demo, a place that stands in for the phone's own. */
  droppedPin?: LatLng;
}

/** Where I am, and whether I am sharing it. */
export class Presence {
  readonly state = createStore<PresenceState>(() => ({
    signal: 'off',
    permission: 'undetermined',
    sharing: 'off',
    duration: LIVE_DURATIONS.find((each) => each === readStored(DURATION)) ?? 'open',
    endsAt: 0,
    inZone: false,
  }));
  readonly #sharing: Sharing;
  readonly #tracker = new LocationTracker(watchLocation, ({ signal, fix }) => {
    // In one step, so that nobody who hears of the fix takes it to be outside a zone.
    this.state.setState({ signal, fix, inZone: this.#isInZone(fix) });
    this.#offerPosition();
  });
  #privacy: Privacy = { visibility: 'hidden', zones: [] };
  #inForeground = false;

  constructor(socket: LiveSocket) {
    this.#sharing = new Sharing(socket, (sharing) => this.state.setState({ sharing }));
  }

  /** Follows the app in and out of the foreground, until the returned function is called. */
  run(): () => void {
    const unsubscribe = onForegroundChange((inForeground) => this.#setForeground(inForeground));
    this.#setForeground(true);
    return () => {
      unsubscribe();
      this.#setForeground(false);
    };
  }

  /** The server would discard positions that are hidden or in a zone, but they need not be sent. */
  setPrivacy(privacy: Privacy): void {
    this.#privacy = privacy;
    this.#offerPosition();
  }

  /** Asks for permission if need be. Resolves to whether there is a position to be had. */
  async locate(): Promise<boolean> {
    const { droppedPin, permission } = this.state.getState();
    if (droppedPin || permission === 'granted') return true;
    this.#setPermission(await requestLocationPermission());
    return this.state.getState().permission === 'granted';
  }

  /** Resuming keeps the end that was set, unless that has passed. */
  goLive(): void {
    const { sharing, endsAt } = this.state.getState();
    if (sharing === 'off' || endsAt <= Date.now()) this.#startCountdown();
    if (this.#inForeground) this.#sharing.start();
  }

  /** Counts from now if I am live, and is remembered for the next time. */
  chooseDuration(duration: LiveDuration): void {
    const { sharing } = this.state.getState();
    this.state.setState({ duration, endsAt: 0 });
    void store(DURATION, duration);
    if (sharing === 'live') this.#startCountdown();
  }

  goOffline(): void {
    this.#sharing.stop();
  }

  /** Has a parked phone send its position as often as a slowly moving one would. */
  repeatPosition(): void {
    this.#offerPosition();
  }

  /** Leaving a dropped pin for the real position ends sharing: that needs a tap of its own. */
  dropPin(droppedPin: LatLng | undefined): void {
    if (!droppedPin) this.goOffline();
    this.state.setState({ droppedPin });
    this.#track();
  }

  #startCountdown(): void {
    const endsAt = endOf(this.state.getState().duration, Date.now());
    this.state.setState({ endsAt });
    this.#sharing.setEnd(endsAt);
  }

  #setForeground(inForeground: boolean): void {
    this.#inForeground = inForeground;
    // It may have been changed in Settings meanwhile.
    if (inForeground) void checkLocationPermission().then((answer) => this.#setPermission(answer));
    else this.#sharing.interrupt();
    this.#track();
  }

  #setPermission(permission: LocationPermission): void {
    if (permission === this.state.getState().permission) return;
    this.state.setState({ permission });
    this.#track();
  }

  #track(): void {
    const { droppedPin, permission } = this.state.getState();
    if (droppedPin) this.#tracker.standAt(droppedPin);
    else if (this.#inForeground && permission === 'granted') this.#tracker.start();
    else this.#tracker.stop();
  }

  #isInZone(fix: LatLng | undefined): boolean {
    return fix !== undefined && isInAnyZone(this.#privacy.zones, fix);
  }

  #offerPosition(): void {
    const { signal, fix } = this.state.getState();
    const { visibility, zones } = this.#privacy;
    this.state.setState({ inZone: this.#isInZone(fix) });
    const sendable = signal === 'good' && fix && visibility !== 'hidden';
    // A copy counts as news, so a parked driver who stops hiding is sent again.
    this.#sharing.setPosition(sendable ? { ...fix } : undefined, zones);
  }
}
