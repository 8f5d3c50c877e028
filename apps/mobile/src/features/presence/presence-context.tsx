import { listCruises } from '@car-meet-map/contract/cruises';
import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { accountChannel, getMe } from '@car-meet-map/contract/users';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../session/account';
import { useMe } from '../../session/queries';
import { useRefreshOn } from '../../session/refresh';
import { useUnits } from '../../session/units';
import { formatDistance } from '../../ui/format';
import { Presence, type PresenceState } from './presence';

const PresenceContext = createContext<Presence | null>(null);

/** Sits above the screens, so that sharing goes on whichever is open. */
export function PresenceProvider({ children }: { children: ReactNode }): ReactNode {
  const { socket } = useAccount();
  const [presence] = useState(() => new Presence(socket));
  const { visibility, zones } = useMe();
  useRefreshOn(accountChannel, () => [getMe, listCruises]);
  useEffect(() => presence.run(), [presence]);
  useEffect(() => presence.setPrivacy({ visibility, zones }), [presence, visibility, zones]);
  return <PresenceContext value={presence}>{children}</PresenceContext>;
}

export function usePresence(): Presence {
  return use(PresenceContext) as Presence;
}

export function usePresenceState<Part>(select: (state: PresenceState) => Part): Part {
  return useStore(usePresence().state, select);
}

/** Such as "1.2 km", which no line breaks. Renders again only when that text changes. */
export function useDistanceTo(place: LatLng | null | undefined): string | undefined {
  const units = useUnits();
  return usePresenceState(({ fix }) =>
    fix && place
      ? formatDistance(metresBetween(fix, place), units).replace(' ', '\u00A0')
      : undefined,
  );
}
