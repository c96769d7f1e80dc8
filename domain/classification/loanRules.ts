import { getAccountKind } from './accountKinds';
import { createPhrasePattern } from './phrasePatterns';
import { getDetails, hasUnexplainedWord, namesThirdPerson, removeGoal, type CreditRule } from './readCredit';
import type { RowText } from './readRowText';
import { POSTING_PHRASES } from './vocabulary/grammar';
import { PURCHASE_OBJECT_PHRASES, TRADE_PHRASES } from './vocabulary/income';
import { CREDIT_PURCHASE_PHRASES, LENDER_PHRASES, REPAYABLE_AID_PHRASES } from './vocabulary/loan';

const CREDIT_PURCHASE_PATTERN = createPhrasePattern(CREDIT_PURCHASE_PHRASES);
const LENDER_PATTERN = createPhrasePattern(LENDER_PHRASES);
/** A purpose that starts with a document's title may pay for its drafting or translation. */
const LOAN_DOCUMENT_PATTERN = createPhrasePattern(['^(кредитн[иы]й )?догов[іо]р|^loan']);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const TRADE_PATTERN = createPhrasePattern(TRADE_PHRASES);
const UNAMBIGUOUS_LOAN_PATTERN = createPhrasePattern([
  ...POSTING_PHRASES,
  ...REPAYABLE_AID_PHRASES,
  '^(безвідс|безпроц|беспроц|поворотн)*',
]);

/** A posting or the legal term for repayable aid has one meaning, and a lender comments in any words. */
function allowsUnexplainedWords({ purpose, party, isCaption }: RowText): boolean {
  if (UNAMBIGUOUS_LOAN_PATTERN.test(purpose)) return true;
  if (LOAN_DOCUMENT_PATTERN.test(purpose)) return false;
  // Only a financial institution grants credit.
  const isPrivateLoan = !party.isCompany && !isCaption && !purpose.includes('кред');
  return isPrivateLoan || party.isBank || !party.foldedText || LENDER_PATTERN.test(party.foldedText);
}

export const classifyLoan: CreditRule = (credit) => {
  const { row, text, subject } = credit;
  const isFromLoanAccount = getAccountKind(row.counterpartyIban) === 'businessLoan';
  const namesLoan = subject ? subject.kind === 'loan' && (subject.isLeading || isFromLoanAccount) : isFromLoanAccount;
  if (!namesLoan || CREDIT_PURCHASE_PATTERN.test(text.purpose)) return undefined;
  const details = removeGoal(getDetails(credit));
  const namesTrade = TRADE_PATTERN.test(text.purpose);
  // A lender that pays for goods which a customer bought on credit cites the customer's credit contract. In any other
  // loan, the goods that it will be spent on are no sale.
  const mayBeSale = text.purpose.includes('кред')
    ? namesTrade || namesThirdPerson(credit)
    : TRADE_PATTERN.test(details);
  if (mayBeSale) return undefined;
  const isUnexplained = hasUnexplainedWord(credit, details);
  const isLendersComment =
    (isFromLoanAccount || allowsUnexplainedWords(text)) && !PURCHASE_OBJECT_PATTERN.test(details);
  if (isUnexplained && !isLendersComment) return undefined;
  return { klass: 'loan', reason: 'loanWording', needsReview: isUnexplained || namesTrade };
};
