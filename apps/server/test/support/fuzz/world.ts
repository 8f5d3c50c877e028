import { sendFriendRequest } from '@car-meet-map/contract/friends';
import * as fc from 'fast-check';
import { foundClub } from '../club.ts';
import { send } from './operations.ts';
import { plausible } from './values.ts';

const PEOPLE = /^(user|friend|author|owner|host|actor|target)$/;

/** `meets`, `meet_id` and `meetId` all name a meet. */
const kindOf = (name) => name.replace(/_?ids?$|s$/i, '').replace(PEOPLE, 'user');
const collectionOf = ({ path }) => /\/(\w+s)$/.exec(path)?.[1];

/**
 * A caller who has one of everything that a POST to a collection makes, and the ids of it all.
 * A new kind of thing is picked up without being listed here.
 */
export async function furnishedCaller(server, operations) {
  const { owner, friend, vehicleId, route } = await foundClub(server);
  const stranger = await server.signUp();
  const admirer = await server.signUp();
  const request = await admirer.call(sendFriendRequest, { body: { username: owner.username } });
  const values = new Map([
    ['request', new Set([request.id])],
    ['user', new Set([friend.id, owner.id, stranger.id])],
    ['username', new Set([stranger.username, friend.username])],
    ['vehicle', new Set([vehicleId])],
    ['route', new Set([route.id])],
  ]);
  const known = (name) => (name.endsWith('s') ? [] : [...(values.get(kindOf(name)) ?? [])]);
  const learn = (kind, value) => values.set(kind, (values.get(kind) ?? new Set()).add(value));

  function harvest(reply, kind) {
    for (const [key, value] of Object.entries(reply ?? {})) {
      if (key === 'id') learn(kind, value);
      if (key === 'join_code' && value) learn('code', value);
      if (typeof value !== 'object') continue;
      harvest(value, Array.isArray(reply) || key === 'items' ? kind : kindOf(key));
    }
  }

  const collections = operations
    .filter((each) => collectionOf(each) && !each.upload)
    .sort((a, b) => a.path.split('{').length - b.path.split('{').length);
  for (const operation of collections.filter(({ method }) => method === 'POST')) {
    for (const input of await fc.sample(plausible(operation.schema, known), {
      seed: 1,
      numRuns: 12,
    })) {
      const { status, reply } = await send(owner, operation, input);
      if (status >= 300) continue;
      harvest(reply, kindOf(collectionOf(operation)));
      break;
    }
  }
  harvest((await send(owner, { method: 'GET', path: '/me/vehicles' })).reply, 'vehicle');
  return { owner, friend, known };
}
