import { selectCabinetSnapshot, upsertCabinetSnapshot } from '@/db/cabinetSnapshots';
import { selectProfile, selectProfiles, updateProfile } from '@/db/profiles';
import type { CabinetSnapshot, PayerCard } from '@/domain/cabinet/types';
import { getKyivDate, getYear } from '@/domain/dates';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { logUnexpectedError } from '../logUnexpectedError';
import { storeCabinetAccounts } from '../payments/storeCabinetAccounts';
import { writeData } from '../profiles/writeProfileData';
import { getKeyStatus, loadSigner } from '../signature/signatureKey';

export function getCabinetSnapshot({ database }: CoreDependencies, profileId: string): CabinetSnapshot | undefined {
  return selectCabinetSnapshot(database, profileId);
}

/** The registration data of the last check, which prefills a return. */
export function getPayerCard(dependencies: CoreDependencies, profileId: string): PayerCard | undefined {
  return getCabinetSnapshot(dependencies, profileId)?.payerCard;
}

/** Reads the balances and the payer card. A failure leaves the last snapshot as it is. */
export async function checkCabinet(dependencies: AppDependencies, profileId: string): Promise<void> {
  const { cabinetClient, clock } = dependencies;
  const today = getToday(dependencies);
  const signer = await loadSigner(dependencies, profileId);
  const [items, payerCard] = await Promise.all([
    cabinetClient.fetchTaxAccounts(signer, getYear(today)),
    cabinetClient.fetchPayerCard(signer),
  ]);
  // The key or the whole profile can be removed while the requests run.
  if (getKeyStatus(dependencies, profileId).state === 'absent') return;

  const recipientAccounts = items.flatMap(({ kind, recipient }) => (kind && recipient ? [{ kind, ...recipient }] : []));
  writeData(dependencies, (database) => {
    upsertCabinetSnapshot(database, { profileId, fetchedAt: clock.getNow(), items, payerCard });
    storeCabinetAccounts(database, profileId, recipientAccounts, today);
    const { taxOfficeCode } = payerCard;
    if (taxOfficeCode && !selectProfile(database, profileId).taxOfficeCode) {
      updateProfile(database, profileId, { taxOfficeCode });
    }
  });
}

function isCheckDue(dependencies: CoreDependencies, profileId: string): boolean {
  if (getKeyStatus(dependencies, profileId).state !== 'valid') return false;
  const snapshot = getCabinetSnapshot(dependencies, profileId);
  return !snapshot || getKyivDate(snapshot.fetchedAt) !== getToday(dependencies);
}

/** Checks each profile that has a valid key and no snapshot of today. One profile's failure does not stop the next. */
export async function checkCabinetsIfDue(dependencies: AppDependencies, runCheck = checkCabinet): Promise<void> {
  for (const { id: profileId } of selectProfiles(dependencies.database)) {
    try {
      if (isCheckDue(dependencies, profileId)) await runCheck(dependencies, profileId);
    } catch (error) {
      logUnexpectedError(dependencies, error);
    }
  }
}
