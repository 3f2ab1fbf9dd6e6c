import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_REMOVAL_DELAY_MS, createFileAdapter } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'share-1' }));
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const EXPORT_FILE = { name: 'hours.csv', mimeType: 'text/csv', bytes: new Uint8Array([0xef, 0xbb, 0xbf, 0x41]) };

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});

test('offers the exact bytes to the share sheet', async () => {
  let sharedBytes: Uint8Array | undefined;
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (sharedBytes = new File(uri).bytesSync()));

  await createFileAdapter().shareFile(EXPORT_FILE);

  expect(sharedBytes).toEqual(EXPORT_FILE.bytes);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/hours\.csv$/), { mimeType: 'text/csv' });
});

test('keeps a name with path separators inside the share directory', async () => {
  await createFileAdapter().shareFile({ ...EXPORT_FILE, name: '../North/South.csv' });

  expect(getSharedFile().uri).toMatch(/share-1\/\.\._North_South\.csv$/);
});

test('removes the file after sharing, on Android once the chosen app has had time to read it', async () => {
  await createFileAdapter().shareFile(EXPORT_FILE);
  expect(getSharedFile().exists).toBe(Platform.OS === 'android');

  jest.advanceTimersByTime(ANDROID_REMOVAL_DELAY_MS);

  expect(getSharedFile().exists).toBe(false);
});

test('removes the file when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('another share is in progress'));

  await expect(createFileAdapter().shareFile(EXPORT_FILE)).rejects.toThrow('in progress');
  jest.advanceTimersByTime(ANDROID_REMOVAL_DELAY_MS);

  expect(getSharedFile().exists).toBe(false);
});

test('removes at the next start a file that was still being shared', () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
  void createFileAdapter().shareFile(EXPORT_FILE);

  createFileAdapter();

  expect(getSharedFile().exists).toBe(false);
});

test('returns no file when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileAdapter().pickCsvFile()).toBeUndefined();
});

test('appends a picked file to a multipart body by its URI', async () => {
  const asset = { name: 'team.csv', uri: 'file:///cache/team.csv', size: 20, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const append = jest.fn();

  (await createFileAdapter().pickCsvFile())?.appendTo({ append } as unknown as FormData, 'file');

  expect(append).toHaveBeenCalledWith('file', { uri: asset.uri, name: 'team.csv', type: 'text/csv' });
});
