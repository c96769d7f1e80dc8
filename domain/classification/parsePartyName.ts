import { memoizeRecurring } from '../memoize';
import { foldText } from '../text';
import { createUncachedPhraseFinder } from './phrasePatterns';
import { BANK_PHRASES } from './vocabulary/banks';
import { SETTLEMENT_PHRASES } from './vocabulary/income';
import { LETTERS, splitWords } from './words';

const PERSON_TITLE_PHRASES = [
  'фіз* особ*( підпр*)?|фізособа|физ* лицо( предпр*)?|(приватний )?підприємець|ф( )?о(( )?п)?|спд( фо)?|флп|чп|ип|іпн|[іи]нн|рнокпп',
  '(private|individual) entrepreneur|sole proprietor|fop|pe|пані?|mrs?|ms|^(від|от|from|платник|відправник|плательщик|отправитель|payer|sender)',
];

const COMPANY_FORM_PHRASES = [
  'товариство з обмеженою відповідальністю|приватне підприємство|((приватне|публічне) )?акціонерне товариство',
  'тов|tob|тзов|ооо|пп|прат|пат|ат|кп|дп|llc|ltd|inc|corp|gmbh|sarl|bv',
];

const findLegalForm = createUncachedPhraseFinder({ company: COMPANY_FORM_PHRASES, person: PERSON_TITLE_PHRASES });
const BANK_SUFFIX_PATTERN = new RegExp(`(?:банк[уа]?|bank)(?![${LETTERS}])`);
const findBank = createUncachedPhraseFinder({ bank: BANK_PHRASES });
const findPaymentProcessor = createUncachedPhraseFinder({ processor: SETTLEMENT_PHRASES });

export interface PartyName {
  foldedText: string;
  /** Without the legal form, digits and punctuation. */
  words: string[];
  isCompany: boolean;
  isBank: boolean;
  isPaymentProcessor: boolean;
}

function removeLegalForms(foldedText: string) {
  let properName = '';
  let isCompany = false;
  let startIndex = 0;
  for (let match = findLegalForm(foldedText); match; match = findLegalForm(foldedText, startIndex)) {
    properName += foldedText.slice(startIndex, match.index);
    isCompany ||= match.kind === 'company';
    startIndex = match.endIndex;
  }
  return { properName: properName + foldedText.slice(startIndex), isCompany };
}

export const parsePartyName = memoizeRecurring((name: string): PartyName => {
  const foldedText = foldText(name);
  const { properName, isCompany } = removeLegalForms(foldedText);
  return {
    foldedText,
    words: splitWords(properName),
    isCompany,
    isBank: BANK_SUFFIX_PATTERN.test(foldedText) || findBank(foldedText) !== undefined,
    isPaymentProcessor: findPaymentProcessor(foldedText) !== undefined,
  };
});
