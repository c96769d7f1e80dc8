import { findCashRegister, replaceCashRegister, updateCashRegister } from '@/db/cashRegisters';
import { selectProfile } from '@/db/profiles';
import { findOpenShift } from '@/db/shifts';
import { AppError } from '@/domain/errors';
import type { RegisterDetails, RegisterSettings } from '@/domain/register/types';
import type { AppDependencies } from '../dependencies';
import { writeData, writeProfileData } from '../profiles/writeProfileData';
import { loadSigner } from '../signature/signatureKey';
import { hasUnsentDocuments } from './syncRegister';

const DEFAULT_ROUNDING_STEP_MINOR = 50;

/** The key may also be a cashier's for another seller, whose takings are not this profile's income. */
export async function fetchOwnRegisters(dependencies: AppDependencies, profileId: string): Promise<RegisterDetails[]> {
  const registers = await dependencies.fiscalClient.fetchRegisters(await loadSigner(dependencies, profileId));
  const { taxId } = selectProfile(dependencies.database, profileId);
  return registers.filter((register) => register.taxId === taxId);
}

function assertBetweenShifts(dependencies: AppDependencies, profileId: string): void {
  if (findOpenShift(dependencies.database, profileId) || hasUnsentDocuments(dependencies, profileId)) {
    throw new AppError('register.errors.shiftStillOpen', `assertBetweenShifts: profileId=${profileId} is in a shift`);
  }
}

/** The numbering is read from the server when the next shift opens. */
export function connectRegister(
  dependencies: AppDependencies,
  profileId: string,
  choice: { details: RegisterDetails; isTestMode: boolean },
): void {
  writeProfileData(dependencies, profileId, (database) => {
    assertBetweenShifts(dependencies, profileId);
    const current = findCashRegister(database, profileId);
    const roundingStepMinor = current?.roundingStepMinor ?? DEFAULT_ROUNDING_STEP_MINOR;
    if (current?.details.fiscalNumber === choice.details.fiscalNumber) updateCashRegister(database, profileId, choice);
    else replaceCashRegister(database, { profileId, roundingStepMinor, ...choice });
  });
}

export function updateRegisterSettings(
  dependencies: AppDependencies,
  profileId: string,
  changes: Partial<RegisterSettings>,
): void {
  writeProfileData(dependencies, profileId, (database) => {
    // A shift is all test or all fiscal.
    if (changes.isTestMode !== undefined) assertBetweenShifts(dependencies, profileId);
    updateCashRegister(database, profileId, changes);
  });
}

export function dismissRejectedReceipt(dependencies: AppDependencies, profileId: string): void {
  writeData(dependencies, (database) => updateCashRegister(database, profileId, { rejectedReceipt: null }));
}

export function dismissRenumberedShift(dependencies: AppDependencies, profileId: string): void {
  writeData(dependencies, (database) => updateCashRegister(database, profileId, { renumberedShiftId: null }));
}
