// A credit is non-taxable where its payer agrees with its purpose, and the purpose names no sale.
import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import { isOwnAccount } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import {
  hasUnexplainedWord,
  isLeadingPhrase,
  listUnexplainedObjects,
  listUnexplainedWords,
  namesOtherClass,
  namesThirdPerson,
  removeGoal,
  type Credit,
  type CreditRule,
} from './readCredit';
import { SENDER_CAPTION_PATTERN } from './readRowText';
import { TRADE_PHRASES } from './vocabulary/income';
import * as vocabulary from './vocabulary/nonTaxable';

const AID_PROGRAMME_PATTERN = createPhrasePattern(vocabulary.AID_PROGRAMME_PHRASES);
const BANK_PRODUCT_PATTERN = createPhrasePattern(vocabulary.BANK_PRODUCT_PHRASES);
const INDEMNITY_PATTERN = createPhrasePattern(vocabulary.INDEMNITY_PHRASES);
const INSURANCE_PAYOUT_PATTERN = createPhrasePattern(['страх(ов*)? (відшк|випл|возм)*']);
const INSURER_PATTERN = createPhrasePattern(vocabulary.INSURER_PHRASES);
const PAYOUT_CAUSE_PATTERN = createPhrasePattern(vocabulary.PAYOUT_CAUSE_PHRASES);
const PRINCIPAL_PATTERN = createPhrasePattern(vocabulary.PRINCIPAL_PHRASES);
const SALE_PATTERN = createPhrasePattern([...TRADE_PHRASES, ...vocabulary.PAID_SERVICE_PHRASES]);
const STATE_BODY_PATTERN = createPhrasePattern(vocabulary.STATE_BODY_PHRASES);
const WITHHELD_TAX_PATTERN = createPhrasePattern(vocabulary.WITHHELD_TAX_PHRASES);
/** Cashback is earned on the owner's own purchases of any goods. */
const CASHBACK_SOURCE_PATTERN = /(?<=кешбек\S*) (?:за|від) .*/;
/** An insurer's act records a loss, not a sale. */
const ACT_PATTERN = /[ .]акт\S*/g;

function isFromBank({ row, text: { party, nameWords }, ownerEvidence }: Credit): boolean {
  if (party.isBank || ownerEvidence || getAccountKind(row.counterpartyIban) === 'bankInternal') return true;
  if (party.isCompany || SENDER_CAPTION_PATTERN.test(row.description)) return false;
  return nameWords.length === 0 || BANK_PRODUCT_PATTERN.test(party.foldedText);
}

function isFromStateBody({ row, text: { party } }: Credit): boolean {
  if (getAccountKind(row.counterpartyIban) === 'treasury') return true;
  return !party.isCompany && STATE_BODY_PATTERN.test(party.foldedText);
}

function namesSale(credit: Credit, details: string): boolean {
  return SALE_PATTERN.test(details) || !listUnexplainedObjects(credit, details).every(PAYOUT_CAUSE_PATTERN.test);
}

function isBalanceInterest(credit: Credit): boolean {
  return isFromBank(credit) && (PRINCIPAL_PATTERN.test(credit.text.purpose) || !hasUnexplainedWord(credit));
}

function isPassiveInterest(credit: Credit): boolean {
  // A foreign client's payment can arrive under a correspondent bank's name.
  if (isFromBank(credit)) return credit.row.currency === HOME_CURRENCY || isBalanceInterest(credit);
  return PRINCIPAL_PATTERN.test(credit.text.purpose) && !hasUnexplainedWord(credit);
}

function isBankBonus(credit: Credit): boolean {
  if (credit.row.currency !== HOME_CURRENCY || !isFromBank(credit)) return false;
  return credit.text.party.isBank || listUnexplainedWords(credit).every(PAYOUT_CAUSE_PATTERN.test);
}

