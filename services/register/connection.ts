import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import type { FiscalDocument } from '@/domain/register/documents';
import { getServerTime } from '@/domain/register/timeLimits';
import type { AppDependencies } from '../dependencies';
import { loadSigner } from '../signature/signatureKey';
import type { Signer } from '../signature/signer';
import type { RegisterState } from './fiscalClient';

/** What a request about one profile's register needs. Holding one means that the server has just answered. */
export interface Connection {
  dependencies: AppDependencies;
  profileId: string;
  signer: Signer;
}

/** Checks that the server answers and corrects the register's clock by it. */
export async function openConnection(dependencies: AppDependencies, profileId: string): Promise<Connection> {
  const { fiscalClient, clock, database } = dependencies;
  const serverTime = await fiscalClient.fetchServerTime();
  updateCashRegister(database, profileId, { clockOffsetMs: serverTime.getTime() - clock.getNow().getTime() });
  return { dependencies, profileId, signer: await loadSigner(dependencies, profileId) };
}

export function fetchRegisterState({ dependencies, profileId, signer }: Connection): Promise<RegisterState> {
  const register = selectCashRegister(dependencies.database, profileId);
  const request = {
    offlineSession: register.offlineSession,
    time: getServerTime(register, dependencies.clock.getNow()),
  };
  return dependencies.fiscalClient.fetchRegisterState(signer, register.details.fiscalNumber, request);
}

/** The fiscal number of `document`, or undefined when its local number is free or holds another document. */
export async function findFiscalNumber(
  { dependencies, signer }: Connection,
  state: RegisterState,
  { register, localNumber, uid }: FiscalDocument,
): Promise<string | undefined> {
  if (localNumber >= state.nextLocalNumber) return undefined;
  const registeredIds = await dependencies.fiscalClient.fetchDocumentIds(signer, register.fiscalNumber, localNumber);
  return registeredIds.uid === uid ? registeredIds.fiscalNo : undefined;
}
