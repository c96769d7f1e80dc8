import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import { hasClientAccount, isOwnAccount } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import { getDetails, hasUnexplainedWord, removeGoal, type Credit, type CreditRule } from './readCredit';
import { GOAL_PHRASES } from './vocabulary/grammar';
import {
  EXPORT_PHRASES,
  PAYOUT_PHRASES,
  PURCHASE_OBJECT_PHRASES,
  RECEIPT_PHRASES,
  SALE_PHRASES,
} from './vocabulary/income';
import { OWN_ACCOUNT_PHRASES, OWN_FUNDS_PHRASES, TOP_UP_PHRASES, TRANSFER_PHRASES } from './vocabulary/ownTransfer';

const EXPORT_PATTERN = createPhrasePattern(EXPORT_PHRASES);
const GOAL_PATTERN = createPhrasePattern(GOAL_PHRASES);
const OWN_MONEY_PATTERN = createPhrasePattern([...OWN_ACCOUNT_PHRASES, ...OWN_FUNDS_PHRASES]);
const PAYOUT_PATTERN = createPhrasePattern(PAYOUT_PHRASES);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const REVENUE_PATTERN = createPhrasePattern([...SALE_PHRASES, ...RECEIPT_PHRASES]);
const TOP_UP_PATTERN = createPhrasePattern(TOP_UP_PHRASES);
const TRANSFER_PATTERN = createPhrasePattern([...TRANSFER_PHRASES, ...GOAL_PHRASES]);

/** The word after a preposition of origin, or a word in Latin letters. */
const SOURCE_PATTERN = /(?<!зв'язку) (?:з|із|від|от|через) \S+|[a-z\d]+/g;
/** The name that the owner gave to a card or a savings account. */
const ACCOUNT_NAME_PATTERN = /["«].*["»]/;
const BLANK_PURPOSE_PATTERN = /^[ .]*(без пдв)?[ .]*$/;

function isPlainTransfer(credit: Credit): boolean {
  const { purpose, party } = credit.text;
  if (purpose === party.foldedText || BLANK_PURPOSE_PATTERN.test(purpose)) return true;
  return TRANSFER_PATTERN.test(purpose) && !hasUnexplainedWord(credit);
}

function mayNameRevenue(credit: Credit): boolean {
  const { row, text, subject, ownerEvidence } = credit;
  // A balance with a payment platform is revenue that no statement has counted, whatever the owner calls it.
  const isPayout = PAYOUT_PATTERN.test(text.purpose) || PAYOUT_PATTERN.test(text.party.foldedText);
  if (isPayout && ownerEvidence !== 'ownIban') return true;
  const details = removeGoal(getDetails(credit));
  const saleIndex = subject?.kind === 'sale' ? subject.index : undefined;
  const namesOwnMoney = OWN_MONEY_PATTERN.test(text.purpose.slice(0, saleIndex));
  if (isOwnAccount(row, ownerEvidence))
    return !namesOwnMoney && row.currency !== HOME_CURRENCY && EXPORT_PATTERN.test(details);
  if (!namesOwnMoney && REVENUE_PATTERN.test(details)) return true;

  const isOwnComment = namesOwnMoney || TOP_UP_PATTERN.test(text.purpose);
  // A relative can share the initials, and an internal account carries anybody's money.
  if (ownerEvidence === 'ownInitials' || getAccountKind(row.counterpartyIban) === 'bankInternal') {
    return isOwnComment ? hasUnexplainedWord(credit, details) : !isPlainTransfer(credit);
  }
  if (!isOwnComment || PURCHASE_OBJECT_PATTERN.test(details)) return hasUnexplainedWord(credit, details);
  // The owner's comment can go on in any words, unless they name an unknown source of the money.
  return hasUnexplainedWord(credit, details.match(SOURCE_PATTERN)?.join() ?? '');
}

/** Banks post loans, interest, acquiring and SWIFT receipts from internal accounts in the recipient's own name. */
export const classifyOwnTransfer: CreditRule = (credit) => {
  const { row, text, subject, ownerEvidence } = credit;
  if (!ownerEvidence || ownerEvidence === 'possibleNamesake') return undefined;
  const namesLoan = subject
    ? subject.isLeading && subject.kind === 'loan'
    : getAccountKind(row.counterpartyIban) === 'businessLoan';
  const isGoal = GOAL_PATTERN.find(text.purpose)?.index === 0;
  if (namesLoan && !isGoal && !isOwnAccount(row, ownerEvidence)) return undefined;
  if (mayNameRevenue(credit)) return { klass: 'income', reason: 'revenueUnderOwnName', needsReview: true };
  const mayBeFromAbroad = row.currency !== HOME_CURRENCY && ownerEvidence !== 'ownIban' && !hasClientAccount(row);
  if (mayBeFromAbroad && !OWN_MONEY_PATTERN.test(text.purpose)) {
    return { klass: 'income', reason: 'foreignCreditUnderOwnName', needsReview: true };
  }
  const isUnexplained = !isOwnAccount(row, ownerEvidence) && hasUnexplainedWord(credit, removeGoal(getDetails(credit)));
  return { klass: 'ownTransfer', reason: ownerEvidence, needsReview: ownerEvidence === 'ownInitials' || isUnexplained };
};

export const classifyOwnAccountCaption: CreditRule = (credit) => {
  const { text, subject } = credit;
  if (subject?.kind !== 'ownAccount' || !subject.isLeading) return undefined;
  if (!text.isCaption && !text.party.isBank && !OWN_MONEY_PATTERN.test(text.party.foldedText)) return undefined;
  return hasUnexplainedWord(credit, getDetails(credit).replace(ACCOUNT_NAME_PATTERN, ''))
    ? undefined
    : { klass: 'ownTransfer', reason: 'ownAccountWording', needsReview: false };
};
