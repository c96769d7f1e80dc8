import { deleteCabinetSnapshot } from '@/db/cabinetSnapshots';
import { selectProfile } from '@/db/profiles';
import { deleteSignatureKey, selectSignatureKey, upsertSignatureKey } from '@/db/signatureKeys';
import { encodeBase64 } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/json';
import { evaluateKey, getKeyDetails } from '@/domain/signature/keyStatus';
import type { Credentials, KeyStatus } from '@/domain/signature/types';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { removeProfileSecret, saveProfileSecret } from '../profiles/secrets';
import { writeData } from '../profiles/writeProfileData';
import type { KeySecret, Signer } from './signer';

export function getKeyStatus({ database, clock }: CoreDependencies, profileId: string): KeyStatus {
  const row = selectSignatureKey(database, profileId);
  if (!row) return { state: 'absent' };
  const { ownerName, ownerTaxId, issuerName, subjectKeyId, validFrom, validTo } = row;
  const canFile = row.agreementCertificate !== null;
  return evaluateKey({ ownerName, ownerTaxId, issuerName, subjectKeyId, validFrom, validTo, canFile }, clock.getNow());
}

async function readStoredKey({ database, secureStore }: CoreDependencies, profileId: string) {
  const row = selectSignatureKey(database, profileId);
  if (!row) throw new AppError('cabinet.errors.keyMissing', `readStoredKey: profileId=${profileId} has no key`);
  const secret = parseJson((await secureStore.getItem(row.fileRef)) ?? '') as KeySecret | undefined;
  if (!secret) {
    throw new AppError(
      'cabinet.errors.keyUnreadable',
      `readStoredKey: no readable secure store item for profileId=${profileId}`,
    );
  }
  return { row, secret };
}

/** Needs no network and no prompt. Load one for each run of work, since the key can be removed or expire. */
export async function loadSigner(dependencies: AppDependencies, profileId: string): Promise<Signer> {
  const { row, secret } = await readStoredKey(dependencies, profileId);
  if (getKeyStatus(dependencies, profileId).state === 'expired') {
    throw new AppError('cabinet.errors.keyExpired', `loadSigner: validTo=${row.validTo.toISOString()} has passed`);
  }
  if (row.ownerTaxId !== selectProfile(dependencies.database, profileId).taxId) {
    throw new AppError('cabinet.errors.foreignKey', `loadSigner: the taxId of profileId=${profileId} has changed`, {
      params: { ownerName: row.ownerName },
    });
  }
  const { createSigner } = require('./signer') as typeof import('./signer');
  return createSigner(dependencies, row, secret);
}

/** Compares with the stored password, because opening the container again would take many seconds. */
export async function assertKeyPassword(
  dependencies: CoreDependencies,
  profileId: string,
  password: string,
): Promise<void> {
  const { secret } = await readStoredKey(dependencies, profileId);
  if (password !== secret.password) {
    throw new AppError('cabinet.errors.wrongPassword', `assertKeyPassword: mismatch for profileId=${profileId}`);
  }
}

/** Replaces any earlier key. The new secret gets its own name, so an interruption leaves one complete key. */
export async function saveSignatureKey(
  dependencies: CoreDependencies,
  profileId: string,
  credentials: Credentials,
  password: string,
): Promise<void> {
  const { signing, agreement } = credentials;
  const fileRef = `kep_${dependencies.random.createId()}`;
  const secret: KeySecret = { password, signingKey: signing.privateKey, agreementKey: agreement?.privateKey };
  await saveProfileSecret(dependencies, profileId, fileRef, JSON.stringify(secret));

  const previousRow = selectSignatureKey(dependencies.database, profileId);
  writeData(dependencies, (database) =>
    upsertSignatureKey(database, {
      ...getKeyDetails(credentials),
      profileId,
      fileRef,
      signingCertificate: encodeBase64(signing.certificate.der),
      agreementCertificate: agreement ? encodeBase64(agreement.certificate.der) : null,
    }),
  );
  if (previousRow) await removeProfileSecret(dependencies, previousRow.fileRef);
}

/** Allowed in a read-only profile too. The cabinet's balance goes with the key, since it could never be refreshed. */
export async function removeSignatureKey(dependencies: CoreDependencies, profileId: string): Promise<void> {
  const row = selectSignatureKey(dependencies.database, profileId);
  if (!row) return;
  await removeProfileSecret(dependencies, row.fileRef);
  writeData(dependencies, (database) => {
    deleteSignatureKey(database, profileId);
    deleteCabinetSnapshot(database, profileId);
  });
}
