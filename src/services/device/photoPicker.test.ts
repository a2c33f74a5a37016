import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it('uploads a JPEG copy of a HEIC photo', async () => {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///copy.${format}` });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize: jest.fn(), renderAsync: async () => ({ saveAsync }) } as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic', width: 4000, height: 3000 }] });

  expect(await nativePhotoPicker.pickPhoto()).toEqual({
    uri: 'file:///copy.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('resolves with null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});
