import { forbidden, notFound, notSignedIn } from '@car-meet-map/contract/errors';
import { AVATAR_PIXELS, deleteAvatar, getAvatar, putAvatar } from '@car-meet-map/contract/photos';
import type { Tx } from '../../db/transaction.ts';
import { cardColumn } from '../../db/user-card.ts';
import { canSeeDriver, isNotSuspended } from '../../policy/drivers.ts';
import { randomSecret } from '../../services/secrets.ts';
import type { Context } from '../context.ts';
import { announceDriverChange } from '../events.ts';
import { handle, type Caller, type EndpointHandler } from '../feature.ts';
import { folderOf, storePhoto } from './images.ts';

export const avatarFile = (userId: string, photoKey: string): string =>
  `${folderOf(userId)}/avatar-${photoKey}.jpg`;

export function avatarEndpoints(context: Context): EndpointHandler[] {
  const { db, files } = context;
  return [
    handle(putAvatar, async ({ caller, params, body, write }) => {
      requireOwnPath(caller, params.userId);
      // A new file under a new name: until the commit, the old photo is untouched.
      const photoKey = randomSecret(12);
      const file = avatarFile(caller.userId, photoKey);
      await storePhoto(files, file, body, { width: AVATAR_PIXELS, height: AVATAR_PIXELS });
      try {
        const photo_url = await write((tx) => switchAvatar(context, tx, caller.userId, photoKey));
        return { photo_url: photo_url as string };
      } catch (error) {
        await files.remove(file);
        throw error;
      }
    }),

    handle(deleteAvatar, async ({ caller, params, write }) => {
      requireOwnPath(caller, params.userId);
      await write((tx) => switchAvatar(context, tx, caller.userId, null));
    }),

    handle(getAvatar, async ({ caller, params, query }) => {
      if (!caller && !query.v) throw notSignedIn();
      const owner = await db
        .selectFrom('users')
        .select('photo_key')
        .where('id', '=', params.userId)
        .where((eb) =>
          caller
            ? canSeeDriver(caller.userId)
            : eb('photo_key', '=', query.v ?? '').and(isNotSuspended()),
        )
        .executeTakeFirst();
      const body =
        owner?.photo_key && (await files.read(avatarFile(params.userId, owner.photo_key)));
      if (!body) throw notFound('photo');
      const caching = query.v === owner.photo_key ? 'max-age=31536000, immutable' : 'no-cache';
      return { body, headers: { 'cache-control': `private, ${caching}` } };
    }),
  ];
}

function requireOwnPath(caller: Caller, userId: string): void {
  if (userId !== caller.userId) throw forbidden('You can only change your own photo.');
}

/** Returns the new `photo_url`. */
export async function switchAvatar(
  context: Context,
  tx: Tx,
  userId: string,
  photoKey: string | null,
): Promise<string | null> {
  const { photo_key: oldKey } = await tx.db
    .selectFrom('users')
    .select('photo_key')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const { card } = await tx.db
    .updateTable('users')
    .set({ photo_key: photoKey })
    .where('id', '=', userId)
    .returning(cardColumn)
    .executeTakeFirstOrThrow();

  announceDriverChange(context, tx, userId);
  if (oldKey) tx.afterCommit(() => context.files.remove(avatarFile(userId, oldKey)));
  return card.photo_url;
}
