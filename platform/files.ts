import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ByteSource } from '@/domain/byteSource';
import type { Files, PickedFile } from '@/services/device';
import { logError } from './logError';
import { random } from './random';

const SHARE_DIRECTORY_NAME = 'shared';
/** The others belong to expo-document-picker, expo-print and Android's HTTP client. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'Print', 'http-cache'];

/** Android's share sheet returns before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = Platform.OS === 'android' ? 60_000 : 0;

/** A failure is only logged: it must not stop a launch or an import, and the next launch tries again. */
function deleteIfPresent(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    logError(error);
  }
}

/** Deletes the unencrypted copies that an earlier run left in the cache. */
export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

/** A deleted file stays readable through its open handle. */
function openAndDelete(file: File, name: string): PickedFile {
  try {
    const handle = file.open(FileMode.ReadOnly);
    const content: ByteSource = {
      length: file.size,
      slice(startOffset, endOffset) {
        handle.offset = startOffset;
        return handle.readBytes(endOffset - startOffset);
      },
    };
    return { name, content, close: () => handle.close() };
  } finally {
    deleteIfPresent(file);
  }
}

export const files: Files = {
  async pickFile() {
    // No type filter: banks label statements inconsistently, and key containers have no registered type.
    // The iOS picker already returns a copy, and a second one would leave the first undeleted.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
    if (!assets) return undefined;
    const [{ uri, name }] = assets;
    return openAndDelete(new File(uri), name);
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
