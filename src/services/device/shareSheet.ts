import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Uniform Type Identifier, for iOS. */
  uti: string;
  content: string;
}

export interface ShareSheet {
  shareLink(text: string, url: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const SHARED_FILE_DIRECTORY_NAME = 'SharedFiles';

export const nativeShareSheet: ShareSheet = {
  async shareLink(text, url) {
    // On Android, expo-sharing takes only files and Share discards its url field.
    await Share.share({ message: `${text}\n${url}` });
  },
  async shareFile({ fileName, mimeType, uti, content }) {
    const file = new File(Paths.cache, SHARED_FILE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
