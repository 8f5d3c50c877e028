import type { LatLng } from '@car-meet-map/contract/geometry';
import { isInAnyZone } from '@car-meet-map/contract/zones';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

const WORDS = {
  meet: {
    title: 'This meet is in your privacy zone',
    body: 'Everyone who can see the meet will see exactly where it is, and that you are its host.',
  },
  route: {
    title: 'This route stops in your privacy zone',
    body: 'Everyone who can see the route will see exactly where it starts, stops and ends.',
  },
};

interface ZoneWarning {
  /** Publishes at once, unless one of the places is in a zone: then only if the driver insists. */
  check(places: LatLng[], publish: () => void): void;
  dialog: ReactNode;
}

export function useZoneWarning(kind: keyof typeof WORDS): ZoneWarning {
  const { zones } = useMe();
  const [held, setHeld] = useState<{ key: string; publish(): void }>();
  // So that a retry does not ask again about the same places.
  const [accepted, setAccepted] = useState<string>();

  function check(places: LatLng[], publish: () => void): void {
    const inside = places.filter((place) => isInAnyZone(zones, place));
    const key = inside.map(({ lat, lng }) => `${lat} ${lng}`).join();
    if (inside.length === 0 || key === accepted) publish();
    else setHeld({ key, publish });
  }

  const dialog = held && (
    <Dialog {...WORDS[kind]} closeLabel="Keep editing" onClose={() => setHeld(undefined)}>
      <Button
        kind="danger"
        label="Publish anyway"
        onPress={() => {
          setAccepted(held.key);
          setHeld(undefined);
          held.publish();
        }}
      />
    </Dialog>
  );
  return { check, dialog };
}
