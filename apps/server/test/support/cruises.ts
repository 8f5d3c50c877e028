import {
  cruiseChannel,
  getCruise,
  joinCruise,
  removeCruiseMember,
  startCruise,
  watchCruise,
} from '@car-meet-map/contract/cruises';
import { boxAround } from '@car-meet-map/contract/geometry';
import { createRoute } from '@car-meet-map/contract/routes';
import { connect } from './socket.ts';

export const HERE = { lat: 57.6995, lng: 11.945 };
const STOPS = [HERE, { lat: 57.689, lng: 11.908 }];

export const about = ({ id }, body) => ({ params: { cruiseId: id }, body });
export const read = (user, cruise) => user.call(getCruise, about(cruise));
export const join = (user, { join_code }, show_to_members) =>
  user.call(joinCruise, { body: { code: join_code, show_to_members } });
export const remove = (user, cruise, { id }) =>
  user.call(removeCruiseMember, { params: { cruiseId: cruise.id, userId: id } });
export const newRoute = (author, changes) =>
  author.call(createRoute, {
    body: { title: 'Harbour Run', visibility: 'public', stops: STOPS, ...changes },
  });
export const start = (leader, route) => leader.call(startCruise, { body: { route_id: route.id } });

export async function newCruise(server, changes) {
  const leader = await server.signUp('leader');
  const route = await newRoute(leader, changes);
  return { leader, route, cruise: await start(leader, route) };
}

/** A live socket with the cruise and the main map open. `seen` is the cruise's pins. */
export async function drive(user, cruise) {
  const client = await connect(user);
  const seen = new Set();
  client.socket.on(cruiseChannel, (message) => {
    if (message.event === 'UPDATE') seen.add(message.new.user_id);
    if (message.event === 'DELETE') seen.delete(message.old.user_id);
  });
  const events = client.record(cruiseChannel);
  client.send(watchCruise, { cruise_id: cruise.id });
  client.watch(boxAround(HERE, 5000));
  client.goLiveAt(HERE);
  return { ...client, seen, events, heard: (name) => events.some(({ event }) => event === name) };
}
