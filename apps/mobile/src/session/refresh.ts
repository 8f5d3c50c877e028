import type { Endpoint } from '@car-meet-map/contract/endpoint';
import type { Channel } from '@car-meet-map/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './account';
import { keyOf } from './queries';

/** A burst of events, such as a crew going live together, costs one refresh. */
const GATHER_MS = 100;

/** Reads again whatever each of a channel's events makes out of date. */
export function useRefreshOn<Event>(
  channel: Channel<Event>,
  outdatedBy: (event: Event) => Endpoint[],
): void {
  const { socket, queries } = useAccount();
  const readsFor = useEffectEvent(outdatedBy);
  useEffect(() => {
    const outdated = new Set<Endpoint>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = socket.on(channel, (event) => {
      for (const read of readsFor(event)) outdated.add(read);
      timer ??= setTimeout(() => {
        timer = undefined;
        for (const read of outdated) void queries.invalidateQueries({ queryKey: keyOf(read) });
        outdated.clear();
      }, GATHER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [socket, queries, channel]);
}
