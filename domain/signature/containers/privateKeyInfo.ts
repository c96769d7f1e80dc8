import { reverseBytes } from '../../bytes';
import { createPrivateKey, readCurveDegree } from '../curve';
import {
  findValueByOid,
  getChildren,
  getFirstChild,
  getTaggedChildren,
  readAlgorithm,
  readBits,
  readOctets,
  type DerNode,
} from '../derReader';
import { OID } from '../oids';
import type { PrivateKey } from '../types';

export function reverseBits(byte: number): number {
  let reversed = 0;
  for (let bit = 0; bit < 8; bit++) reversed |= ((byte >> bit) & 1) << (7 - bit);
  return reversed;
}

/** Key-6.dat keeps the key agreement key in two attributes, with the scalar's least significant bit first. */
function readAgreementKeys(attributes: DerNode[]): PrivateKey[] {
  const curveValues = findValueByOid(attributes, OID.agreementKeyCurve);
  const scalarValues = findValueByOid(attributes, OID.agreementKeyBits);
  if (!curveValues || !scalarValues) return [];
  const scalar = reverseBytes(readBits(getFirstChild(scalarValues))).map(reverseBits);
  return scalar.some(Boolean) ? [createPrivateKey(readCurveDegree(getFirstChild(curveValues)), scalar)] : [];
}

/** Reads a PKCS#8 PrivateKeyInfo, which holds one or two DSTU 4145 keys. */
export function readPrivateKeyInfo(node: DerNode): PrivateKey[] {
  const [, algorithm, scalar, ...optionalFields] = getChildren(node);
  return [
    createPrivateKey(readCurveDegree(readAlgorithm(algorithm).parameters), reverseBytes(readOctets(scalar))),
    ...readAgreementKeys(getTaggedChildren(optionalFields, 0)),
  ];
}
