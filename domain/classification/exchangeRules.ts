import { HOME_CURRENCY } from '../money';
import { hasClientAccount } from './identifyOwner';
import { isExchange, isExchangeAccount } from './isExchange';
import { createPhrasePattern } from './phrasePatterns';
import { hasUnexplainedWord, type Credit, type CreditRule } from './readCredit';
import { EXCHANGE_WORDS } from './vocabulary/exchange';
import { POSTING_PHRASES } from './vocabulary/grammar';
import { PAYOUT_PHRASES } from './vocabulary/income';

const DETAIL_PATTERN = createPhrasePattern(EXCHANGE_WORDS.details);
const PAYOUT_PATTERN = createPhrasePattern(PAYOUT_PHRASES);
const PURCHASE_PATTERN = createPhrasePattern(['куп*|покупк*|придбан*|приобретен*|purchase']);
/** A posting, an amount of currency and a rate. */
const DEAL_EVIDENCE_PATTERNS = [
  createPhrasePattern(POSTING_PHRASES),
  /\d ?(usd|eur|gbp|pln|chf|cad|дол|[єе]вро)|(usd|eur|gbp|pln|chf|cad) ?\d/,
  /(курс\S*|rate) \d/,
];

/** A purpose that names a deal, and posts it or states its terms, is one whatever the bank adds. */
function statesDeal({ row, text: { purpose }, subject }: Credit): boolean {
  if (subject?.kind !== 'exchange') return false;
  // A client's payment that is converted on its way has not been counted in the first currency.
  if (PAYOUT_PATTERN.test(purpose) || (row.currency !== HOME_CURRENCY && !PURCHASE_PATTERN.test(purpose))) return false;
  const evidenceCount = DEAL_EVIDENCE_PATTERNS.filter((pattern) => pattern.test(purpose)).length;
  return evidenceCount >= (subject.isLeading ? 1 : 2);
}

export const classifyExchange: CreditRule = (credit) => {
  const { row, text, subject, ownerEvidence } = credit;
  if (isExchange(row, text, subject, ownerEvidence)) {
    if (!statesDeal(credit) && !isExchangeAccount(text) && hasUnexplainedWord(credit)) return undefined;
    const needsReview = subject?.kind === 'exchange' && !subject.isLeading;
    return { klass: 'exchange', reason: 'exchangeWording', needsReview };
  }
  if (subject?.kind !== 'exchange' || !subject.isLeading || row.currency !== HOME_CURRENCY) return undefined;
  // A counterparty that is no company may be one of the bank's internal accounts, which have arbitrary names.
  const mayBeBank = !text.party.isCompany && !hasClientAccount(row);
  if (!mayBeBank || !DETAIL_PATTERN.test(text.purpose) || hasUnexplainedWord(credit)) return undefined;
  return { klass: 'exchange', reason: 'exchangeWording', needsReview: true };
};
