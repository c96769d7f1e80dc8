import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '@/services/device';
import { random } from './random';

/** Where expo-document-picker copies the chosen file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const SHARE_DIRECTORY_NAME = 'shared';

/** Android's share sheet returns before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = Platform.OS === 'android' ? 60_000 : 0;

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Deletes the copies that an interrupted import or share left in the cache. */
export function deleteTemporaryFiles(): void {
  for (const name of [PICKER_DIRECTORY_NAME, SHARE_DIRECTORY_NAME]) deleteIfPresent(new Directory(Paths.cache, name));
}

export const files: Files = {
  async pickFile() {
    // No type filter: banks label statements inconsistently, and key containers have no registered type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return undefined;
    const [{ uri, name }] = assets;
    const copy = new File(uri);
    let bytesPromise: Promise<Uint8Array> | undefined;
    return {
      name,
      byteCount: copy.size,
      readBytes: () => (bytesPromise ??= copy.bytes().finally(() => deleteIfPresent(copy))),
    };
  },

  async shareFile({ name, mimeType, bytes }) {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, random.createId());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, name);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } finally {
      setTimeout(() => deleteIfPresent(directory), SHARED_FILE_LIFETIME_MS);
    }
  },
};
