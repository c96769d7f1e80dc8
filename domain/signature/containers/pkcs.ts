import { parseSupportedCertificates } from '../certificate';
import {
  getChildren,
  getEncoding,
  isSequence,
  parseDer,
  readContentInfo,
  readOctets,
  type DerNode,
} from '../derReader';
import { OID } from '../oids';
import { readEncryptedPart } from './encryptedParts';
import { readPrivateKeyInfo } from './privateKeyInfo';
import type { ContainerContents, EncryptedPart, Progressive } from './types';

/** One Kalyna block. */
const MAX_PADDING_SIZE = 32;

/** A container is a list of entries. An encrypted entry gives more entries once it is decrypted. */
type Entry =
  | { type: 'key' | 'certificate'; node: DerNode }
  | { type: 'encrypted'; part: EncryptedPart; readEntries: (plaintext: DerNode) => Entry[] };

function readEncryptedKey(node: DerNode): Entry {
  const [algorithm, ciphertext] = getChildren(node);
  const part = readEncryptedPart(algorithm, ciphertext);
  return { type: 'encrypted', part, readEntries: (plaintext) => [{ type: 'key', node: plaintext }] };
}

/** Skips unknown bags, such as the secret bags that some issuers add. */
function readBags(safeContents: DerNode): Entry[] {
  return getChildren(safeContents)
    .map(readContentInfo)
    .flatMap(({ oid, content }): Entry[] => {
      if (oid === OID.shroudedKeyBag) return [readEncryptedKey(content)];
      if (oid === OID.keyBag) return [{ type: 'key', node: content }];
      if (oid === OID.certificateBag) return [{ type: 'certificate', node: readContentInfo(content).content }];
      return [];
    });
}

function readPkcs12(authenticatedSafe: DerNode): Entry[] {
  return getChildren(parseDer(readOctets(readContentInfo(authenticatedSafe).content)))
    .map(readContentInfo)
    .flatMap(({ oid, content }): Entry[] => {
      if (oid === OID.data) return readBags(parseDer(readOctets(content)));
      if (oid !== OID.encryptedData) return [];
      const [, encryptedContentInfo] = getChildren(content);
      const [, algorithm, ciphertext] = getChildren(encryptedContentInfo);
      return [{ type: 'encrypted', part: readEncryptedPart(algorithm, ciphertext), readEntries: readBags }];
    });
}

/** These formats have no usable checksum: a wrong password shows only as plaintext that is not one padded SEQUENCE. */
function parsePlaintext(plaintext: Uint8Array): DerNode {
  try {
    const node = parseDer(plaintext);
    return isSequence(node) && plaintext.length - getEncoding(node).length <= MAX_PADDING_SIZE ? node : undefined;
  } catch {
    return undefined;
  }
}

/** Reports the progress of `task` as that of step `stepIndex` among `stepCount` equal steps. */
function* scaleProgress<Result>(task: Progressive<Result>, stepIndex: number, stepCount: number): Progressive<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield (stepIndex + step.value) / stepCount;
  }
}

function* decryptEntries(entries: Entry[], password: Uint8Array): Progressive<Entry[] | undefined> {
  const encryptedEntries = entries.filter((entry) => entry.type === 'encrypted');
  if (encryptedEntries.length === 0) return entries;

  const openedEntries: Entry[] = entries.filter((entry) => entry.type !== 'encrypted');
  for (const [index, { part, readEntries }] of encryptedEntries.entries()) {
    const plaintext = parsePlaintext(
      yield* scaleProgress(part.decryptContent(password), index, encryptedEntries.length),
    );
    if (!plaintext) return undefined;
    openedEntries.push(...readEntries(plaintext));
  }
  return yield* decryptEntries(openedEntries, password);
}

/** Opens PKCS#12, encrypted PKCS#8 or the older Key-6.dat. Returns undefined for a wrong password. */
export function* openPkcsContainer(
  bytes: Uint8Array,
  password: Uint8Array,
): Progressive<ContainerContents | undefined> {
  const root = parseDer(bytes);
  const [firstField, secondField] = getChildren(root);
  // PKCS#12 starts with its version; the other two start with an algorithm.
  const entries = yield* decryptEntries(
    isSequence(firstField) ? [readEncryptedKey(root)] : readPkcs12(secondField),
    password,
  );
  if (!entries) return undefined;

  const getNodes = (type: 'key' | 'certificate') =>
    entries.flatMap((entry) => (entry.type === type ? [entry.node] : []));
  return {
    privateKeys: getNodes('key').flatMap(readPrivateKeyInfo),
    certificates: parseSupportedCertificates(getNodes('certificate').map(readOctets)),
  };
}
