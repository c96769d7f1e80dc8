import { sumBy } from '../../collections';
import type { Task } from '../../task';
import { assertUnpackedOdsSize } from '../fileLimits';
import type { ZipEntry } from './readZipDirectory';
import { readZipEntry } from './readZipEntry';

/**
 * Returns the same ZIP archive without compression. The decompressor of xlsx has no size limit, and never returns on
 * some damaged files.
 */
export function* decompressArchive(entries: ZipEntry[]): Task<Uint8Array> {
  const { zipSync } = require('fflate') as typeof import('fflate');
  const totalByteCount = sumBy(entries, (entry) => entry.unpackedByteCount);
  assertUnpackedOdsSize(totalByteCount);
  const files: Record<string, Uint8Array> = {};
  let readByteCount = 0;
  for (const entry of entries) {
    const bytes = new Uint8Array(entry.unpackedByteCount);
    const startByteCount = readByteCount;
    for (const { chunk } of readZipEntry(entry)) {
      bytes.set(chunk, readByteCount - startByteCount);
      readByteCount += chunk.length;
      yield readByteCount / totalByteCount;
    }
    files[entry.name] = bytes;
  }
  return zipSync(files, { level: 0 });
}
