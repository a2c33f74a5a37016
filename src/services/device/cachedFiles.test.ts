import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { cachedFileCleaner } from './cachedFiles';
import { nativeShareSheet } from './shareSheet';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['deletes', 'accountDeleted', false],
  ['keeps', 'userRequest', true],
] as const)('%s an exported file after a sign-out with reason %s', async (_verb, reason, expected) => {
  await nativeShareSheet.shareFile({ fileName: 'Drive.gpx', mimeType: '', uti: '', content: '<gpx/>' });
  const [fileUri] = jest.mocked(shareAsync).mock.calls[0];

  await cachedFileCleaner.deactivate('user', reason);

  expect(new File(fileUri).exists).toBe(expected);
});

it('deletes downloaded photos with the account', async () => {
  await cachedFileCleaner.deactivate('user', 'accountDeleted');

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
