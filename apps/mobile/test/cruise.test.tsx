import { Api } from '@car-meet-map/client/api';
import { Course } from '@car-meet-map/client/guidance/course';
import {
  cruiseChannel,
  joinCruise,
  startCruise,
  watchCruise,
} from '@car-meet-map/contract/cruises';
import { createRoute, planRoute } from '@car-meet-map/contract/routes';
import { addZone } from '@car-meet-map/contract/zones';
import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { signUp } from './support/drivers';
import { launchApp } from './support/phone';

const stops = [
  { lat: 57.6995, lng: 11.945 },
  { lat: 57.689, lng: 11.908 },
];

async function newCruise(leader) {
  const route = await leader.api.call(createRoute, {
    body: { title: 'Harbour run', visibility: 'public', stops },
  });
  const cruise = await leader.api.call(startCruise, { body: { route_id: route.id } });
  return { course: new Course(route), cruise };
}

async function openCruise({ token }, cruise) {
  const phone = await launchApp({ token, url: `/cruise/${cruise.id}` });
  await screen.findByText('Wait up');
  await waitFor(() => expect(phone.receivers.size).toBe(1));
  return phone;
}

test('a cruise keeps the screen on, speaks until muted, and stops sharing in the background', async () => {
  const [leader, me] = [await signUp({ visibility: 'everyone' }), await signUp()];
  const { course, cruise } = await newCruise(leader);
  await me.api.call(joinCruise, { body: { code: cruise.join_code, show_to_members: true } });
  const events = [];
  const socket = leader.parkAt(course.placeAt(course.lengthM - 200));
  socket.whenReady(() => socket.send(watchCruise, { cruise_id: cruise.id }));
  socket.on(cruiseChannel, ({ event }) => events.push(event));

  const phone = await openCruise(me, cruise);
  await phone.showMap([11.9, 57.68, 12, 57.72]);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  const [first, second] = course.turns;
  await phone.gps(course.placeAt(first.at_m - 20));
  await screen.findByText('2nd of 2');
  expect(Speech.speak).toHaveBeenCalledWith(first.instruction, expect.anything());
  await waitFor(() =>
    expect(phone.markers().map(({ properties }) => properties.id)).toEqual([
      'stop 0',
      leader.id,
      'me',
    ]),
  );

  await phone.press('Mute');
  Speech.speak.mockClear();
  await phone.gps(course.placeAt(second.at_m - 5));
  await screen.findByText(second.instruction.slice(0, -1));
  expect(Speech.speak).not.toHaveBeenCalled();
  await phone.press('Unmute');

  expect(events).not.toContain('UPDATE');
  await phone.press('Go live');
  await waitFor(() => expect(events).toContain('UPDATE'));
  await phone.setAppState('background');
  await waitFor(() => expect(events).toEqual(expect.arrayContaining(['PAUSED', 'DELETE'])));

  await phone.setAppState('active');
  await phone.press('Leave');
  await phone.press('Leave the cruise');
  await screen.findByText('You are not in this cruise');
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());
  expect(Speech.speak).toHaveBeenLastCalledWith(
    expect.stringContaining('Guidance has ended'),
    expect.anything(),
  );
});

test('no way to the route is planned from a privacy zone, not even from the first fix', async () => {
  const [me, home] = [await signUp(), { lat: 57.6935, lng: 11.9715 }];
  await me.api.call(addZone, { body: { ...home, radius_m: 200 } });
  const phone = await openCruise(me, (await newCruise(me)).cruise);
  const call = jest.spyOn(Api.prototype, 'call');
  const plans = () => call.mock.calls.filter(([endpoint]) => endpoint === planRoute);

  await phone.gps(home);
  await screen.findByText('The route is to the north-west');
  expect(plans()).toEqual([]);
  await phone.gps({ lat: 57.6995, lng: 11.953 });
  await waitFor(() => expect(plans()).not.toEqual([]));
});

test('going back while not live silences the cruise', async () => {
  const me = await signUp();
  const { course, cruise } = await newCruise(me);
  const phone = await openCruise(me, cruise);
  const [first, second] = course.turns;
  await phone.gps(course.placeAt(first.at_m - 20));
  expect(Speech.speak).toHaveBeenLastCalledWith(first.instruction, expect.anything());

  await phone.press('Back');
  await waitFor(() => expect(screen.queryByText('Wait up')).toBeNull());
  Speech.speak.mockClear();
  await phone.gps(course.placeAt(second.at_m - 5));
  expect(Speech.speak).not.toHaveBeenCalled();
});
