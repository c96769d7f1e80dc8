import { createPhrasePattern } from './phrasePatterns';
import { getDetails, hasUnexplainedWord, removeGoal, type Credit, type CreditRule } from './readCredit';
import { INTEREST_PHRASES } from './vocabulary/banks';
import { POSTING_PHRASES } from './vocabulary/grammar';
import { TRADE_PHRASES } from './vocabulary/income';
import { PRINCIPAL_PHRASES } from './vocabulary/nonTaxable';

/** After a number, the word is a share of a price. */
const BARE_INTEREST_PATTERN = createPhrasePattern([`(?<!\\d\\s)(${INTEREST_PHRASES.join('|')})`]);
const INTEREST_PATTERN = createPhrasePattern(INTEREST_PHRASES);
const POSTING_PATTERN = createPhrasePattern(POSTING_PHRASES);
const PRINCIPAL_PATTERN = createPhrasePattern(PRINCIPAL_PHRASES);
const TRADE_PATTERN = createPhrasePattern(TRADE_PHRASES);

function hasNonTaxableSubject({ text: { purpose, party }, subject }: Credit): boolean {
  // The bare word for interest is a fee in a debit.
  if (subject?.kind === 'fee') return subject.isLeading && BARE_INTEREST_PATTERN.find(purpose)?.index === subject.index;
  return subject?.kind === 'nonTaxable' && (subject.isLeading || party.isBank);
}

const classifyInterest: CreditRule = (credit) => {
  const { purpose, party, isCaption } = credit.text;
  const isFromBank =
    party.isBank || isCaption || credit.ownerEvidence !== undefined || INTEREST_PATTERN.test(party.foldedText);
  const namesPrincipal = PRINCIPAL_PATTERN.test(purpose);
  // A client pays interest on a late payment for a sale, and a bank pays a percentage to its agent.
  const isPassive = hasUnexplainedWord(credit) ? isFromBank && namesPrincipal : isFromBank || namesPrincipal;
  return isPassive ? { klass: 'nonTaxable', reason: 'nonTaxableWording', needsReview: !isFromBank } : undefined;
};

export const classifyNonTaxable: CreditRule = (credit) => {
  if (!hasNonTaxableSubject(credit)) return undefined;
  const { purpose } = credit.text;
  const details = purpose.includes('грант') ? removeGoal(getDetails(credit)) : getDetails(credit);
  if (TRADE_PATTERN.test(details)) return undefined;
  if (INTEREST_PATTERN.test(purpose)) return classifyInterest(credit);
  // An insurer posts a payout to a garage or a clinic in the same words.
  const allowsUnexplainedWords =
    credit.subject?.isLeading && POSTING_PATTERN.test(purpose) && !purpose.includes('страх');
  if (!allowsUnexplainedWords && hasUnexplainedWord(credit, details)) return undefined;
  return { klass: 'nonTaxable', reason: 'nonTaxableWording', needsReview: true };
};
