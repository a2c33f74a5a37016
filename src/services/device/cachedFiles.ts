import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { UserScopedService } from '../auth/userScopedService';
import { SHARED_FILE_DIRECTORY_NAME } from './shareSheet';

// Each Expo module keeps its copies of the user's files in a cache directory of its own name.
const directoryNames = [SHARED_FILE_DIRECTORY_NAME, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Deletes the cached GPX files and photos of a deleted account. */
export const cachedFileCleaner: UserScopedService = {
  activate: () => Promise.resolve(),
  async deactivate(_userId, reason) {
    if (reason !== 'accountDeleted') return;
    for (const directoryName of directoryNames) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
