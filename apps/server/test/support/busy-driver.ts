import { randomUUID } from 'node:crypto';
import { requestCode } from '@car-meet-map/contract/auth';
import { joinCruise, startCruise } from '@car-meet-map/contract/cruises';
import { removeFriend, sendFriendRequest } from '@car-meet-map/contract/friends';
import { announce, joinMeet, removeGuest } from '@car-meet-map/contract/meets';
import { putAvatar } from '@car-meet-map/contract/photos';
import { answerPing, mutePings, sendPing } from '@car-meet-map/contract/pings';
import { sendReport } from '@car-meet-map/contract/reports';
import { createRoute, rateRoute } from '@car-meet-map/contract/routes';
import { addVehicle, addVehiclePhoto } from '@car-meet-map/contract/vehicles';
import { addZone } from '@car-meet-map/contract/zones';
import { block } from './block.ts';
import { about, answer, comment, hostMeet, LOT } from './meets.ts';
import { photo } from './photos.ts';
import { befriend } from './server.ts';
import { settle } from './settle.ts';
import { connect } from './socket.ts';

/** In everything that the driver types. */
export const TYPED = 'quokka';
export const PARKED = { lat: 57.7123456, lng: 11.9654321 };
export const MEET_PLACE = { lat: 57.7011223, lng: 11.9411223 };

const STOPS = [LOT, { lat: 57.6996, lng: 11.9865 }];

/** A live driver who has used every feature, and has had every feature used on them. */
export async function busyDriver(server) {
  const driver = await server.signUp(TYPED, { contact_line: TYPED, push_token: TYPED });
  const names = ['friend', 'former', 'asked', 'blocked', 'blocker'];
  const [friend, former, asked, blocked, blocker] = await Promise.all(
    names.map((name) => server.signUp(name)),
  );
  const keyed = (input) => ({ ...input, idempotencyKey: randomUUID() });
  const on = ({ id }) => ({ params: { userId: id } });

  const body = await photo();
  const { photo_url } = await driver.call(putAvatar, { ...on(driver), body });
  const car = { year: 1999, make: TYPED, model: TYPED, type: 'JDM', mods: [TYPED] };
  const vehicle = await driver.call(addVehicle, keyed({ body: car }));
  await driver.call(addVehiclePhoto, { params: { vehicleId: vehicle.id }, body });
  const zone = await driver.call(addZone, keyed({ body: { lat: 57, lng: 12, radius_m: 300 } }));

  for (const other of [friend, former]) await befriend(other, driver);
  await driver.call(removeFriend, on(former));
  const request = await driver.call(sendFriendRequest, { body: { username: asked.username } });
  await block(driver, blocked);
  await block(blocker, driver);

  const route = (author, title, stops) =>
    author.call(createRoute, { body: { title, visibility: 'public', stops } });
  const [ownRoute, friendsRoute] = [
    await route(driver, TYPED, [MEET_PLACE, LOT]),
    await route(friend, 'Loop', STOPS),
  ];
  await driver.call(rateRoute, { params: { routeId: friendsRoute.id }, body: { stars: 5 } });
  await friend.call(rateRoute, { params: { routeId: ownRoute.id }, body: { stars: 4 } });

  const cruise = await driver.call(startCruise, keyed({ body: { route_id: ownRoute.id } }));
  await friend.call(joinCruise, { body: { code: cruise.join_code } });
  await friend.call(startCruise, { body: { route_id: ownRoute.id } });

  const details = { title: TYPED, description: TYPED, place_label: TYPED, ...MEET_PLACE };
  const ownMeet = await hostMeet(server, driver, { ...details, is_private: true });
  const emptyMeet = await hostMeet(server, driver, details);
  await friend.call(joinMeet, keyed({ body: { code: ownMeet.join_code } }));
  await answer(friend, ownMeet);
  await driver.call(announce, about(ownMeet, { body: TYPED }));

  const friendsMeet = await hostMeet(server, friend, { is_private: true });
  await driver.call(joinMeet, { body: { code: friendsMeet.join_code } });
  await answer(driver, friendsMeet);
  await comment(driver, friendsMeet, TYPED);
  const closedMeet = await hostMeet(server, former);
  await former.call(removeGuest, { params: { meetId: closedMeet.id, userId: driver.id } });

  for (const [one, other, message] of [
    [driver, friend, TYPED],
    [friend, driver, 'Out?'],
  ]) {
    const ping = await one.call(sendPing, { body: { message } });
    await other.call(answerPing, { params: { pingId: ping.id }, body: { answer: 'in' } });
    await other.call(mutePings, on(one));
    const report = { kind: 'driver', target_id: other.id, reason: 'other', details: message };
    await one.call(sendReport, { body: report });
  }

  const phone = await connect(driver);
  phone.goLiveAt(PARKED);
  await settle(phone);
  await server.anonymous.call(requestCode, { body: { email: driver.email } });

  const people = { driver, friend, asked, blocked, blocker };
  return {
    ...people,
    phone,
    photo_url,
    vehicle,
    zone,
    request,
    ownRoute,
    ownMeet,
    emptyMeet,
    friendsMeet,
  };
}
