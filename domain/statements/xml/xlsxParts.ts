import type { Task } from '../../task';
import { decodeChunks } from '../decodeChunks';
import type { ZipEntry } from '../zip/readZipDirectory';
import { readZipEntry } from '../zip/readZipEntry';
import { decodeAttributes, parseXml, type XmlHandler } from './parseXml';

/** UTF-8 has neither byte of a UTF-16 BOM. */
const UTF16_BOM_BYTES = [0xfe, 0xff];

export interface Relationship {
  id?: string;
  /** The last segment of the type's URI, which is the same in strict and transitional OOXML. */
  type: string;
  /** Absent when the target is missing or empty. */
  part?: ZipEntry;
}

/** Resolves `.` and `..`. Part names ignore letter case, and some writers use backslashes. */
function splitPath(path: string): string[] {
  const segments: string[] = [];
  for (const segment of path.toLowerCase().split(/[\\/]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments;
}

export function* parsePart(part: ZipEntry, handler: XmlHandler): Task {
  const [start] = readZipEntry(part);
  const encoding = UTF16_BOM_BYTES.includes(start?.chunk[0]) ? 'utf-16' : 'utf-8';
  yield* parseXml(decodeChunks(readZipEntry(part), part.unpackedByteCount, encoding), handler);
}

/** Returns the function that finds a part by its `target`, a path relative to the part named `sourceName`. */
export function createPartFinder(entries: ZipEntry[], sourceName: string): (target: string) => ZipEntry | undefined {
  const parts = new Map(
    entries.filter((entry) => entry.unpackedByteCount > 0).map((entry) => [splitPath(entry.name).join('/'), entry]),
  );
  return (target) => parts.get(splitPath(/^[\\/]/.test(target) ? target : `${sourceName}/../${target}`).join('/'));
}

/** Reads the relationships of the part named `sourceName`, or those of the whole package for `''`. */
export function* readRelationships(entries: ZipEntry[], sourceName: string): Task<Relationship[]> {
  const findPart = createPartFinder(entries, sourceName);
  const listPart = findPart(`_rels/${splitPath(sourceName).pop() ?? ''}.rels`);
  if (!listPart) return [];
  const relationships: Relationship[] = [];
  yield* parsePart(listPart, {
    onOpenTag(name, getRawAttributes) {
      if (name !== 'Relationship') return;
      const { Id: id, Type: typeUri = '', Target: target = '' } = decodeAttributes(getRawAttributes());
      relationships.push({ id, type: typeUri.slice(typeUri.lastIndexOf('/') + 1), part: findPart(target) });
    },
  });
  return relationships;
}
