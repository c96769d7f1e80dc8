import { selectProfile } from '@/db/profiles';
import { AppError } from '@/domain/errors';
import { parseCertificateFile } from '@/domain/signature/certificate';
import { openContainer } from '@/domain/signature/containers/openContainer';
import { computePublicKey } from '@/domain/signature/curve';
import {
  findUncertifiedKeys,
  matchCertificates,
  selectCredentials,
  type KeyPair,
} from '@/domain/signature/selectCredentials';
import type { Certificate } from '@/domain/signature/types';
import type { AppDependencies } from '../dependencies';
import { assertProfileWritable } from '../profiles/writeProfileData';
import { saveSignatureKey } from './signatureKey';

/** An opened container. It lives only in memory, so that adding a certificate does not open the file again. */
interface OpenedKey {
  profileId: string;
  password: string;
  keyPairs: KeyPair[];
  certificates: Certificate[];
}

export interface PendingImport {
  status: 'needsCertificate';
  /** Without `agreement`, the key can still be saved for signing only. */
  missingCertificate: 'signing' | 'agreement';
  openedKey: OpenedKey;
}

export type ImportResult = { status: 'saved' } | { status: 'cancelled' } | PendingImport;

export interface ImportProgress {
  stage: 'decrypting' | 'checking' | 'fetchingCertificates';
  /** Of the whole import, 0 to 1. */
  fraction: number;
}

export interface ImportControl {
  /** Nothing is saved once it is aborted. */
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

const DECRYPTION_SHARE = 0.85;
const LOOKUP_START_FRACTION = 0.95;

function addCertificates(openedKey: OpenedKey, certificates: Certificate[]): OpenedKey {
  return { ...openedKey, certificates: [...openedKey.certificates, ...certificates] };
}

/** Saves the key if its certificates are complete. `isSigningOnly` gives up on a missing key agreement certificate. */
export async function completeImport(
  dependencies: AppDependencies,
  openedKey: OpenedKey,
  { isSigningOnly = false } = {},
): Promise<ImportResult> {
  const { profileId, password, keyPairs, certificates } = openedKey;
  const now = dependencies.clock.getNow();
  const { taxId } = selectProfile(dependencies.database, profileId);
  const credentials = selectCredentials(matchCertificates(keyPairs, certificates), taxId, now);
  if (!credentials) return { status: 'needsCertificate', missingCertificate: 'signing', openedKey };
  if (!credentials.agreement && !isSigningOnly && findUncertifiedKeys(keyPairs, certificates, now).length > 0) {
    return { status: 'needsCertificate', missingCertificate: 'agreement', openedKey };
  }
  await saveSignatureKey(dependencies, profileId, credentials, password);
  return { status: 'saved' };
}

/** Asks the issuers for the key's certificates, then completes the import. */
export async function importIssuerCertificates(
  dependencies: AppDependencies,
  openedKey: OpenedKey,
  { signal, onProgress }: ImportControl,
): Promise<ImportResult> {
  onProgress({ stage: 'fetchingCertificates', fraction: LOOKUP_START_FRACTION });
  const publicKeys = openedKey.keyPairs.map(({ publicKey }) => publicKey);
  const certificates = await Promise.race([
    dependencies.getCertificateAuthorityClient().fetchCertificates(publicKeys),
    new Promise<Certificate[]>((resolve) => signal.addEventListener('abort', () => resolve([]))),
  ]);
  if (signal.aborted) return { status: 'cancelled' };
  return completeImport(dependencies, addCertificates(openedKey, certificates));
}

export async function importCertificateFile(
  dependencies: AppDependencies,
  openedKey: OpenedKey,
  bytes: Uint8Array,
): Promise<ImportResult> {
  const certificates = parseCertificateFile(bytes);
  if (matchCertificates(openedKey.keyPairs, certificates).length === 0) {
    throw new AppError(
      certificates.length === 0 ? 'cabinet.errors.notCertificate' : 'cabinet.errors.certificateMismatch',
      `importCertificateFile: none of ${certificates.length} certificates matches the container's keys`,
    );
  }
  return completeImport(dependencies, addCertificates(openedKey, certificates));
}

function* openKeyFile(
  bytes: Uint8Array,
  password: string,
): Generator<ImportProgress, Pick<OpenedKey, 'keyPairs' | 'certificates'>> {
  yield { stage: 'decrypting', fraction: 0 };
  const decryption = openContainer(bytes, password);
  let step = decryption.next();
  for (; !step.done; step = decryption.next()) yield { stage: 'decrypting', fraction: step.value * DECRYPTION_SHARE };

  const keyPairs: KeyPair[] = [];
  for (const privateKey of step.value.privateKeys) {
    yield { stage: 'checking', fraction: DECRYPTION_SHARE };
    keyPairs.push({ privateKey, publicKey: computePublicKey(privateKey) });
  }
  // Lets a tap on Cancel during the last curve operation arrive before anything is saved.
  yield { stage: 'checking', fraction: LOOKUP_START_FRACTION };
  return { keyPairs, certificates: step.value.certificates };
}

function hasAllCertificates({ keyPairs, certificates }: OpenedKey, now: Date): boolean {
  const canAgreeKeys = matchCertificates(keyPairs, certificates).some(({ certificate }) => certificate.canAgreeKeys);
  return canAgreeKeys && findUncertifiedKeys(keyPairs, certificates, now).length === 0;
}

/** Opens the container in short steps, between which the UI runs, and saves the key or asks for a certificate. */
export async function importKeyFile(
  dependencies: AppDependencies,
  profileId: string,
  { bytes, password }: { bytes: Uint8Array; password: string },
  control: ImportControl,
): Promise<ImportResult> {
  assertProfileWritable(dependencies, profileId);
  const task = openKeyFile(bytes, password);
  let step = task.next();
  for (; !step.done; step = task.next()) {
    control.onProgress(step.value);
    await dependencies.clock.sleep(0);
    if (control.signal.aborted) return { status: 'cancelled' };
  }

  const openedKey = { ...step.value, profileId, password };
  return hasAllCertificates(openedKey, dependencies.clock.getNow())
    ? completeImport(dependencies, openedKey)
    : importIssuerCertificates(dependencies, openedKey, control);
}
