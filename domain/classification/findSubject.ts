import { HOME_CURRENCY } from '../money';
import { isIntroductoryWord } from './vocabulary/formalWords';
import { createPhraseFinder, createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow } from './types';
import { FEE_PHRASES } from './vocabulary/banks';
import { EXCHANGE_PHRASES } from './vocabulary/exchange';
import { TOPIC_WORDS } from './vocabulary/grammar';
import { SALE_PHRASES } from './vocabulary/income';
import { LOAN_PHRASES } from './vocabulary/loan';
import { OWN_ACCOUNT_PHRASES } from './vocabulary/ownTransfer';
import { REFUND_PHRASES } from './vocabulary/refund';
import { splitWords } from './words';

type SubjectKind = 'exchange' | 'loan' | 'ownAccount' | 'refund' | 'fee' | 'sale';

export interface Subject {
  /** `topic`: the phrase is a detail of some other payment, as in `виготовлення вивіски «Обмін валют»`. */
  kind: SubjectKind | 'topic';
  /** Only introductory words precede the phrase, so it names the payment itself and not a topic of the work. */
  isLeading: boolean;
  index: number;
  endIndex: number;
}

const ACTION_NOUN_PATTERN = /^(?!поверн).+(ння|ція|ние|ция)$/;
const TOPIC_WORD_PATTERN = createPhrasePattern(TOPIC_WORDS);

/** A preposition must follow a content word: in `заява про продаж валюти` it follows a document of the payment. */
function namesWork([firstWord = '', ...otherWords]: string[]): boolean {
  return ACTION_NOUN_PATTERN.test(firstWord) || otherWords.some((word) => TOPIC_WORD_PATTERN.test(word));
}

/** The words before `index` in the purpose that are neither introductory nor part of the counterparty's name. */
export function listPrecedingContentWords({ purpose, nameWords }: RowText, index: number): string[] {
  return splitWords(purpose.slice(0, index)).filter((word) => !isIntroductoryWord(word) && !nameWords.includes(word));
}

function createSubjectFinder(exchangePhrases: string[]) {
  // Longer readings come first: `повернення позики` is a loan, although it starts like a refund.
  return createPhraseFinder<SubjectKind>({
    exchange: exchangePhrases,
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

/** What the purpose names first. In `оплата за повернення боргу` that is a sale, not a refund. */
export function findSubject(row: ClassifiableRow, text: RowText): Subject | undefined {
  const finders = row.currency === HOME_CURRENCY ? SUBJECT_FINDERS.home : SUBJECT_FINDERS.foreign;
  const match = row.amountMinor > 0 ? finders.credit(text.purpose) : finders.debit(text.purpose);
  if (!match) return undefined;
  const { kind, index, endIndex } = match;
  if (index === 0) return { kind, isLeading: true, index, endIndex };
  const contentWords = listPrecedingContentWords(text, index);
  const isTopic = kind !== 'sale' && kind !== 'fee' && namesWork(contentWords);
  return { kind: isTopic ? 'topic' : kind, isLeading: contentWords.length === 0, index, endIndex };
}
