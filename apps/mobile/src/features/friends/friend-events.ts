import { listFeed } from '@car-meet-map/contract/feed';
import {
  friendsChannel,
  listFriendRequests,
  listFriends,
  listSuggestions,
} from '@car-meet-map/contract/friends';
import { countUnreadNotices, listNotices } from '@car-meet-map/contract/notices';
import { listPings } from '@car-meet-map/contract/pings';
import { search } from '@car-meet-map/contract/search';
import { getProfile } from '@car-meet-map/contract/users';
import { useRefreshOn } from '../../session/refresh';

/** What a change of friendship makes out of date. */
export const FRIENDSHIPS = [listFriends, listFriendRequests, listSuggestions, getProfile, search];

const FROM_FRIENDS = [listFeed, listPings, listNotices, countUnreadNotices];

export function useFriendEvents(): void {
  useRefreshOn(friendsChannel, ({ event }) =>
    event === 'ONLINE' ? [listFriends] : [...FRIENDSHIPS, ...FROM_FRIENDS],
  );
}
