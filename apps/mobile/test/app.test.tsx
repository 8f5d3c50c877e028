import { sendFriendRequest } from '@car-meet-map/contract/friends';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Linking, Platform } from 'react-native';
import { codeFor, signUp, uniqueName } from './support/drivers';
import { launchApp } from './support/phone';

// The two platforms run at once against one server, so each has a city of its own.
const LAT = Platform.OS === 'ios' ? 40 : 50;
const BOX = [10, LAT, 10.04, LAT + 0.04];
const HERE = { lat: LAT + 0.02, lng: 10.02 };

test('signs up, keeps the token in the keychain, and signs out', async () => {
  const username = uniqueName();
  const email = `${username}@example.com`;
  const phone = await launchApp();
  await phone.type('Email', email);
  await phone.press('Email me a code');
  await screen.findByLabelText('Code');
  await phone.type('Code', codeFor(email));
  await phone.press('Sign in');
  await phone.type('Username', username);
  for (const step of ['Continue', 'Skip for now', 'Use my location']) await phone.press(step);

  await screen.findByText("You're offline");
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(SecureStore.getItem('token')).toHaveLength(43);

  for (const step of ['Profile and garage', 'Sign out', 'Sign out of this device'])
    await phone.press(step);
  await screen.findByLabelText('Email');
  expect(SecureStore.getItem('token')).toBeNull();
  await waitFor(() => expect(phone.receivers.size).toBe(0));
});

test('with location switched off it says "No GPS", and opens no system dialog', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  const phone = await launchApp({ token: (await signUp()).token });
  await phone.press('Go live');
  await screen.findByText('Live · No GPS');
  const [options] = Location.watchPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);

  await phone.gps(HERE);
  await screen.findByText("You're live");
});

test('shares only after a tap, through a system dialog, and never from the background', async () => {
  const me = await signUp({ visibility: 'everyone' });
  const pins = (await signUp()).watch(BOX);
  const phone = await launchApp({ token: me.token });
  await waitFor(() => expect(phone.receivers.size).toBe(1));
  await phone.gps(HERE);
  await phone.press('Go live');
  await waitFor(() => expect(pins.get(me.id)).toMatchObject(HERE));

  await phone.setAppState('inactive');
  expect(screen.getByText("You're live")).toBeTruthy();

  await act(() => [...phone.receivers][0].onError('No signal in the tunnel'));
  await screen.findByText('Live · No GPS');
  await phone.gps({ ...HERE, lng: 10.03 });
  await waitFor(() => expect(pins.get(me.id).lng).toBe(10.03));

  await phone.setAppState('background');
  await waitFor(() => expect([pins.has(me.id), phone.receivers.size]).toEqual([false, 0]));
  await phone.setAppState('active');
  await waitFor(() => expect(phone.receivers.size).toBe(1));
  await phone.gps(HERE);
  expect(screen.getByText('Sharing stopped')).toBeTruthy();
  await phone.press('Resume');
  await waitFor(() => expect(pins.get(me.id)).toMatchObject(HERE));
});

test("another driver reaches Mapbox's layer, and leads to the phone's maps app", async () => {
  const other = await signUp({ visibility: 'everyone' }, 'JDM');
  other.parkAt(HERE);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const phone = await launchApp({ token: (await signUp()).token });
  await phone.showMap(BOX);
  await waitFor(() => expect(phone.markers()).toHaveLength(1));

  const [marker] = phone.markers();
  expect(marker).toMatchObject({
    geometry: { coordinates: [HERE.lng, HERE.lat] },
    properties: { id: other.id },
  });
  expect(phone.imageNames()).toEqual([marker.properties.image]);
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  await phone.tapMarker(marker);
  await screen.findByText('1999 Nissan R34');
  await phone.press('Navigate');
  const place = `${LAT}.02000,10.02000`;
  expect(openUrl).toHaveBeenCalledWith(
    { ios: `maps://?daddr=${place}`, android: `geo:${place}?q=${place}` }[Platform.OS],
  );

  await phone.press('Close');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'EV' }));
  await waitFor(() => expect(phone.markers()).toEqual([]));
});

test("Android's back button closes a driver's sheet, but only while the map is in front", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const back = () => act(() => [...listeners].reverse().some((listener) => listener()));
  const other = await signUp({ visibility: 'everyone' }, 'EV');
  const phone = await launchApp({ token: (await signUp()).token });
  await phone.type('Drivers, meets, places', other.username);
  await phone.press(new RegExp(other.username));
  await screen.findByText('Not on this map');
  await phone.press(new RegExp(`^(?!Block).*${other.username}`));
  await screen.findByText('Garage');

  await back();
  await waitFor(() => expect(screen.queryByText('Garage')).toBeNull());
  expect(screen.getByText('Not on this map')).toBeTruthy();
  await back();
  expect(screen.queryByText('Not on this map') === null).toBe(Platform.OS === 'android');
});

test('with location denied, the banner opens Settings and nothing is watched', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const phone = await launchApp({ token: (await signUp()).token, permission: 'denied' });
  await phone.press('Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(phone.receivers.size).toBe(0);
});

test('a link opens a profile, whose request can be accepted', async () => {
  const [me, other] = [await signUp(), await signUp()];
  await other.api.call(sendFriendRequest, { body: { username: me.username } });
  const phone = await launchApp({ token: me.token, url: `/u/${other.id}` });
  await phone.press('Accept request');
  expect(await screen.findByRole('button', { name: 'Friends' })).toBeDisabled();
});
