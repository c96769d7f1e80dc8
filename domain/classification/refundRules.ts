import { HOME_CURRENCY } from '../money';
import { findBudgetCodeInName } from '../payments/budgetCodes';
import { isTreasuryIban } from '../payments/getBudgetCode';
import { findSubject } from './findSubject';
import { isIntroductoryWord } from './vocabulary/formalWords';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import { hasClientAccount } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import { DOUBTFUL_INCOME, hasUnexplainedWord, listUnexplainedWords, type Credit, type CreditRule } from './readCredit';
import { readRowText, SENDER_CAPTION_PATTERN } from './readRowText';
import { isReversal } from './reversals';
import type { Classification } from './types';
import { CONTRACT_PHRASES } from './vocabulary/grammar';
import { AMBIGUOUS_PHRASES, SALE_PHRASES } from './vocabulary/income';
import {
  CANCELLATION_CAPTION_PHRASES,
  EXPLAINED_REFUND_PHRASES,
  LATE_PAYMENT_PHRASES,
  OWN_PURCHASE_PHRASES,
  OWN_SALE_PHRASES,
  PRICE_REFUND_PHRASES,
  TAX_REFUND_PHRASES,
  WITHHOLDING_PHRASES,
} from './vocabulary/refund';
import { splitWords } from './words';

const AMBIGUOUS_PATTERN = createPhrasePattern(AMBIGUOUS_PHRASES);
const CANCELLATION_CAPTION_PATTERN = createPhrasePattern(CANCELLATION_CAPTION_PHRASES);
const CONTRACT_PATTERN = createPhrasePattern(CONTRACT_PHRASES);
const EXPLAINED_REFUND_PATTERN = createPhrasePattern(EXPLAINED_REFUND_PHRASES);
const LATE_PAYMENT_PATTERN = createPhrasePattern(LATE_PAYMENT_PHRASES);
const OWN_PURCHASE_PATTERN = createPhrasePattern(OWN_PURCHASE_PHRASES);
const OWN_SALE_PATTERN = createPhrasePattern(OWN_SALE_PHRASES);
const PRICE_REFUND_PATTERN = createPhrasePattern(PRICE_REFUND_PHRASES);
const SALE_PATTERN = createPhrasePattern(SALE_PHRASES);
const TAX_REFUND_PATTERN = createPhrasePattern(TAX_REFUND_PHRASES);
const WITHHOLDING_PATTERN = createPhrasePattern(WITHHOLDING_PHRASES);
/** A bank passes on its customers' payments under its own name, and only they name goods. */
const REFUND_OBJECT_PATTERN = /(?: за|^refund) \S+/g;

/** The tax service and the Treasury also buy goods and services, so the payer alone decides nothing. */
export const classifyTreasuryRefund: CreditRule = (credit) => {
  const { row, text, subject } = credit;
  if (subject?.isLeading && subject.kind === 'sale') return undefined;
  // The purpose is left out: an accountant's clients name taxes in theirs. A bank has a treasury of its own.
  if (text.party.isBank || !hasTaxCounterparty(row, '')) return undefined;
  const isWordedAsRefund = subject?.kind === 'refund' && subject.isLeading;
  const isFromTaxAccount =
    isTreasuryIban(row.counterpartyIban ?? '') || findBudgetCodeInName(row.counterparty) !== undefined;
  const isRefund = hasUnexplainedWord(credit)
    ? (isWordedAsRefund && EXPLAINED_REFUND_PATTERN.test(text.purpose)) ||
      (isFromTaxAccount && text.purpose.startsWith('поверн'))
    : isFromTaxAccount || TAX_REFUND_PATTERN.test(text.purpose);
  if (!isRefund || CONTRACT_PATTERN.test(text.purpose)) return DOUBTFUL_INCOME;
  return { klass: 'refund', reason: 'treasuryRefund', needsReview: !isWordedAsRefund };
};

