import { AppError } from '@/domain/errors';
import type { CoreDependencies } from '../dependencies';

/** A container with a whole certificate chain is under 20 KB. */
const MAX_BYTE_COUNT = 256 * 1024;

export interface KeyFile {
  name: string;
  bytes: Uint8Array;
}

/** Picks a key container or a certificate. Resolves to undefined when the user cancels. */
export async function pickKeyFile({ files }: CoreDependencies): Promise<KeyFile | undefined> {
  const file = await files.pickFile();
  if (!file) return undefined;
  const { name, content, close } = file;
  const bytes = content.slice(0, MAX_BYTE_COUNT);
  close();
  if (content.length > MAX_BYTE_COUNT) {
    throw new AppError(
      'cabinet.errors.fileTooLarge',
      `pickKeyFile: byteCount=${content.length} exceeds ${MAX_BYTE_COUNT}`,
    );
  }
  return { name, bytes };
}
