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
  if (file.byteCount > MAX_BYTE_COUNT) {
    throw new AppError(
      'cabinet.errors.fileTooLarge',
      `pickKeyFile: byteCount=${file.byteCount} exceeds ${MAX_BYTE_COUNT}`,
    );
  }
  return { name: file.name, bytes: await file.readBytes() };
}
