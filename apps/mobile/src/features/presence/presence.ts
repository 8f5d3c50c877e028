import { LocationTracker, type Whereabouts } from '@car-meet-map/client/location-tracker';
import { Sharing, type SharingState } from '@car-meet-map/client/sharing';
import type { LiveSocket } from '@car-meet-map/client/socket';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { createStore } from 'zustand';
import { onForegroundChange } from '../../platform/foreground';
import {
  checkLocationPermission,
  requestLocationPermission,
  watchLocation,
} from '../../platform/location';
import type { LocationPermission } from '../../platform/location-types';

export interface PresenceState extends Whereabouts {
  permission: LocationPermission;
  sharing: SharingState;
  /** In the demo, a place that stands in for the phone's own. */
  droppedPin?: LatLng;
}

/** Where I am, and whether I am sharing it. */
export class Presence {
  readonly state = createStore<PresenceState>(() => ({
    signal: 'off',
    permission: 'undetermined',
    sharing: 'off',
  }));
  readonly #sharing: Sharing;
  readonly #tracker = new LocationTracker(watchLocation, ({ signal, fix }) => {
    this.state.setState({ signal, fix });
    this.#offerPosition();
  });
  #hidden = true;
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

  /** The server would discard a hidden driver's positions, but they need not leave the phone. */
  setHidden(hidden: boolean): void {
    this.#hidden = hidden;
    this.#offerPosition();
  }

  /** Asks for permission if need be. Resolves to whether there is a position to be had. */
  async locate(): Promise<boolean> {
    const { droppedPin, permission } = this.state.getState();
    if (droppedPin || permission === 'granted') return true;
    this.#setPermission(await requestLocationPermission());
    return this.state.getState().permission === 'granted';
  }

  goLive(): void {
    if (this.#inForeground) this.#sharing.start();
  }

  goOffline(): void {
    this.#sharing.stop();
  }

  /** Leaving a dropped pin for the real position ends sharing: that needs a tap of its own. */
  dropPin(droppedPin: LatLng | undefined): void {
    if (!droppedPin) this.goOffline();
    this.state.setState({ droppedPin });
    this.#track();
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

  #offerPosition(): void {
    const { signal, fix } = this.state.getState();
    // A copy counts as news, so a parked driver who stops hiding is sent again.
    this.#sharing.setPosition(signal === 'good' && fix && !this.#hidden ? { ...fix } : undefined);
  }
}