function isInsurancePayout(credit: Credit): boolean {
  const { purpose, party } = credit.text;
  const namesInsurer = INSURER_PATTERN.test(party.foldedText) || INSURANCE_PAYOUT_PATTERN.test(purpose);
  return namesInsurer && INDEMNITY_PATTERN.test(purpose) && !namesThirdPerson(credit);
}

/** Banks pay out state programmes under their own name. */
function isStateAid(credit: Credit): boolean {
  return isFromStateBody(credit) || isFromBank(credit);
}

function isStateCompensation(credit: Credit): boolean {
  const mayBeFromState = isFromStateBody(credit) || credit.text.party.isBank;
  return mayBeFromState && AID_PROGRAMME_PATTERN.test(credit.text.purpose);
}

interface PaymentKind {
  phrases: string[];
  isConfirmed: (credit: Credit) => boolean;
  /** Removes the words of the purpose that name a sale in other kinds of payment. */
  removeDetails?: (purpose: string) => string;
}

const INTEREST: PaymentKind = { phrases: vocabulary.EARNED_INTEREST_PHRASES, isConfirmed: isPassiveInterest };

const PAYMENT_KINDS: PaymentKind[] = [
  INTEREST,
  {
    phrases: vocabulary.CASHBACK_PHRASES,
    isConfirmed: (credit) => isFromBank(credit) || !hasUnexplainedWord(credit),
    removeDetails: (purpose) => purpose.replace(CASHBACK_SOURCE_PATTERN, ''),
  },
  { phrases: vocabulary.BONUS_PHRASES, isConfirmed: isBankBonus },
  {
    phrases: vocabulary.INSURANCE_PHRASES,
    isConfirmed: isInsurancePayout,
    removeDetails: (purpose) => purpose.replace(ACT_PATTERN, ''),
  },
  { phrases: vocabulary.STATE_AID_PHRASES, isConfirmed: isStateAid, removeDetails: removeGoal },
  { phrases: vocabulary.GENERAL_AID_PHRASES, isConfirmed: isFromStateBody, removeDetails: removeGoal },
  { phrases: vocabulary.COMPENSATION_PHRASES, isConfirmed: isStateCompensation },
  { phrases: vocabulary.PERSONAL_RECEIPT_PHRASES, isConfirmed: ({ text }) => !text.party.isCompany },
  {
    phrases: vocabulary.INVESTMENT_PHRASES,
    isConfirmed: ({ text }) => text.party.isCompany || text.party.isBank || text.isCaption,
  },
  {
    phrases: vocabulary.TAXED_AT_SOURCE_PHRASES,
    isConfirmed: ({ text }) => WITHHELD_TAX_PATTERN.test(text.purpose),
    removeDetails: () => '',
  },
];

const ANY_KIND_PATTERN = createPhrasePattern(PAYMENT_KINDS.flatMap(({ phrases }) => phrases));
const KIND_PATTERNS = PAYMENT_KINDS.map(({ phrases }) => createPhrasePattern(phrases));

export const classifyNonTaxable: CreditRule = (credit) => {
  const { row, subject, ownerEvidence } = credit;
  const { purpose } = credit.text;
  const firstMatch = ANY_KIND_PATTERN.find(purpose);
  if (!firstMatch || isOwnAccount(row, ownerEvidence)) return undefined;
  if (namesOtherClass(subject) && subject.index <= firstMatch.index) return undefined;
  const kind = PAYMENT_KINDS.find(({ isConfirmed, removeDetails }, kindIndex) => {
    const match = KIND_PATTERNS[kindIndex].find(purpose);
    if (!match || !isConfirmed(credit) || !isLeadingPhrase(credit, match.index)) return false;
    return !namesSale(credit, removeDetails?.(purpose) ?? purpose);
  });
  const needsReview = kind !== INTEREST || !isBalanceInterest(credit);
  return kind && { klass: 'nonTaxable', reason: 'nonTaxableWording', needsReview };
};
