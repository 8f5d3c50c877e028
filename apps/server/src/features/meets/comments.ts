import { forbidden, notFound } from '@car-meet-map/contract/errors';
import {
  commentsChannel,
  deleteComment,
  listComments,
  postComment,
  type Comment,
} from '@car-meet-map/contract/meets';
import type { SelectQueryBuilder } from 'kysely';
import { byTime, fetchPage } from '../../db/paging.ts';
import type { Db, Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { userCard } from '../../db/user-card.ts';
import { canSeeComment } from '../../policy/meets.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { notifyGently } from '../notices/notify.ts';
import { lockMeet, stillOn } from './lock.ts';
import { requireMeet } from './read.ts';
import { tellRoom } from './rooms.ts';

type CommentRow = Omit<Comment, 'created_at'> & { created_at: Date };

/** For a viewer who may see the meet. */
function commentsOn(
  db: Db,
  viewerId: string,
  meetId: string,
): SelectQueryBuilder<Schema, 'comments' | 'users', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.author_id')
    .select(['comments.id', 'meet_id', 'author_id', 'body', 'comments.created_at'])
    .select(userCard().as('author'))
    .where('meet_id', '=', meetId)
    .where(canSeeComment(viewerId));
}

/** Asks nobody's leave. Returns whether there was such a comment. */
export async function removeComment(context: Context, tx: Tx, id: string): Promise<boolean> {
  const removed = await tx.db
    .deleteFrom('comments')
    .where('id', '=', id)
    .returning(['meet_id', 'author_id'])
    .executeTakeFirst();
  if (!removed) return false;
  const { meet_id, author_id } = removed;
  const message = commentsChannel.message({ event: 'DELETE', old: { id, meet_id } });
  tellRoom(context, tx, { meetId: meet_id, authorId: author_id, message });
  return true;
}

export function commentEndpoints(context: Context): EndpointHandler[] {
  const { db, clock } = context;
  return [
    handle(listComments, async ({ caller: { userId }, params: { meetId }, query }) => {
      await requireMeet(db, userId, meetId);
      const order = byTime('comments', query.order === 'newest' ? 'desc' : 'asc');
      return fetchPage(commentsOn(db, userId, meetId), query, order);
    }),

    handle(postComment, ({ caller: { userId }, params: { meetId }, body: { body }, write }) =>
      write(async (tx) => {
        const { host_id, is_private } = stillOn(await lockMeet(context, tx, userId, meetId));
        const { id } = await tx.db
          .insertInto('comments')
          .values({ meet_id: meetId, author_id: userId, body, is_private, created_at: clock.now() })
          .returning('id')
          .executeTakeFirstOrThrow();
        const row = await commentsOn(tx.db, userId, meetId)
          .where('comments.id', '=', id)
          .executeTakeFirstOrThrow();
        const comment = { ...row, created_at: row.created_at.toISOString() };

        const message = commentsChannel.message({ event: 'INSERT', new: comment });
        tellRoom(context, tx, { meetId, authorId: userId, message });
        const subject = { actor_id: userId, meet_id: meetId, comment_id: id };
        if (host_id) await notifyGently(context, tx, host_id, { type: 'comment', ...subject });
        return comment;
      }),
    ),

    handle(deleteComment, ({ caller: { userId }, params: { meetId, commentId }, write }) =>
      write(async (tx) => {
        const { host_id } = await lockMeet(context, tx, userId, meetId);
        const comment = await commentsOn(tx.db, userId, meetId)
          .where('comments.id', '=', commentId)
          .executeTakeFirst();
        if (!comment) throw notFound('comment');
        if (userId !== comment.author_id && userId !== host_id) {
          throw forbidden('Only its author or the host can delete a comment.');
        }
        await removeComment(context, tx, commentId);
      }),
    ),
  ];
}
