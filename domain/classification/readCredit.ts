import { foldText } from '../text';
import { findSubject, listPrecedingContentWords, type Subject } from './findSubject';
import { isFormalWord } from './vocabulary/formalWords';
import { identifyOwner, type OwnerEvidence } from './identifyOwner';
import { isWordOfName } from './matchOwnerName';
import { parsePartyName } from './parsePartyName';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import { GOAL_PHRASES } from './vocabulary/grammar';
import { DEDUCTION_PHRASES, WORK_PHRASES } from './vocabulary/income';
import { LETTERS, splitWords } from './words';

const DEDUCTION_PATTERN = createPhrasePattern(DEDUCTION_PHRASES);
const GOAL_PATTERN = createPhrasePattern(GOAL_PHRASES);
const WORK_PATTERN = createPhrasePattern(WORK_PHRASES);
const AMOUNT_PATTERN = /(?<![\d.])\d+[.,]\d\d(?![\d.]\d)|\d ?грн/;
/** Before the instrumental case, `за` cites a document or a programme. */
const OBJECT_PATTERN = /(?:^|[ .,;])за (?!\S+(?:[оеє]ю|[нвк]им|[иа]ми)(?![а-я]))\S+|[,:] \S+(?:ння|ка|ція)(?![а-я])/g;
const CLAUSE_PATTERN = /^.*?(?=[,;:]| від | от |$)/;
/** The name of a bank's product or a state programme. */
const PRODUCT_NAME_PATTERN = /(?:догов|програм|продукт|вклад|депозит)\S* ["«][^"»]*|(?:програмою|програмі) \S+/g;
/** The letters of a number such as `2026/куб-11`. */
const NUMBER_LETTERS_PATTERN = new RegExp(
  `(?<![${LETTERS}])(?:[${LETTERS}]{1,4}[-/_]){0,3}[${LETTERS}]{1,4}[-/_]?\\d|(?<=\\d[-/_]?)[${LETTERS}]{1,4}(?![${LETTERS}])`,
  'g',
);
/** Two capitalized words in a row, outside quotes. */
const PROPER_NOUN_PATTERN = / [А-ЯІЇЄҐ][а-яіїєґi'’]+ [А-ЯІЇЄҐ]/g;
const PATRONYMIC_OR_SURNAME_PATTERN = /(ович|евич|[іїое]вна|енк[оау]|[чщ]ук|юк)$/;
const INITIALS_PATTERN = /^ [а-яіїєґ]\. ?[а-яіїєґ](?![а-яіїєґ])/;

export interface Credit {
  row: ClassifiableRow;
  text: RowText;
  context: ClassificationContext;
  subject: Subject | undefined;
  ownerEvidence: OwnerEvidence | undefined;
}

/** Undefined leaves the credit to the next rule. */
export type CreditRule = (credit: Credit) => Classification | undefined;

export const DOUBTFUL_INCOME: Classification = { klass: 'income', reason: 'ambiguousWording', needsReview: true };

export function namesOtherClass(subject: Subject | undefined): subject is Subject {
  return subject !== undefined && subject.kind !== 'sale' && subject.kind !== 'fee';
}

/** A later clause that starts with some work makes the subject its topic: `повернення переплати: підготовка заяви`. */
function isFollowedByWork(purpose: string, { endIndex }: Subject): boolean {
  const [, ...clauses] = purpose.slice(endIndex).split(/[,:;.] | [-–—] | \(/);
  return clauses.some((clause) => WORK_PATTERN.find(clause)?.index === 0);
}

/** A settlement lists what was taken off the sales: `продажі 5100.00, повернення 200.00`, `за мінусом кешбеку`. */
function isDeduction(purpose: string, { kind, index, endIndex }: Subject): boolean {
  const precedingText = purpose.slice(0, index);
  const isListed = AMOUNT_PATTERN.test(precedingText) && /^[ :=-]*\d/.test(purpose.slice(endIndex));
  return kind !== 'exchange' && (isListed || DEDUCTION_PATTERN.test(precedingText));
}

export function readCredit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Credit {
  const ownerEvidence = identifyOwner(row, text.party, context.owner);
  const subject = findSubject(row, text);
  const credit = { row, text, context, ownerEvidence, subject };
  if (!namesOtherClass(subject)) return credit;
  if (isFollowedByWork(text.purpose, subject) || isDeduction(text.purpose, subject))
    return { ...credit, subject: { ...subject, kind: 'topic' } };
  // Formal words and the owner's name can also precede the subject of a credit.
  const isLeading = subject.isLeading || isLeadingPhrase(credit, subject.index);
  return { ...credit, subject: { ...subject, isLeading } };
}

/** The purpose without the phrase that suggests a class other than income. */
export function getDetails({ text: { purpose }, subject }: Credit): string {
  if (!namesOtherClass(subject)) return purpose;
  return `${purpose.slice(0, subject.index)}-${purpose.slice(subject.endIndex)}`;
}

/** Removes the clause that says what the money will be spent on: `на закупівлю товару`. */
export function removeGoal(details: string): string {
  const index = GOAL_PATTERN.find(details)?.index ?? details.length;
  return details.slice(0, index) + details.slice(index).replace(CLAUSE_PATTERN, '');
}

/**
 * The words that may name goods, work or a customer. No list can hold all of those, while a transfer, a deal or a loan
 * is worded in few words. So any word counts that is neither formal nor a name of the payer or the owner.
 */
export function listUnexplainedWords(credit: Credit, details = getDetails(credit)): string[] {
  const nameWords = [...credit.text.nameWords, ...parsePartyName(credit.context.owner.name).words];
  return splitWords(details.replace(PRODUCT_NAME_PATTERN, ' ').replace(NUMBER_LETTERS_PATTERN, ' ')).filter(
    (word) => !isFormalWord(word) && !isWordOfName(word, nameWords),
  );
}

export function hasUnexplainedWord(credit: Credit, details = getDetails(credit)): boolean {
  return listUnexplainedWords(credit, details).length > 0;
}

/** The unexplained words that stand where a purpose names a purchase: after `за`, or as a clause's action noun. */
export function listUnexplainedObjects(credit: Credit, details: string): string[] {
  return listUnexplainedWords(credit, details.match(OBJECT_PATTERN)?.join() ?? '');
}

/** Whether only formal words, adjectives and names precede `index` in the purpose, and none of them deducts an amount. */
export function isLeadingPhrase(credit: Credit, index: number): boolean {
  if (DEDUCTION_PATTERN.test(credit.text.purpose.slice(0, index))) return false;
  return !hasUnexplainedWord(credit, listPrecedingContentWords(credit.text, index).join());
}

/** A lender or an insurer that pays a seller names the customer. */
export function namesThirdPerson(credit: Credit): boolean {
  const details = getDetails(credit);
  const properNouns = splitWords(foldText(credit.row.description.match(PROPER_NOUN_PATTERN)?.join() ?? ''));
  return listUnexplainedWords(credit, details).some(
    (word) =>
      properNouns.includes(word) ||
      PATRONYMIC_OR_SURNAME_PATTERN.test(word) ||
      INITIALS_PATTERN.test(details.slice(details.indexOf(word) + word.length)),
  );
}
