import { announce, seeAnnouncement } from '@car-meet-map/contract/meets';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { notifyGuests, retractNotices } from '../notices/notify.ts';
import { changeMeets } from './changes.ts';
import { lockMeet, lockOwnMeet, stillOn } from './lock.ts';
import { readMeet } from './read.ts';
import { announceMeetChange } from './rooms.ts';

export function announcementEndpoints(context: Context): EndpointHandler[] {
  const { clock } = context;
  return [
    handle(announce, ({ caller: { userId }, params: { meetId }, body: { body }, write }) =>
      write(async (tx) => {
        const meet = stillOn(await lockOwnMeet(context, tx, userId, meetId));
        // A retry must not buzz every guest again.
        if (body === (meet.announcement?.body ?? '')) return meet;
        await changeMeets(context, tx, [meetId], {
          announcement: body || null,
          announced_at: body ? clock.now() : null,
        });
        if (body)
          await notifyGuests(context, tx, [meetId], { type: 'announcement', actor_id: userId });
        else await retractNotices(tx, [meetId], 'announcement');
        return readMeet(tx.db, userId, meetId, clock.now());
      }),
    ),

    handle(seeAnnouncement, ({ caller: { userId }, params: { meetId }, body, write }) =>
      write(async (tx) => {
        const meet = await lockMeet(context, tx, userId, meetId);
        const { created_at = NaN, seen_by_me } = meet.announcement ?? {};
        const madeAt = new Date(created_at);
        if (seen_by_me || +madeAt !== Date.parse(body.created_at)) return meet;
        await tx.db
          .updateTable('rsvps')
          .set({ seen_announcement_at: madeAt })
          .where((eb) => eb.and({ meet_id: meetId, user_id: userId }))
          .execute();
        if (meet.host_id) announceMeetChange(context, tx, meetId, meet.host_id);
        return readMeet(tx.db, userId, meetId, clock.now());
      }),
    ),
  ];
}
