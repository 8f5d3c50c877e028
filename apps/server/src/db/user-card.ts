import type { UserCard } from '@car-meet-map/contract/users';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';

/** The `UserCard` of the `users` row that `alias` names, as one JSON value. */
export function userCard(alias = 'users'): RawBuilder<UserCard> {
  const user = sql.table(alias);
  return sql<UserCard>`json_build_object(
    'id', ${user}.id,
    'username', ${user}.username,
    'photo_url', '/media/avatars/' || ${user}.id || '.jpg?v=' || ${user}.photo_key,
    'vehicle_type', (select type from vehicles where vehicles.id = ${user}.primary_vehicle_id),
    'simulated', ${user}.simulated
  )`;
}

/** Selects the card as `card`; `flattenCard` then merges it into the row. */
export const cardColumn: AliasedRawBuilder<UserCard, 'card'> = userCard().as('card');

export function flattenCard<Row extends { card: UserCard }>({
  card,
  ...rest
}: Row): UserCard & Omit<Row, 'card'> {
  return { ...card, ...rest };
}