export const classifyReversal: CreditRule = (credit) => {
  const { row, text, context, subject } = credit;
  const debit = context.history?.find((earlierRow) => isReversal(row, earlierRow));
  if (!debit) return undefined;
  const debitText = readRowText(debit);
  const namesSale = subject?.kind === 'sale';
  // A returned payment repeats the debit's purpose. Without a document number, two unrelated sales can share one.
  const repeatsPurpose = text.description === debitText.description && (!namesSale || /\d/.test(text.description));
  const mayBeSale = subject?.kind !== 'refund' && !repeatsPurpose && (namesSale || hasUnexplainedWord(credit));
  // A client who was refunded and pays again restores the income that the refund took off.
  if (mayBeSale || findSubject(debit, debitText)?.kind === 'refund') {
    return { klass: 'income', reason: 'matchingDebitWithSaleWording', needsReview: true };
  }
  return { klass: 'refund', reason: 'matchingDebit', needsReview: subject?.kind !== 'refund' };
};

/** A client can type the same words, but only a bank's caption of a card payment goes on with the merchant's name. */
function isMerchantCaption(credit: Credit): boolean {
  const { row, text } = credit;
  if (SENDER_CAPTION_PATTERN.test(row.description) || hasClientAccount(row)) return false;
  if (text.nameWords.length > 0) return splitWords(text.description).includes(text.nameWords[0]);
  const [word] = listUnexplainedWords(credit);
  const isCommonNoun = word !== undefined && !/[a-z]/.test(word) && row.description.includes(word);
  return !isCommonNoun;
}

export const classifyCancellationCaption: CreditRule = (credit) => {
  const { text, subject } = credit;
  if (subject?.kind !== 'refund' || CANCELLATION_CAPTION_PATTERN.find(text.purpose)?.index !== 0) return undefined;
  const namesSale = SALE_PATTERN.test(text.purpose);
  if (isMerchantCaption(credit)) {
    return { klass: 'refund', reason: 'refundWording', needsReview: namesSale || !text.description.includes(' ') };
  }
  if (AMBIGUOUS_PATTERN.test(text.purpose)) return undefined;
  return namesSale || !text.party.isBank
    ? DOUBTFUL_INCOME
    : { klass: 'refund', reason: 'refundWording', needsReview: true };
};

/** A refund can name any goods, so it needs some evidence that the owner was their buyer. */
function concernsOwnPurchase(credit: Credit): boolean {
  const { purpose, party } = credit.text;
  // A bank names a person in at least two words.
  const isBrandName = party.foldedText === party.words[0];
  const isFromBusiness =
    party.isCompany || isBrandName || party.foldedText.includes('фоп') || credit.row.currency !== HOME_CURRENCY;
  const nouns = listUnexplainedWords(credit).filter((word) => !isIntroductoryWord(word));
  // Any word beyond the name of the goods could say that the owner bought them for this client.
  const namesGoodsOnly = PRICE_REFUND_PATTERN.test(purpose) && nouns.length <= 1;
  return (
    (party.isBank && !hasUnexplainedWord(credit, purpose.match(REFUND_OBJECT_PATTERN)?.join() ?? '')) ||
    (isFromBusiness && namesGoodsOnly) ||
    OWN_PURCHASE_PATTERN.test(purpose) ||
    isMerchantCaption(credit)
  );
}

export const classifyRefundWording: CreditRule = (credit) => {
  const { subject } = credit;
  const { purpose, party } = credit.text;
  // From a bank these words move the owner's savings, but a landlord returns a security deposit.
  const isSecurityDeposit =
    subject?.kind === 'ownAccount' && !party.isBank && purpose.startsWith('повернення депозиту');
  if (!(subject?.kind === 'refund' || isSecurityDeposit) || LATE_PAYMENT_PATTERN.test(purpose)) return undefined;
  const isExplained = EXPLAINED_REFUND_PATTERN.test(purpose);
  const refund: Classification = { klass: 'refund', reason: 'refundWording', needsReview: !isExplained };
  if (isExplained && party.isBank) return refund;
  if (!subject.isLeading || WITHHOLDING_PATTERN.test(purpose)) return undefined;
  if (!isExplained && (party.isPaymentProcessor || OWN_SALE_PATTERN.test(purpose))) return undefined;
  return concernsOwnPurchase(credit) || !hasUnexplainedWord(credit) ? refund : undefined;
};
