import { getAccountKind } from './accountKinds';
import { matchOwnerName, type NameMatch } from './matchOwnerName';
import type { PartyName } from './parsePartyName';
import type { ClassifiableRow, Owner } from './types';

export type OwnerEvidence = 'ownIban' | 'ownTaxId' | 'ownName' | 'ownInitials' | 'possibleNamesake';

const EVIDENCE_BY_NAME_MATCH: Record<NameMatch, OwnerEvidence | undefined> = {
  full: 'ownName',
  initials: 'ownInitials',
  similar: 'possibleNamesake',
  none: undefined,
};

/** Banks fill an unknown code with zeros or nines. */
const PLACEHOLDER_CODE_PATTERN = /^(0*|9+)$/;

const PERSONAL_TAX_ID_LENGTH = 10;

/** No account pays itself, so the row's own account in this field says nothing about the counterparty. */
function getCounterpartyIban({ counterpartyIban, accountIban }: ClassifiableRow) {
  return counterpartyIban === accountIban ? undefined : counterpartyIban;
}

/** The strongest evidence that the row's counterparty is the owner. */
export function identifyOwner(row: ClassifiableRow, party: PartyName, owner: Owner): OwnerEvidence | undefined {
  const iban = getCounterpartyIban(row);
  if (iban && owner.ibans.includes(iban)) return 'ownIban';
  const taxId = row.counterpartyTaxId ?? '';
  if (taxId === owner.taxId) return 'ownTaxId';
  const hasOtherCode = !PLACEHOLDER_CODE_PATTERN.test(taxId);
  if (hasOtherCode && taxId.length === PERSONAL_TAX_ID_LENGTH) return undefined;
  const evidence = EVIDENCE_BY_NAME_MATCH[matchOwnerName(party, owner.name)];
  // A card transfer can carry the sender's name with the code of the sender's bank.
  return evidence && hasOtherCode ? 'possibleNamesake' : evidence;
}

/** Whether the counterparty has an account of its own at a Ukrainian bank. */
export function hasClientAccount(row: ClassifiableRow): boolean {
  return getAccountKind(getCounterpartyIban(row)) === 'client';
}

/** Whether the other account is certainly the owner's, and not a bank's internal account in the owner's name. */
export function isOwnAccount(row: ClassifiableRow, evidence: OwnerEvidence | undefined): boolean {
  return evidence === 'ownIban' || (evidence === 'ownTaxId' && hasClientAccount(row));
}
