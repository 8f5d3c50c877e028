import {
  acceptFriendRequest,
  declineFriendRequest,
  listFriendRequests,
  listFriends,
  listSuggestions,
  removeFriend,
  sendFriendRequest,
  withdrawFriendRequest,
} from '@car-meet-map/contract/friends';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import type { LiveDrivers } from '../presence/live-drivers.ts';
import { friendsOf } from './list.ts';
import { dissolve, lockPair } from './pair.ts';
import {
  acceptRequest,
  declineRequest,
  openRequests,
  sendRequest,
  withdrawRequest,
} from './requests.ts';
import { suggestionsFor } from './suggestions.ts';

export function friendsFeature(context: Context, live: LiveDrivers): Feature {
  return {
    endpoints: [
      handle(listFriends, ({ caller, query }) => friendsOf(context, live, caller.userId, query)),

      handle(listSuggestions, ({ caller, query }) =>
        suggestionsFor(context.db, caller.userId, query),
      ),

      handle(removeFriend, ({ caller, params, write }) =>
        write(async (tx) => {
          const pair = await lockPair(tx, caller.userId, params.userId);
          if (pair?.status === 'accepted') await dissolve(context, tx, pair);
        }),
      ),

      handle(listFriendRequests, ({ caller, query }) =>
        openRequests(context.db, caller.userId, query),
      ),

      handle(sendFriendRequest, ({ caller, body, write }) =>
        write((tx) => sendRequest(context, tx, caller.userId, body.username)),
      ),

      handle(acceptFriendRequest, ({ caller, params, write }) =>
        write((tx) => acceptRequest(context, tx, caller.userId, params.requestId)),
      ),

      handle(declineFriendRequest, ({ caller, params, write }) =>
        write((tx) => declineRequest(context, tx, caller.userId, params.requestId)),
      ),

      handle(withdrawFriendRequest, ({ caller, params, write }) =>
        write((tx) => withdrawRequest(context, tx, caller.userId, params.requestId)),
      ),
    ],
  };
}
