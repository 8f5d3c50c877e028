import { array, boolean, object, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { meetSummary } from './meets.ts';
import { place, searchQuery } from './places.ts';
import { userCard } from './users.ts';

/** Never with a position: a name must not be enough to find where someone is. */
const foundUser = userCard.shape({ is_friend: boolean().defined() });
export type FoundUser = InferType<typeof foundUser>;

export const search = endpoint({
  method: 'GET',
  path: '/search',
  summary: 'Drivers, meets and places whose words begin with those typed',
  access: 'member',
  query: searchQuery,
  reply: object({
    users: array(foundUser).defined(),
    meets: array(meetSummary).defined(),
    places: array(place).defined(),
  }),
});
