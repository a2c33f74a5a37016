import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<ArrayBuffer>;
}

export interface FilePicker {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // Neither platform has a reliable type for GPX, so a filter would disable valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() };
  },
};
