import { friendsChannel, listFriendRequests, listFriends } from '@car-meet-map/contract/friends';
import { getProfile } from '@car-meet-map/contract/users';
import { useEffect } from 'react';
import { useAccount } from '../../session/account';
import { keyOf } from '../../session/queries';

/** What a change of friendship makes out of date. */
export const FRIENDSHIPS = [listFriends, listFriendRequests, getProfile];

/** A burst of events, such as a crew going live together, costs one refresh. */
const GATHER_MS = 200;

export function useFriendEvents(): void {
  const { socket, queries } = useAccount();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = socket.on(friendsChannel, () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        for (const read of FRIENDSHIPS) void queries.invalidateQueries({ queryKey: keyOf(read) });
      }, GATHER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [socket, queries]);
}
