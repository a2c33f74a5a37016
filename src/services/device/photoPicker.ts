import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

interface LocalFileReference {
  uri: string;
  name: string;
  type: string;
}

/** A part that the platform's FormData accepts. */
export type PickedPhoto = LocalFileReference | Blob;

export interface PhotoPicker {
  /** Resolves with null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

export async function pickPhotoFile(): Promise<LocalFileReference | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets) return null;
  const { uri, width, height } = assets[0];
  // The picker can return HEIC, which the server cannot decode, and metadata with a location.
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX)
    context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export const nativePhotoPicker: PhotoPicker = { pickPhoto: pickPhotoFile };
