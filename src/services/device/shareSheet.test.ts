import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { nativeShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('puts a link in the message, which both platforms keep', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeShareSheet.shareLink('Night Owls', 'https://camber.example/g/1');

  expect(share).toHaveBeenCalledWith({ message: 'Night Owls\nhttps://camber.example/g/1' });
});

it('shares a local file with the given content', async () => {
  await nativeShareSheet.shareFile({
    fileName: 'drive.gpx',
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    content: '<gpx/>',
  });

  expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe('<gpx/>');
});
