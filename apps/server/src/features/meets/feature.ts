import { getMeet, MEET_SUBSCRIPTIONS } from '@car-meet-map/contract/meets';
import type { Context } from '../context.ts';
import { handle, onMessage, type Feature } from '../feature.ts';
import { admissionEndpoints } from './admission.ts';
import { announcementEndpoints } from './announcements.ts';
import { commentEndpoints } from './comments.ts';
import { meetEditingEndpoints } from './editing.ts';
import { guestEndpoints } from './guests.ts';
import { meetListEndpoints } from './lists.ts';
import { readMeet, statusAt, wasOnAtLastSweep } from './read.ts';
import { announceMeetChange, MeetRooms } from './rooms.ts';
import { meetSharingEndpoints } from './sharing.ts';

export function meetsFeature(context: Context): Feature {
  const { db, clock, transact } = context;
  const rooms = new MeetRooms(context);
  return {
    endpoints: [
      handle(getMeet, ({ caller, params }) =>
        readMeet(db, caller.userId, params.meetId, clock.now()),
      ),
      ...meetListEndpoints(context),
      ...meetEditingEndpoints(context),
      ...admissionEndpoints(context),
      ...guestEndpoints(context),
      ...announcementEndpoints(context),
      ...commentEndpoints(context),
      ...meetSharingEndpoints(context),
    ],

    messages: MEET_SUBSCRIPTIONS.flatMap(({ channel, subscribe, unsubscribe }) => [
      onMessage(subscribe, (connection, { meet_id }) =>
        rooms.subscribe({ connection, channel, meetId: meet_id }),
      ),
      onMessage(unsubscribe, (connection, { meet_id }) =>
        rooms.unsubscribe({ connection, channel, meetId: meet_id }),
      ),
    ]),

    sweep: () =>
      transact(async (tx) => {
        const status = statusAt(clock.now());
        const moved = await tx.db
          .updateTable('meets')
          .set({ status })
          .where(wasOnAtLastSweep)
          .where('status', '<>', status)
          .returning('id')
          .execute();
        for (const { id } of moved) announceMeetChange(context, tx, id);
      }),
  };
}
