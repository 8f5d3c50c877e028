import { snapOutwards, widen } from '@car-meet-map/client/map-box';
import { glidePosition, Pins } from '@car-meet-map/client/pins';
import type { LiveSocket } from '@car-meet-map/client/socket';
import { boxContains, normalizeBox, type LatLng } from '@car-meet-map/contract/geometry';
import { presenceChannel, unwatchBox, watchBox, type Pin } from '@car-meet-map/contract/presence';
import type { VehicleType } from '@car-meet-map/contract/vehicles';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import type { Marker, Viewport } from '../../platform/map/types';
import type { Presence } from '../presence/presence';
import { gatherCrowds, type Crowd, type Spot } from './crowds';
import type { PinArt } from './pin-art';

/** On a phone every frame is sent across to the native map as JSON. */
const FRAME_MS = Platform.OS === 'web' ? 40 : 70;
const REGROUP_MS = 1000;

/** Pins just beyond the edge are fetched too, so that they glide in. */
const MARGIN = 0.15;
/** Of the view's width: the box that is watched grows by no more than twice this on a side. */
const GRID_SHARE = 1 / 32;

export interface Choices {
  /** None means all. */
  types: VehicleType[];
  viewport?: Viewport;
  selectedId?: string;
  /** A place that was searched for. */
  found?: LatLng;
}

/**
 * Turns the socket's pins into the map's markers. Positions never pass through React: they go from
 * here to `markers`, which only the map's layer listens to.
 */
export class LiveMap {
  readonly choices = createStore<Choices>(() => ({ types: [] }));
  readonly markers = createStore<Marker[]>(() => []);
  /** What stands still, such as meets. Drawn over the drivers. */
  readonly landmarks = createStore<Marker[]>(() => []);
  /** The pins that pass the filter and are in view, and the selected one. Changes once a second. */
  readonly drivers = createStore<Pin[]>(() => []);

  readonly #socket: LiveSocket;
  readonly #presence: Presence;
  readonly #pins = new Pins();
  #crowds = new Map<string, Crowd>();
  #art?: PinArt;
  #regroupAt = 0;
  #drawScheduled = false;

  constructor(socket: LiveSocket, presence: Presence) {
    this.#socket = socket;
    this.#presence = presence;
  }

  /** Watches and draws until the returned function is called. */
  run(art: PinArt): () => void {
    this.#art = art;
    const subscriptions = [
      this.#socket.whenReady(() => this.#watch()),
      this.choices.subscribe(({ viewport }, before) => {
        if (viewport !== before.viewport) this.#watch();
        this.#redraw(0);
      }),
      this.#presence.state.subscribe(() => this.#redraw()),
      this.landmarks.subscribe(() => this.#redraw()),
    ];
    this.#redraw(0);
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.#socket.send(unwatchBox, {});
      this.#art = undefined;
    };
  }

  /** Keeps the pins in step with the server, whether or not a map is showing. */
  listen(): () => void {
    const subscriptions = [
      this.#socket.on(presenceChannel, (event) => {
        const before = this.#pins.byUser.size;
        this.#pins.apply(event, Date.now());
        const onlyMoved = event.event === 'UPDATE' && this.#pins.byUser.size === before;
        this.#redraw(onlyMoved ? Date.now() + REGROUP_MS : 0);
      }),
      // Without a connection we would not hear that a pin has been taken away.
      this.#socket.onStatus(() => {
        this.#pins.clear();
        this.#redraw(0);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  crowd(markerId: string): Crowd | undefined {
    return this.#crowds.get(markerId);
  }

  select(selectedId: string | undefined): void {
    this.choices.setState({ selectedId });
  }

  #watch(): void {
    const { viewport } = this.choices.getState();
    if (!viewport) return;
    const box = snapOutwards(widen(viewport.box, MARGIN), GRID_SHARE);
    this.#socket.send(watchBox, { bbox: [...box] });
  }

  #redraw(regroupBy = Infinity): void {
    this.#regroupAt = Math.min(this.#regroupAt, regroupBy);
    if (this.#drawScheduled) return;
    this.#drawScheduled = true;
    setTimeout(() => this.#draw(), FRAME_MS);
  }

  #draw(): void {
    this.#drawScheduled = false;
    const now = Date.now();
    if (now >= this.#regroupAt) this.#regroup();
    const art = this.#art;
    if (!art) return;

    const { selectedId, found } = this.choices.getState();
    const markers: Marker[] = [];
    let gliding = false;
    for (const [id, { lat, lng, count }] of this.#crowds) {
      const alone = this.#pins.byUser.get(id);
      gliding ||= alone !== undefined && now < alone.arrivesAt;
      markers.push(
        alone
          ? { id, ...glidePosition(alone, now), drawing: art.driver(alone.pin, id === selectedId) }
          : { id, lat, lng, drawing: art.crowd(count) },
      );
    }
    const { fix, sharing } = this.#presence.state.getState();
    // Underneath, so that a friend parked beside me can still be tapped.
    if (fix)
      markers.unshift({
        id: 'me',
        lat: fix.lat,
        lng: fix.lng,
        drawing: art.me(sharing === 'live'),
      });

    // The selected driver comes last, and stays on top.
    const selected = markers.at(-1)?.id === selectedId ? markers.splice(-1) : [];
    markers.push(...this.landmarks.getState(), ...selected);
    if (found) markers.push({ id: 'found', ...found, drawing: art.flag('Here') });
    this.markers.setState(markers, true);
    if (gliding || this.#regroupAt < Infinity) this.#redraw();
  }

  #regroup(): void {
    this.#regroupAt = Infinity;
    const { types, viewport, selectedId } = this.choices.getState();
    if (!viewport) return;
    const wanted = ({ vehicle_type: type }: Pick<Pin, 'vehicle_type'>): boolean =>
      types.length === 0 || (type !== null && types.includes(type));

    const selected = this.#pins.byUser.get(selectedId ?? '')?.pin;
    const others = Array.from(this.#pins.byUser.values(), ({ pin }) => pin).filter(
      (pin) => pin !== selected && wanted(pin),
    );
    const spots: Spot[] = [
      ...others.map(({ lat, lng, user_id }) => ({ lat, lng, userId: user_id, count: 1 })),
      ...this.#pins.counts.filter(wanted),
    ];
    const crowds = gatherCrowds(spots, widen(viewport.box, MARGIN), viewport.zoom);
    if (selected) crowds.push({ ...selected, count: 1, userIds: [selected.user_id] });
    this.#crowds = new Map(crowds.map((crowd) => [markerIdOf(crowd), crowd]));

    const view = normalizeBox(viewport.box);
    const inView = others.filter((pin) => boxContains(view, pin));
    this.drivers.setState(selected ? [selected, ...inView] : inView, true);
  }
}

/** A lone driver's marker has their user id. */
function markerIdOf({ count, userIds: [first], lat, lng }: Crowd): string {
  return count === 1 && first ? first : `crowd ${first ?? `${lat},${lng}`}`;
}
