import { reportArrival, setCruiseSharing, type Cruise } from '@car-meet-map/contract/cruises';
import { SECOND } from '@car-meet-map/contract/time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { usePresence } from '../presence/presence-context';
import { CRUISES } from './reads';
import { isSharing, type Ride } from './ride';

const RETRY_MS = 3 * SECOND;

export function useHasFinished({ navigation }: Ride): boolean {
  return useStore(navigation.guidance, (now) => now?.status === 'finished');
}

/**
 * Arriving ends my sharing with the cruise. It also says where I am, so it is reported only while
 * the whole cruise may see my pin. Otherwise "Show me" is just withdrawn, as a tap would.
 */
export function useArrival(ride: Ride, cruise: Cruise): void {
  const [presence, { visibility }, finished] = [usePresence(), useMe(), useHasFinished(ride)];
  const params = { cruiseId: cruise.id };
  const phase = useRef<'seen' | 'unseen' | 'done'>('seen');
  const options = { refreshes: CRUISES, onDone: () => (phase.current = 'done') };
  const arriving = useWrite(reportArrival, options);
  const withdrawing = useWrite(setCruiseSharing, options);

  const attempt = useEffectEvent(() => {
    if (phase.current === 'done') return;
    const shown = visibility === 'everyone' || (visibility === 'friends' && cruise.show_to_members);
    if (!shown || !isSharing(presence.state.getState())) phase.current = 'unseen';

    if (phase.current === 'seen') arriving.send({ params });
    else if (cruise.show_to_members) withdrawing.send({ params, body: { show_to_members: false } });
    else phase.current = 'done';
  });
  useEffect(() => {
    if (!finished || cruise.arrived) return undefined;
    attempt();
    const timer = setInterval(() => attempt(), RETRY_MS);
    return () => clearInterval(timer);
  }, [finished, cruise.arrived]);
}
