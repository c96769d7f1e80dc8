import { memoize } from '../memoize';
import { isValidTaxId } from '../identifiers';
import { parsePartyName } from './parsePartyName';
import type { ClassifiableRow } from './types';

const isPersonalTaxId = memoize(isValidTaxId);

/**
 * Identifies a counterparty across rows; null when the row names none. A company goes by its name and not its code,
 * because a bank posts acquiring, currency sales and fees under one code.
 */
export function getCounterpartyKey({ counterparty, counterpartyTaxId, counterpartyIban }: ClassifiableRow) {
  if (counterpartyTaxId && isPersonalTaxId(counterpartyTaxId)) return counterpartyTaxId;
  return parsePartyName(counterparty).key || counterpartyIban || null;
}
