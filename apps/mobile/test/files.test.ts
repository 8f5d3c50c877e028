import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFile, saveFile } from '../src/platform/files';
import { forgetToken, keepToken } from '../src/session/sign-in';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = Uint8Array.of(1, 2, 3);

test("a picker's copy is deleted once read, and the driver's own file never is", async () => {
  for (const [folder, stays] of [
    [Paths.cache, false],
    [Paths.document, true],
  ]) {
    const file = new File(folder, 'drive.gpx');
    await file.write(bytes);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
    expect([...(await pickFile())]).toEqual([...bytes]);
    expect(file.exists).toBe(stays);
  }
});

test('an exported file is gone after signing out', async () => {
  await keepToken('token');
  await saveFile('my-data.zip', 'application/zip', bytes);
  const exported = new File(shareAsync.mock.lastCall[0]);
  expect(exported.exists).toBe(true);
  await forgetToken('token');
  expect(exported.exists).toBe(false);
});
