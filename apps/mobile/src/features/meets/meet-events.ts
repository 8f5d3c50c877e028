import {
  commentsChannel,
  getMeet,
  listComments,
  listGuests,
  MEET_SUBSCRIPTIONS,
  rsvpsChannel,
} from '@car-meet-map/contract/meets';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../session/account';
import { keyOf } from '../../session/queries';
import { useRefreshOn } from '../../session/refresh';
import { MEETS } from './reads';

/** Keeps a meet, its guests and its comments current while this screen is in front. */
export function useMeetEvents(meet_id: string): void {
  const { socket, queries } = useAccount();
  useRefreshOn(rsvpsChannel, ({ event }) =>
    event === 'UPDATE' ? [getMeet, listGuests] : [...MEETS, listComments],
  );
  useRefreshOn(commentsChannel, () => [listComments]);

  useFocusEffect(
    useCallback(() => {
      const stop = socket.whenReady(() => {
        for (const { subscribe } of MEET_SUBSCRIPTIONS) socket.send(subscribe, { meet_id });
        // Whatever happened before this subscription is not sent.
        for (const read of [getMeet, listComments])
          void queries.invalidateQueries({ queryKey: keyOf(read) });
      });
      return () => {
        stop();
        for (const { unsubscribe } of MEET_SUBSCRIPTIONS) socket.send(unsubscribe, { meet_id });
      };
    }, [socket, queries, meet_id]),
  );
}
