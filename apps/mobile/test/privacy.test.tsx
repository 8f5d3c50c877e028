import { listBlocks } from '@car-meet-map/contract/blocks';
import { getMe } from '@car-meet-map/contract/users';
import { addZone } from '@car-meet-map/contract/zones';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { signUp } from './support/drivers';
import { launchApp } from './support/phone';

// The two platforms run at once against one server, so each has a city of its own.
const LAT = Platform.OS === 'ios' ? 42 : 52;
const BOX = [10, LAT, 10.1, LAT + 0.1];
const HOME = { lat: LAT + 0.02, lng: 10.02 };
const AWAY = { lat: LAT + 0.08, lng: 10.08 };

const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

async function goLiveAt(me, place) {
  const pins = (await signUp()).watch(BOX);
  const phone = await launchApp({ token: me.token });
  await waitFor(() => expect(phone.receivers.size).toBe(1));
  await phone.gps(place);
  await phone.press('Go live');
  return { phone, pin: () => pins.get(me.id) };
}

test('a position inside a zone never leaves the phone', async () => {
  const me = await signUp({ visibility: 'everyone' });
  await me.api.call(addZone, { body: { ...HOME, radius_m: 300 } });
  const send = jest.spyOn(WebSocket.prototype, 'send');
  const { phone, pin } = await goLiveAt(me, HOME);
  await screen.findByText('In a privacy zone');

  await phone.gps(AWAY);
  await waitFor(() => expect(pin()).toMatchObject(AWAY));
  await phone.gps(HOME);
  await waitFor(() => expect(pin()).toBeUndefined());
  const sent = send.mock.calls.map(([frame]) => JSON.parse(frame));
  const latitudes = sent.filter(({ type }) => type === 'position').map(({ lat }) => lat);
  expect(new Set(latitudes)).toEqual(new Set([AWAY.lat]));
});

test('the offer of a zone can be declined, and an hour of sharing ends by itself', async () => {
  const me = await signUp({ visibility: 'everyone' });
  const { phone, pin } = await goLiveAt(me, AWAY);
  await phone.press('No thanks');
  await waitFor(() => expect(screen.queryByText('Keep your home off the map')).toBeNull());
  expect((await me.api.call(getMe)).zone_offered).toBe(true);

  await phone.press(/Change who can see me/);
  await choose('1 hour');
  await phone.press('Done');
  await screen.findByText(/Live until \d/);
  await waitFor(() => expect(pin()).toBeDefined());

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60_000);
  await phone.gps(HOME);
  later.mockRestore();
  await screen.findByText("You're offline");
  await waitFor(() => expect(pin()).toBeUndefined());
  expect(SecureStore.getItem('live-duration')).toBe('hour');
});

test('a driver is reported and blocked from their profile', async () => {
  const [me, other] = [await signUp(), await signUp()];
  const phone = await launchApp({ token: me.token, url: `/u/${other.id}` });
  for (const step of [`Block or report ${other.username}`, 'Report this driver']) {
    await phone.press(step);
  }
  await choose('Spam or a scam');
  await phone.press('Send report');
  await screen.findByText('Report sent');
  for (const step of ['Done', `Block or report ${other.username}`, 'Block this driver', 'Block']) {
    await phone.press(step);
  }
  await screen.findByText("You're offline");
  expect((await me.api.call(listBlocks)).items).toMatchObject([{ id: other.id }]);
});

test('deleting the account signs out and empties the keychain of its token', async () => {
  const me = await signUp();
  const phone = await launchApp({ token: me.token, url: '/profile' });
  for (const step of ['Delete my account', 'Delete for good']) await phone.press(step);
  await screen.findByLabelText('Email');
  expect(SecureStore.getItem('token')).toBeNull();
  await expect(me.api.call(getMe)).rejects.toMatchObject({ status: 401 });
});
