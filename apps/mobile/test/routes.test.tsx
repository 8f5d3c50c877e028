import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { signUp } from './support/drivers';
import { launchApp } from './support/phone';

test("taps on Mapbox's map become a planned route, which is saved and shared", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const phone = await launchApp({ token: (await signUp()).token, url: '/route-builder/new' });
  await phone.showMap([11.9, 57.68, 12, 57.72]);
  await phone.tapMap({ lat: 57.6995, lng: 11.945 });
  await phone.tapMap({ lat: 57.689, lng: 11.908 });
  await waitFor(() => expect(phone.path()?.coordinates.length).toBeGreaterThan(20));
  expect(phone.markers()).toHaveLength(2);

  await phone.type('Title', 'Harbour run');
  await phone.press('Save route');
  await phone.press('Share this route');
  expect(screen.getByText('Harbour run')).toBeTruthy();
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^http:.*\/r\/[\da-f-]{36}$/),
  });
});
