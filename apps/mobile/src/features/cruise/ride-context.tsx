import {
  cruiseChannel,
  getCruise,
  listCruises,
  reportArrival,
  type Cruise,
} from '@car-meet-map/contract/cruises';
import type { Drive } from '@car-meet-map/contract/routes';
import { SECOND } from '@car-meet-map/contract/time';
import { usePathname } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useAccount } from '../../session/account';
import { useMe } from '../../session/queries';
import { useRefreshOn } from '../../session/refresh';
import { isGone } from '../../session/saved-reads';
import { useWrite } from '../../session/writes';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { useSpokenAlerts } from './alerts';
import { CRUISES, useCruise, useCruiseDrive, useMyCruises } from './reads';
import { Ride } from './ride';

const RETRY_ARRIVAL_MS = 3 * SECOND;

interface Riding {
  /** The cruise whose screen was opened last. */
  openedId?: string;
  ride?: Ride;
}

const RideContext = createContext<StoreApi<Riding> | null>(null);

/** Sits above the screens, so that arriving ends my sharing whichever is open. */
export function RideProvider({ children }: { children: ReactNode }): ReactNode {
  const [riding] = useState(() => createStore<Riding>(() => ({})));
  return (
    <RideContext value={riding}>
      {children}
      <CurrentCruise riding={riding} />
    </RideContext>
  );
}

/** Makes this cruise the one that I am driving. Undefined until its route has loaded. */
export function useRide(cruiseId: string, focused: boolean): Ride | undefined {
  const riding = use(RideContext) as StoreApi<Riding>;
  useEffect(() => {
    if (focused) riding.setState({ openedId: cruiseId });
  }, [riding, cruiseId, focused]);
  return useStore(riding, ({ ride }) => (ride?.cruiseId === cruiseId ? ride : undefined));
}

function CurrentCruise({ riding }: { riding: StoreApi<Riding> }): ReactNode {
  const openedId = useStore(riding, (state) => state.openedId);
  const live = usePresenceState(({ sharing }) => sharing === 'live');
  const unfinished = useMyCruises().find(({ arrived }) => !arrived);
  const cruiseId = openedId ?? (live ? unfinished?.id : undefined);
  const [cruise, { data: drive, refetch }] = [useCruise(cruiseId), useCruiseDrive(cruiseId)];
  useRefreshOn(cruiseChannel, ({ event }) => {
    if (event === 'GONE') return CRUISES;
    return event === 'CHANGED' ? [getCruise, listCruises] : [];
  });

  const gone = isGone(cruise.error);
  useEffect(() => {
    if (!gone) return;
    // The refusal deletes the saved copy.
    void refetch();
    riding.setState({ openedId: undefined });
  }, [riding, gone, refetch]);

  if (!cruise.data || !drive || gone) return null;
  return (
    <Underway
      key={cruiseId}
      riding={riding}
      cruise={cruise.data}
      drive={drive}
      opened={!!openedId}
    />
  );
}

interface UnderwayProps {
  riding: StoreApi<Riding>;
  cruise: Cruise;
  drive: Drive;
  opened: boolean;
}

function Underway({ riding, cruise, drive, opened }: UnderwayProps): ReactNode {
  const [{ api, socket }, presence, { id: myId }] = [useAccount(), usePresence(), useMe()];
  const [ride] = useState(
    () => new Ride({ cruiseId: cruise.id, myId, drive, api, socket, presence }),
  );
  // Guidance to a meet or a first stop has the voice while it is open.
  const leading = !usePathname().startsWith('/guide/') && opened;
  useEffect(() => (leading ? ride.navigation.lead() : undefined), [ride, leading]);
  useEffect(() => ride.setMembers(cruise.members), [ride, cruise.members]);
  useEffect(() => {
    riding.setState({ ride });
    const stop = ride.run();
    return () => {
      stop();
      riding.setState({ ride: undefined });
    };
  }, [riding, ride]);
  useSpokenAlerts(ride, cruise, opened);

  const arriving = useWrite(reportArrival, { refreshes: CRUISES });
  const report = useEffectEvent(() => arriving.send({ params: { cruiseId: cruise.id } }));
  const finished = useStore(ride.navigation.guidance, (now) => now?.status === 'finished');
  useEffect(() => {
    if (!finished || cruise.arrived) return undefined;
    report();
    const timer = setInterval(() => report(), RETRY_ARRIVAL_MS);
    return () => clearInterval(timer);
  }, [finished, cruise.arrived]);
  return null;
}
