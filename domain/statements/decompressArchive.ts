import { AppError } from '../errors';
import { assertUnpackedSize } from './fileLimits';

/**
 * Returns the same ZIP archive without compression. The decompressor of xlsx has no size limit, and never returns on
 * some damaged files.
 */
export function decompressArchive(bytes: Uint8Array): Uint8Array {
  const { unzipSync, zipSync } = require('fflate') as typeof import('fflate');
  let unpackedByteCount = 0;
  try {
    const entries = unzipSync(bytes, {
      filter({ originalSize }) {
        unpackedByteCount += originalSize;
        assertUnpackedSize(unpackedByteCount);
        return true;
      },
    });
    return zipSync(entries, { level: 0 });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('imports.errors.corruptFile', `decompressArchive: cannot unpack byteCount=${bytes.length}`, {
      cause,
    });
  }
}
