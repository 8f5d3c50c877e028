import { createRoute } from '@car-meet-map/contract/routes';
import { listVehicles } from '@car-meet-map/contract/vehicles';
import { QueryClient } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { NativeModules } from 'react-native';
import { forgetCipherKey } from '../src/platform/cipher';
import { readDisk } from '../src/platform/disk';
import { restoreReads } from '../src/session/saved-reads';
import { signUp } from './support/drivers';
import { launchApp } from './support/phone';

const stops = [
  { lat: 57.6995, lng: 11.945, label: 'First' },
  { lat: 57.689, lng: 11.908, label: 'Second' },
];
const packs = NativeModules.RNMBXOfflineModuleLegacy;
const onDisk = async () => String(await readDisk());

async function driverWithRoute() {
  const driver = await signUp();
  const body = { title: 'Two Shores', visibility: 'friends', stops };
  const { id } = await driver.api.call(createRoute, { body });
  return { token: driver.token, url: `/r/${id}` };
}

function loseSignal() {
  const failing = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('No signal'));
  return () => failing.mockRestore();
}

test('a route that was never opened is there after a cold start without signal', async () => {
  const { token, url } = await driverWithRoute();
  await launchApp({ token });
  await waitFor(async () => expect(await onDisk()).toContain('Second'));
  await screen.unmount();

  const regainSignal = loseSignal();
  try {
    await launchApp({ token, url });
    await screen.findByText('2. Second');
  } finally {
    regainSignal();
  }
});

test("a phone's backup holds no readable copy, and another phone discards what it restores", async () => {
  await launchApp({ token: (await driverWithRoute()).token });
  await waitFor(async () => expect(await onDisk()).toContain('Second'));
  await screen.unmount();

  const files = new Directory(Paths.document, 'saved-reads').list();
  const backup = Buffer.concat(await Promise.all(files.map((file) => file.bytes())));
  expect(backup.length).toBeGreaterThan(1000);
  expect(backup.toString()).not.toMatch(/Second|57\.689|zones/);
  const reach = SecureStore.setItemAsync.mock.calls.map((call) => call[2]?.keychainAccessible);
  expect(new Set(reach)).toEqual(new Set([SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY]));

  await forgetCipherKey();
  const restored = new QueryClient();
  await restoreReads(restored);
  expect(restored.getQueryCache().getAll()).toEqual([]);
  expect(await readDisk()).toEqual([]);
});

test('signing out empties the disk and the saved maps', async () => {
  const reset = jest.spyOn(packs, 'resetDatabase');
  const phone = await launchApp({ token: (await driverWithRoute()).token, url: '/profile' });
  await waitFor(async () => expect(await onDisk()).toContain('Second'));
  for (const step of ['Sign out', 'Sign out of this device']) await phone.press(step);
  await waitFor(async () => expect(await onDisk()).toBe(''));
  expect(reset).toHaveBeenCalled();
});

test("a route's map is saved as a pack, and counts only when all of it is there", async () => {
  const created = jest.spyOn(packs, 'createPack').mockImplementation(async (options) => options);
  const status = { requiredResourceCount: 200, completedTileCount: 90, percentage: 100 };
  const polled = jest.spyOn(packs, 'getPackStatus');
  polled.mockResolvedValue({ ...status, completedResourceCount: 199 });
  const phone = await launchApp(await driverWithRoute());
  await phone.press('Save map for this route');
  await screen.findByText('100%');
  polled.mockResolvedValue({ ...status, completedResourceCount: 200 });
  await screen.findByText('Map saved');

  const [{ styleURL, bounds, maxZoom }] = created.mock.lastCall;
  const [[east, north], [west, south]] = JSON.parse(bounds).features.map(
    (corner) => corner.geometry.coordinates,
  );
  expect(
    stops.every(({ lat, lng }) => west < lng && lng < east && south < lat && lat < north),
  ).toBe(true);
  expect([styleURL, maxZoom]).toEqual([expect.stringMatching(/^http.*\/map\/styles\//), 14]);
  await phone.press('Remove');
  await screen.findByText('Save map for this route');
});

test('Retry sends what is in the form now', async () => {
  const { token, api } = await signUp();
  const phone = await launchApp({ token, url: '/vehicle/new' });
  for (const [label, text] of Object.entries({ Year: '1999', Make: 'Nissan', Model: 'R33' })) {
    await phone.type(label, text);
  }
  await fireEvent.press(screen.getByRole('radio', { name: 'JDM' }));
  const regainSignal = loseSignal();
  await phone.press(/^(Add|Save)/);
  await screen.findByText("Can't reach the server.").finally(regainSignal);
  await phone.type('Model', 'R34');
  await phone.press('Retry');
  await waitFor(async () =>
    expect((await api.call(listVehicles)).items).toMatchObject([{ model: 'R34' }]),
  );
});
