import { createPhrasePattern } from './phrasePatterns';
import { getDetails, hasUnexplainedWord, namesThirdPerson, removeGoal, type CreditRule } from './readCredit';
import type { RowText } from './readRowText';
import { CONTRACT_PHRASES, POSTING_PHRASES } from './vocabulary/grammar';
import { PURCHASE_OBJECT_PHRASES, TRADE_PHRASES } from './vocabulary/income';
import { CREDIT_PURCHASE_PHRASES, REPAYABLE_AID_PHRASES } from './vocabulary/loan';

const CREDIT_PURCHASE_PATTERN = createPhrasePattern(CREDIT_PURCHASE_PHRASES);
const LOAN_DOCUMENT_PATTERN = createPhrasePattern(['кред*|loan', ...CONTRACT_PHRASES]);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const TRADE_PATTERN = createPhrasePattern(TRADE_PHRASES);
const UNAMBIGUOUS_LOAN_PATTERN = createPhrasePattern([...POSTING_PHRASES, ...REPAYABLE_AID_PHRASES]);

/** A posting or the legal term for repayable aid has one meaning, and a private lender comments in any words. */
function allowsUnexplainedWords({ purpose, party, isCaption }: RowText): boolean {
  const isFromPerson = !party.isCompany && !party.isBank && !isCaption;
  return UNAMBIGUOUS_LOAN_PATTERN.test(purpose) || (isFromPerson && !LOAN_DOCUMENT_PATTERN.test(purpose));
}

export const classifyLoan: CreditRule = (credit) => {
  const { text, subject } = credit;
  if (subject?.kind !== 'loan' || !subject.isLeading || CREDIT_PURCHASE_PATTERN.test(text.purpose)) return undefined;
  const details = removeGoal(getDetails(credit));
  const namesTrade = TRADE_PATTERN.test(text.purpose);
  // A lender that pays for goods which a customer bought on credit cites the customer's credit contract. In any other
  // loan, the goods that it will be spent on are no sale.
  const mayBeSale = text.purpose.includes('кред')
    ? namesTrade || namesThirdPerson(credit)
    : TRADE_PATTERN.test(details);
  if (mayBeSale) return undefined;
  const isUnexplained = hasUnexplainedWord(credit, details);
  if (isUnexplained && (!allowsUnexplainedWords(text) || PURCHASE_OBJECT_PATTERN.test(details))) return undefined;
  return { klass: 'loan', reason: 'loanWording', needsReview: isUnexplained || namesTrade };
};
