import { SECOND } from '@car-meet-map/contract/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useMe } from '../../session/queries';
import { Banner } from '../../ui/Banner';
import { DemoIcon } from '../../ui/icons';
import { usePresence } from '../presence/presence-context';
import type { Ride } from './ride';

const METRES_PER_SECOND = 13;
const CATCHING_UP = 24;
/** Further from the others than this, the pin is put among them at once. */
const LEAP_M = 300;

/** In the demo, drives my dropped pin along the route: amid the others, or alone from the start. */
export function RideAlong({ ride }: { ride: Ride }): ReactNode {
  const [presence, { id: myId }] = [usePresence(), useMe()];
  const [riding, setRiding] = useState(false);

  useEffect(() => {
    if (!riding) return undefined;
    const { course } = ride.navigation;
    let alongM = ride.navigation.guidance.getState()?.alongM ?? 0;
    function driveOn(): void {
      const others = ride.roll
        .getState()
        .cars.filter(({ id, status }) => id !== myId && status === 'on');
      const [first, second = first] = others.slice(Math.max(0, Math.floor(others.length / 2) - 1));
      const placeM = first && ((first.alongM ?? 0) + (second?.alongM ?? 0)) / 2;
      if (placeM === undefined) alongM += METRES_PER_SECOND;
      else if (Math.abs(placeM - alongM) > LEAP_M) alongM = placeM;
      else alongM += Math.max(0, Math.min(CATCHING_UP, (placeM - alongM) / 2));
      // Behind a loop's start is its end.
      presence.dropPin(course.placeAt(alongM < 0 ? alongM + course.lengthM : alongM));
    }
    driveOn();
    const timer = setInterval(driveOn, SECOND);
    return () => clearInterval(timer);
  }, [riding, ride, presence, myId]);

  return (
    <Banner
      icon={DemoIcon}
      title={riding ? 'Demo: your drive is simulated' : 'Demo: no car needed'}
      action={{ label: riding ? 'Pull over' : 'Ride along', onPress: () => setRiding(!riding) }}
    />
  );
}
