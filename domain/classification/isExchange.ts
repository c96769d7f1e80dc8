import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import { listPrecedingContentWords, type Subject } from './findSubject';
import type { OwnerEvidence } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow } from './types';
import {
  CURRENCY_PURCHASE_PHRASES,
  CURRENCY_SALE_PHRASES,
  EXCHANGE_ACCOUNT_PHRASES,
  EXCHANGE_WORDS,
} from './vocabulary/exchange';
import { CONTRACT_PHRASES } from './vocabulary/grammar';
import { FOREIGN_RECEIPT_PHRASES, PURCHASE_OBJECT_PHRASES } from './vocabulary/income';

const ACCOUNT_PATTERN = createPhrasePattern(EXCHANGE_ACCOUNT_PHRASES);
const EITHER_DEAL_PATTERN = createPhrasePattern([...CURRENCY_SALE_PHRASES, ...CURRENCY_PURCHASE_PHRASES]);
const SALE_ACTION_PATTERN = createPhrasePattern(EXCHANGE_WORDS.saleActions);
const PURCHASE_ACTION_PATTERN = createPhrasePattern(EXCHANGE_WORDS.purchaseActions);
const CURRENCY_PATTERN = createPhrasePattern(EXCHANGE_WORDS.currencies);
const DETAIL_PATTERN = createPhrasePattern(EXCHANGE_WORDS.details);
const FOREIGN_RECEIPT_PATTERN = createPhrasePattern(FOREIGN_RECEIPT_PHRASES);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const CONTRACT_PATTERN = createPhrasePattern(CONTRACT_PHRASES);
const DEAL_PATTERN = createPhrasePattern(['прод|прода*|куп*|придбан*|конвер*|обмін*|реалізац*|заяв*|fx']);

/** Whether the counterparty is one of the internal accounts through which a bank exchanges currency. */
export function isExchangeAccount({ party, description }: RowText): boolean {
  return !party.isCompany && description !== party.foldedText && ACCOUNT_PATTERN.test(party.foldedText);
}

/** Only a bank exchanges currency, so the same words from any other counterparty describe something else. */
export function isExchange(
  row: ClassifiableRow,
  text: RowText,
  subject: Subject | undefined,
  ownerEvidence: OwnerEvidence | undefined,
): boolean {
  // A fee that follows other words is a detail of the deal.
  if (subject && subject.kind !== 'exchange' && (subject.kind !== 'fee' || subject.isLeading)) return false;
  const { party, purpose, isCaption } = text;
  const isForeign = row.currency !== HOME_CURRENCY;
  const isCredit = row.amountMinor > 0;
  const isForeignCredit = isForeign && isCredit;
  // Clients' payments from abroad also arrive from transit accounts, or under no name.
  const isInternal = getAccountKind(row.counterpartyIban) === 'bankInternal' || !party.foldedText;
  const isBankOrOwner = party.isBank || ownerEvidence !== undefined || (isInternal && !isForeignCredit);
  if (!isBankOrOwner && !isInternal && !isCaption) return false;
  if (subject?.kind === 'exchange') return isBankOrOwner || subject.isLeading;
  if (!subject && !isForeignCredit && isExchangeAccount(text)) return true;

  // A bank may name the deal from its own side, where the client's sale is a purchase.
  if (isBankOrOwner && !isForeignCredit && EITHER_DEAL_PATTERN.find(purpose)?.index === 0) return true;

  const action = (isForeign === isCredit ? PURCHASE_ACTION_PATTERN : SALE_ACTION_PATTERN).find(purpose);
  if (!action || PURCHASE_OBJECT_PATTERN.test(purpose)) return false;
  // A bank that buys a service can quote the contract's price in a currency.
  if (CONTRACT_PATTERN.test(purpose) && !DEAL_PATTERN.test(purpose)) return false;
  const isLeading = listPrecedingContentWords(text, action.index).every((word) => CURRENCY_PATTERN.test(word));
  const hasCurrency = (isForeign && !isCredit) || CURRENCY_PATTERN.test(purpose);
  if (!hasCurrency) return isLeading && isBankOrOwner && DETAIL_PATTERN.test(purpose);
  // A client's payment can arrive from a correspondent bank and mention a currency.
  return isForeignCredit ? isLeading && party.isBank && !FOREIGN_RECEIPT_PATTERN.test(purpose) : isBankOrOwner;
}
