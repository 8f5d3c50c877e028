import type { LatLng } from '@car-meet-map/contract/geometry';
import { DROPPED_PIN, reversePlace } from '@car-meet-map/contract/places';
import type { Stop } from '@car-meet-map/contract/routes';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAccount } from '../../session/account';

/** The key follows a stop as it is reordered. */
export type DraftStop = Stop & { key: string };

export interface DraftStops {
  stops: DraftStop[];
  /** Missing when there is nothing to undo. */
  undo?(): void;
  set(stops: DraftStop[]): void;
  /** Keys a new stop, and looks its name up if it has none. */
  create(place: Stop): DraftStop;
}

export function useDraftStops(saved: Stop[]): DraftStops {
  const { api } = useAccount();
  const [history, setHistory] = useState<DraftStop[][]>(() => [
    saved.map((stop) => ({ ...stop, label: stop.label || DROPPED_PIN, key: randomUUID() })),
  ]);

  async function lookUp(key: string, { lat, lng }: LatLng): Promise<void> {
    const [place] = (await api.call(reversePlace, { query: { lat, lng } })).results;
    if (!place) return;
    // A name that arrives is not a step to undo.
    setHistory((all) =>
      all.map((stops) =>
        stops.map((stop) => (stop.key === key ? { ...stop, label: place.label } : stop)),
      ),
    );
  }

  return {
    stops: history.at(-1) ?? [],
    undo: history.length > 1 ? () => setHistory((all) => all.slice(0, -1)) : undefined,
    set: (stops) => setHistory((all) => [...all, stops]),
    create({ lat, lng, heading, label }) {
      const key = randomUUID();
      // If that fails, it stays a dropped pin.
      if (!label) lookUp(key, { lat, lng }).catch(() => {});
      return { key, lat, lng, heading, label: label || DROPPED_PIN };
    },
  };
}
