import { cruiseChannel, getCruise, listCruises, type Cruise } from '@car-meet-map/contract/cruises';
import type { Drive } from '@car-meet-map/contract/routes';
import { usePathname } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useAccount } from '../../session/account';
import { useMe } from '../../session/queries';
import { useRefreshOn } from '../../session/refresh';
import { isGone } from '../../session/saved-reads';
import { say } from '../guidance/voice';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { useSpokenAlerts } from './alerts';
import { useArrival } from './arrival';
import { CRUISES, useCruise, useCruiseDrive, useMyCruises } from './reads';
import { Ride } from './ride';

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
  const onScreen = usePathname().startsWith('/cruise/');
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
    if (riding.getState().openedId) say('You are no longer in the cruise. Guidance has ended.');
    riding.setState({ openedId: undefined });
  }, [riding, gone, refetch]);

  if (!cruise.data || !drive || gone) return null;
  return (
    <Underway
      key={cruiseId}
      riding={riding}
      cruise={cruise.data}
      drive={drive}
      driving={!!openedId && (live || onScreen)}
    />
  );
}

interface UnderwayProps {
  riding: StoreApi<Riding>;
  cruise: Cruise;
  drive: Drive;
  /** Its screen is open, or I went on from there while live. Otherwise it is silent and plans nothing. */
  driving: boolean;
}

function Underway({ riding, cruise, drive, driving }: UnderwayProps): ReactNode {
  const [{ api, socket }, presence, { id: myId }] = [useAccount(), usePresence(), useMe()];
  const [ride] = useState(
    () => new Ride({ cruiseId: cruise.id, myId, drive, api, socket, presence }),
  );
  // Guidance to a meet or a first stop has the voice while it is open.
  const leading = !usePathname().startsWith('/guide/') && driving;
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
  useSpokenAlerts(ride, cruise, driving);
  useArrival(ride, cruise);
  return null;
}
