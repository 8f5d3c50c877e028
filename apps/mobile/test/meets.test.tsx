import { createMeet, listMyMeets } from '@car-meet-map/contract/meets';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Share } from 'react-native';
import { presetsAt, shownTimes } from '../src/features/meets/draft-times';
import { signUp } from './support/drivers';
import { launchApp } from './support/phone';

const LOS_ANGELES = { lat: 33.77, lng: -118.27 };

/** Answers the platform's own picker, which works in UTC. */
async function pickStart(chosen) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, chosen);
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, chosen));
  return fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));
}

test('a meet is made where I am, at the time on its clocks, and only then are pushes asked for', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const me = await signUp();
  const phone = await launchApp({ token: me.token, url: '/meet-editor/new' });
  await waitFor(() => expect(phone.receivers.size).toBe(1));
  await phone.gps(LOS_ANGELES);
  await phone.type('Title', 'Harbor run');
  await pickStart(new Date('2099-03-19T20:00Z'));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await phone.press('Create meet');

  await phone.press('Share this meet');
  const [meet] = (await me.api.call(listMyMeets)).items;
  expect(meet).toMatchObject({ ...LOS_ANGELES, starts_at: '2099-03-20T03:00:00.000Z' });
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/m/${meet.id}`) });
  await waitFor(() => expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalled());
  await phone.press('Directions');
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('33.77000,-118.27000'));
});

test('a tap on a push opens its meet, whether or not it launched the app', async () => {
  const host = await signUp();
  const create = (title, is_private) =>
    host.api.call(createMeet, { body: { title, is_private, lat: -30, lng: 20, starts_at: 'now' } });
  const [open, secret] = [await create('Open lot', false), await create('Back lot', true)];
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });

  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn({ type: 'moved', meet_id: open.id }),
  );
  await launchApp({ token: (await signUp()).token });
  await screen.findByText('Open lot');

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() =>
    listener(tapOn({ type: 'invitation', meet_id: secret.id, code: secret.join_code })),
  );
  await screen.findByText('Back lot');
});

test.each([
  ['2027-03-12T15:10-08:00', '2027-03-12T20:00', '2027-03-13T09:00'],
  ['2027-03-12T23:40-08:00', '2027-03-13T00:30', '2027-03-13T09:00'],
  ['2027-03-13T01:10-08:00', '2027-03-13T02:00', '2027-03-13T09:00'],
  ['2027-03-14T01:10-08:00', '2027-03-14T03:00', '2027-03-14T09:00'],
])('at %s, tonight is %s and tomorrow morning is %s', (now, tonight, morning) => {
  const starts = presetsAt(Date.parse(now), 'America/Los_Angeles').map(([, start]) => start);
  expect(starts).toEqual(['now', tonight, morning]);
});

test('an end that was not touched follows the start', () => {
  const meet = { starts_at: '2027-03-12T19:00:00Z', ends_at: '2027-03-12T20:30:00Z' };
  expect(shownTimes({ starts_at: '2027-03-13T23:00' }, 'Europe/Stockholm', 0, meet).ends_at).toBe(
    '2027-03-14T00:30',
  );
});
