import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import { hasClientAccount, isOwnAccount } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import { getDetails, hasUnexplainedWord, removeGoal, type Credit, type CreditRule } from './readCredit';
import type { RowText } from './readRowText';
import {
  EXPORT_PHRASES,
  GOAL_PHRASES,
  OWN_ACCOUNT_PHRASES,
  OWN_FUNDS_PHRASES,
  PAYOUT_PHRASES,
  PURCHASE_OBJECT_PHRASES,
  RECEIPT_PHRASES,
  SALE_PHRASES,
  TOP_UP_PHRASES,
  TRANSFER_PHRASES,
} from './vocabulary';

const EXPORT_PATTERN = createPhrasePattern(EXPORT_PHRASES);
const OWN_MONEY_PATTERN = createPhrasePattern([...OWN_ACCOUNT_PHRASES, ...OWN_FUNDS_PHRASES]);
const PAYOUT_PATTERN = createPhrasePattern(PAYOUT_PHRASES);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const REVENUE_PATTERN = createPhrasePattern([...SALE_PHRASES, ...RECEIPT_PHRASES]);
const TOP_UP_PATTERN = createPhrasePattern([...TOP_UP_PHRASES, ...GOAL_PHRASES]);
const TRANSFER_PATTERN = createPhrasePattern(TRANSFER_PHRASES);

const PAYER_OR_BRAND_PATTERN = / (від|от) |[a-z]{4}/;
const BLANK_PURPOSE_PATTERN = /^(від:?)?[ .]*(без пдв)?[ .]*$/;

function hasBlankPurpose({ purpose, party }: RowText): boolean {
  return purpose === party.foldedText || BLANK_PURPOSE_PATTERN.test(purpose);
}

function mayNameRevenue(credit: Credit): boolean {
  const { row, text, ownerEvidence } = credit;
  // A balance with a payment platform is revenue that no statement has counted, whatever the owner calls it.
  const isPayout = PAYOUT_PATTERN.test(text.purpose) || PAYOUT_PATTERN.test(text.party.foldedText);
  if (isPayout && ownerEvidence !== 'ownIban') return true;
  const details = removeGoal(getDetails(credit));
  // A namesake's bank words a card transfer as own funds too.
  if (OWN_MONEY_PATTERN.test(text.purpose))
    return ownerEvidence === 'ownInitials' && hasUnexplainedWord(credit, details);
  if (isOwnAccount(row, ownerEvidence)) return row.currency !== HOME_CURRENCY && EXPORT_PATTERN.test(details);
  if (REVENUE_PATTERN.test(details)) return true;

  const isTopUp = TOP_UP_PATTERN.test(text.purpose);
  if (ownerEvidence === 'ownInitials' || getAccountKind(row.counterpartyIban) === 'bankInternal') {
    // A relative can share the initials, and an internal account carries anybody's money.
    const namesTransfer = isTopUp || TRANSFER_PATTERN.test(text.purpose) || hasBlankPurpose(text);
    return !namesTransfer || hasUnexplainedWord(credit, details);
  }
  const allowsUnexplainedWords =
    isTopUp && !PAYER_OR_BRAND_PATTERN.test(text.purpose) && !PURCHASE_OBJECT_PATTERN.test(details);
  return !allowsUnexplainedWords && hasUnexplainedWord(credit, details);
}

/** Banks post loans, interest, acquiring and SWIFT receipts from internal accounts in the recipient's own name. */
export const classifyOwnTransfer: CreditRule = (credit) => {
  const { row, text, subject, ownerEvidence } = credit;
  if (!ownerEvidence || ownerEvidence === 'possibleNamesake') return undefined;
  const namesOtherClass = subject?.isLeading && (subject.kind === 'loan' || subject.kind === 'nonTaxable');
  if (namesOtherClass && !isOwnAccount(row, ownerEvidence)) return undefined;
  if (mayNameRevenue(credit)) return { klass: 'income', reason: 'revenueUnderOwnName', needsReview: true };
  const mayBeFromAbroad = row.currency !== HOME_CURRENCY && ownerEvidence !== 'ownIban' && !hasClientAccount(row);
  if (mayBeFromAbroad && !OWN_MONEY_PATTERN.test(text.purpose)) {
    return { klass: 'income', reason: 'foreignCreditUnderOwnName', needsReview: true };
  }
  return { klass: 'ownTransfer', reason: ownerEvidence, needsReview: ownerEvidence === 'ownInitials' };
};

export const classifyOwnAccountCaption: CreditRule = (credit) => {
  const { text, subject } = credit;
  if (subject?.kind !== 'ownAccount' || !subject.isLeading || !(text.isCaption || text.party.isBank)) return undefined;
  return hasUnexplainedWord(credit)
    ? undefined
    : { klass: 'ownTransfer', reason: 'ownAccountWording', needsReview: false };
};
