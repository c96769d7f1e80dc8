import { concatBytes } from '../../bytes';
import {
  getChildren,
  getFirstChild,
  isSequence,
  readAlgorithm,
  readInteger,
  readOctets,
  type DerNode,
} from '../derReader';
import { createGostHmac, decryptGostCfb, decryptGostEcb } from '../gost';
import { decryptKalynaCbc } from '../kalyna';
import { createKupynaMac } from '../kupyna';
import { OID } from '../oids';
import { deriveLegacyKey, derivePbkdf2Key } from './keyDerivation';
import type { EncryptedPart } from './types';

/** Issuers use 10,000. Ten times that already takes minutes on a phone. */
const MAX_ITERATION_COUNT = 100_000;

function readMacFactory(algorithm: DerNode) {
  const { oid } = readAlgorithm(algorithm);
  if (oid === OID.gostHmac) return createGostHmac;
  if (oid === OID.kupynaKmac) return createKupynaMac;
  throw new RangeError(`readMacFactory: unsupported oid=${oid}`);
}

function readCipher(algorithm: DerNode): (ciphertext: Uint8Array, key: Uint8Array) => Uint8Array {
  const { oid, parameters } = readAlgorithm(algorithm);
  if (oid === OID.gostCfb) {
    const [iv, sBox] = getChildren(parameters);
    const cfbParameters = { iv: readOctets(iv), sBox: readOctets(sBox) };
    return (ciphertext, key) => decryptGostCfb(ciphertext, key, cfbParameters);
  }
  if (oid === OID.kalynaCbc) {
    const iv = readOctets(getFirstChild(parameters));
    return (ciphertext, key) => decryptKalynaCbc(ciphertext, key, iv);
  }
  throw new RangeError(`readCipher: unsupported oid=${oid}`);
}

function readPbes2Part(parameters: DerNode, ciphertext: Uint8Array): EncryptedPart {
  const [derivationAlgorithm, cipherAlgorithm] = getChildren(parameters);
  const derivation = readAlgorithm(derivationAlgorithm);
  if (derivation.oid !== OID.pbkdf2) throw new RangeError(`readPbes2Part: unsupported oid=${derivation.oid}`);

  const [salt, iterations, ...optionalFields] = getChildren(derivation.parameters);
  const iterationCount = readInteger(iterations);
  if (iterationCount < 1 || iterationCount > MAX_ITERATION_COUNT) {
    throw new RangeError(`readPbes2Part: iterationCount=${iterationCount} is outside 1..${MAX_ITERATION_COUNT}`);
  }
  const createMac = readMacFactory(optionalFields.find(isSequence));
  const decryptBytes = readCipher(cipherAlgorithm);

  return {
    *decryptContent(password) {
      return decryptBytes(ciphertext, yield* derivePbkdf2Key(createMac(password), readOctets(salt), iterationCount));
    },
  };
}

/** The older Key-6.dat stores the end of its last cipher block among the parameters. */
function readLegacyPart(parameters: DerNode, body: Uint8Array): EncryptedPart {
  const [, ...padding] = getChildren(parameters).map(readOctets);
  return {
    *decryptContent(password) {
      return decryptGostEcb(concatBytes(body, ...padding), yield* deriveLegacyKey(password));
    },
  };
}

export function readEncryptedPart(algorithm: DerNode, ciphertext: DerNode): EncryptedPart {
  const { oid, parameters } = readAlgorithm(algorithm);
  if (oid === OID.pbes2) return readPbes2Part(parameters, readOctets(ciphertext));
  if (oid === OID.legacyKeyStore) return readLegacyPart(parameters, readOctets(ciphertext));
  throw new RangeError(`readEncryptedPart: unsupported oid=${oid}`);
}
