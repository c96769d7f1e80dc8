import { HOME_CURRENCY } from '../money';
import { createPhraseFinder, createPhrasePattern, splitWords } from './phrasePatterns';
import type { ClassifiableRow } from './types';
import {
  EXCHANGE_PHRASES,
  FEE_PHRASES,
  LOAN_PHRASES,
  NON_TAXABLE_PHRASES,
  OWN_ACCOUNT_PHRASES,
  REFUND_PHRASES,
  SALE_PHRASES,
} from './vocabulary';

type SubjectKind = 'exchange' | 'nonTaxable' | 'loan' | 'ownAccount' | 'refund' | 'fee' | 'sale';

export interface Subject {
  kind: SubjectKind;
  /** Only introductory words precede the phrase, so it names the payment itself and not a topic of the work. */
  isLeading: boolean;
}

const INTRODUCTORY_WORD_PATTERN = createPhrasePattern([
  'перерах*|зарах*|нарах*|переказ*|списан*|надходж*|надан*|видач*|виплат*|отриман*|виведен*|внесен*|поповнен*',
  'перечисл*|зачисл*|перевод*|предоставл*|выплат*|кошт*|грош*|средств*|сум[аи]|гривн*|грн?|екв*|транш*|операці*',
  "частков*|частичн*|повн[еа]|достроков*|вільн*|обов'язков*|безвідс*|безпроц*|беспроц*|поворотн*|фінансов*|банківськ*",
  'згідно|зг|согласно|за|по|від|от|для|на|з|до|дог*|заяв*|лист*|narr|partial|full|transfer|payment|card|purchase|proceeds|from|of|under',
]);

function createSubjectFinder(exchangePhrases: string[]) {
  // Longer readings come first: `повернення позики` is a loan, although it starts like a refund.
  return createPhraseFinder<SubjectKind>({
    exchange: exchangePhrases,
    nonTaxable: NON_TAXABLE_PHRASES,
    loan: LOAN_PHRASES,
    ownAccount: OWN_ACCOUNT_PHRASES,
    refund: REFUND_PHRASES,
    fee: FEE_PHRASES,
    sale: SALE_PHRASES,
  });
}

const SUBJECT_FINDERS = {
  home: {
    credit: createSubjectFinder(EXCHANGE_PHRASES.homeCredit),
    debit: createSubjectFinder(EXCHANGE_PHRASES.homeDebit),
  },
  foreign: {
    credit: createSubjectFinder(EXCHANGE_PHRASES.foreignCredit),
    debit: createSubjectFinder(EXCHANGE_PHRASES.foreignDebit),
  },
};

/** What the folded `purpose` names first. In `оплата за повернення боргу` that is a sale, not a refund. */
export function findSubject(row: ClassifiableRow, purpose: string): Subject | undefined {
  const finders = row.currency === HOME_CURRENCY ? SUBJECT_FINDERS.home : SUBJECT_FINDERS.foreign;
  const match = row.amountMinor > 0 ? finders.credit(purpose) : finders.debit(purpose);
  if (!match) return undefined;
  const precedingWords = splitWords(purpose.slice(0, match.index));
  return { kind: match.kind, isLeading: precedingWords.every((word) => INTRODUCTORY_WORD_PATTERN.test(word)) };
}
