import { createPhrasePattern } from '../classification/phrasePatterns';
import { splitWords } from '../classification/words';
import { memoize } from '../memoize';
import { PAYROLL_TAX_KINDS, type PayrollTaxKind } from '../payroll/types';
import { TAX_KINDS, type TaxKind } from '../tax/kinds';
import { foldText } from '../text';
import type { StatementRow } from '../transactions/types';
import {
  findBudgetCodeInName,
  findKnownBudgetCode,
  getKindByBudgetCode,
  PAYROLL_BUDGET_CODES,
  type TaxPaymentKind,
} from './budgetCodes';
import { getBudgetCode, isTreasuryIban } from './getBudgetCode';

type Row = Pick<StatementRow, 'counterparty' | 'description' | 'counterpartyIban' | 'budgetCode'>;

export interface PayerContext {
  savedAccounts: readonly { kind: TaxKind; iban: string }[];
  hasEmployees: boolean;
}

const TAX_NAMES: Record<TaxKind, string> = {
  singleTax: '[єе]д(ин*)?( )?(под(ат*)?|налог*)|[єе]( )?п|ен(?=$|\\sза)|(single|unified) tax|y?ed[iy]n* podat*',
  military: '(вій?ськ*|війс|воен*)( )?(зб*|сбор*)|в/?з|military (levy|tax|fee|duty)|vi*kov* zbir',
  esv: '([єе]д(ин*)?( )?(соц*( )?)?|соц*( )?)(внес*|вн|взнос*)|[єе]св|ecb|y?esv|(unified |single )?social contribution',
};
const TAX_NAME_PATTERNS = TAX_KINDS.map((kind) => ({ kind, pattern: createPhrasePattern([TAX_NAMES[kind]]) }));
const ANY_TAX_PATTERN = createPhrasePattern([
  ...Object.values(TAX_NAMES),
  'пдфо|ндфл|подат(ок|ку|ки|ків)|налог(а|и|ов)?|податков* (борг*|зобов*)|(туристичн*|[со]плата) зб(ір|ору)|^([соу]плата )?(пдв|ндс)',
  'до бюджету|[ву] бюджет|tax payment|payment of tax*|(personal )?income tax',
]);
/** Words that can precede a tax's name in a payment of that tax. */
const PAYMENT_WORD_PATTERN = createPhrasePattern([
  '([соу]|до)пл(ат*|ач*)?|перерах*|перечисл*|погаш*|плат[іе]ж*|аванс*|внес*|взнос*|борг*|недоїмк*|штраф*|пен[яі]',
  "щомісячн*|обов'язков*|земельн*|акцизн*|бюджет*|кв(артал)?|рік|фоп|з[аі]?|із|по|до|[ву]|payment|of|splata",
]);
const TREASURY_PATTERN = createPhrasePattern([
  // «Гук» is also a surname, so the abbreviation counts only before a preposition, a region or a slash-separated name.
  '^г?ук(?=\\s[ув]\\s|[\\s.][^/]{0,80}/)|г?ук(?=\\s?/)|^гук (* )?(обл(аст*)?|ки[їє]ві?)',
  '^((гу|гол*|упр*|главн*|держ*|гос*) ){0,3}(держ|гос)?(казнач|казначейств*)|(держ|гос)?казнач* служб*|(г?у)?дксу?|^(guk [uv]|u?dksu)|^state treasury',
  // The user's own label for the recipient of any tax.
  '^(податкова|налоговая|treasury|((державний|місцевий) |держ)?бюджет( україни)?)$',
]);
const TAX_OFFICE_PATTERN = createPhrasePattern([
  '([гм]у|упр(ав*)?) (д[пф][сі]|гнс)|^гудпс|^(д[пф][сі]|гн[си])($| ([ув]|україни|м|*ої|*ого))',
  '(податков*|налогов*) (служб*|[іи]нспекц*|адм[іи]н*)|^state tax service',
]);
/** Each could also be a surname, part of a company's name or a public seller, so the purpose must name a tax as well. */
const POSSIBLE_TAX_RECIPIENT_PATTERN = createPhrasePattern([
  'г?ук|д[пф][сі]|казнач*|податк(ова|и)|налог(овая|и)|бюджет|tax|taxes|treasury|dps|guk',
  '[мос]?тг|громада|(міськ|сільськ|селищн)* рада|пенсійн* фонд*|пфу',
]);
const PAYROLL_PATTERN = createPhrasePattern([
  'пдфо|ндфл|з/?п|(зарплат|заробітн|заработн|найман|працівник|співробітник)*|на доходи фіз*|оплат* праці',
]);
/** Wording that points to wages only when the payer is an employer. */
const EMPLOYER_PAYROLL_PATTERN = createPhrasePattern([
  '(з|із|с) аванс[уа]|з\\.п|(з|зар) пл(ат([аиіуые]|ою|ой)?)?',
  '(утриман|удержан|відпускн|отпускн|лікарнян|больничн|роботодав|робітник|работник|сотрудник)*',
]);
const PAYROLL_RATE_PATTERN = /(?:вз|зб[іо]р\S*|сбор\S*) \(?5 ?%|8[.,]41 ?%/;
const INCOME_TAX_PATTERN = createPhrasePattern(['пдфо|ндфл|(на доходи|з доходів) фіз*|income tax']);
const OTHER_PAYMENT_PATTERN = createPhrasePattern(['(судов|нерухом|земел|акциз|туристичн)*|додану вартість']);
const FINE_PATTERN = /(?<![а-яіїєґ])(?:штраф|пен[яіюи](?![а-яіїєґ]))|^[*;| ]*121(?!\d)/;

/** «Платник єдиного податку» describes the payer, not the payment. */
const TAX_STATUS_PATTERN = /платник\S* (?:[єе]дин\S*|[єе]п)/;

/** «22% від мінімальної зарплати» is the base of the proprietor's own ЄСВ, and of many an employee's. */
const MINIMUM_WAGE_BASE_PATTERN = /% ?(?:від |от )?м[іи]н[а-яії]*[. ]+\S+/;
const NO_EMPLOYEES_PATTERN = /без (?:найман\S* )?працівник/;
/** «За себе» alone, or a rate that only the proprietor's own levy has. */
const OWN_TAX_PATTERN = /за себ[ея](?! (?:та|[іий]) )|(?<![\d.,])10? ?%/;
/** Payroll taxes are monthly. */
const QUARTER_PATTERN = createPhrasePattern(['кв|кварт*']);

const NO_CONTEXT: PayerContext = { savedAccounts: [], hasEmployees: false };

function listNamedTaxes(text: string): TaxKind[] {
  const paymentText = text.replace(TAX_STATUS_PATTERN, '');
  return TAX_NAME_PATTERNS.filter(({ pattern }) => pattern.test(paymentText)).map(({ kind }) => kind);
}

function hasOwnTaxWording(text: string): boolean {
  return OWN_TAX_PATTERN.test(text) || NO_EMPLOYEES_PATTERN.test(text) || listNamedTaxes(text).includes('singleTax');
}

function getKindByWording(text: string, hasEmployees: boolean): TaxPaymentKind | undefined {
  const paymentText = text.replace(MINIMUM_WAGE_BASE_PATTERN, '').replace(NO_EMPLOYEES_PATTERN, '');
  if (PAYROLL_PATTERN.test(paymentText)) return 'payroll';
  if (hasEmployees && !hasOwnTaxWording(text)) {
    if (EMPLOYER_PAYROLL_PATTERN.test(paymentText) || PAYROLL_RATE_PATTERN.test(text)) return 'payroll';
    if (MINIMUM_WAGE_BASE_PATTERN.test(text) && !QUARTER_PATTERN.test(text)) return 'unknown';
  }
  const kinds = listNamedTaxes(text);
  if (kinds.length > 0) return kinds.length === 1 ? kinds[0] : 'unknown';
  return OTHER_PAYMENT_PATTERN.test(text) ? 'other' : undefined;
}

const isTaxRecipientName = memoize((counterparty: string) => {
  const name = foldText(counterparty);
  return TREASURY_PATTERN.test(name) || TAX_OFFICE_PATTERN.test(name) || findKnownBudgetCode(name) !== undefined;
});

const mayBeTaxRecipientName = memoize(
  (counterparty: string) => !counterparty || POSSIBLE_TAX_RECIPIENT_PATTERN.test(foldText(counterparty)),
);

const startsWithTaxName = memoize((text: string) => {
  const foldedText = foldText(text);
  const index = ANY_TAX_PATTERN.find(foldedText)?.index ?? -1;
  return index >= 0 && splitWords(foldedText.slice(0, index)).every((word) => PAYMENT_WORD_PATTERN.test(word));
});

function hasTaxRecipient({ counterparty, description, counterpartyIban, budgetCode }: Row): boolean {
  if (budgetCode || isTaxRecipientName(counterparty)) return true;
  if (counterpartyIban) {
    // Schools and hospitals also bank with the Treasury, so its bank code alone is not enough.
    return (
      isTreasuryIban(counterpartyIban) &&
      Boolean(getBudgetCode(counterpartyIban) ?? findKnownBudgetCode(description) ?? startsWithTaxName(description))
    );
  }
  // Wording counts only where no other recipient is named: «на ЄСВ» to one's own card pays no tax.
  return startsWithTaxName(counterparty) || (mayBeTaxRecipientName(counterparty) && startsWithTaxName(description));
}

function findBudgetCode({ counterparty, description, counterpartyIban = '', budgetCode }: Row): string | undefined {
  return (
    getBudgetCode(counterpartyIban) ||
    budgetCode ||
    findBudgetCodeInName(counterparty) ||
    findKnownBudgetCode(description)
  );
}

/** Which tax a row pays, given that it is a tax payment. Evidence is taken strongest first. */
export function getTaxPaymentKind(row: Row, { savedAccounts, hasEmployees }: PayerContext): TaxPaymentKind {
  const { counterparty, description, counterpartyIban = '' } = row;
  const purpose = foldText(description);
  // A fine goes to the account of the tax that it concerns, but settles none of that tax.
  if (FINE_PATTERN.test(purpose)) return 'other';

  const matchingAccounts = savedAccounts.filter(({ iban }) => iban === counterpartyIban);
  if (matchingAccounts.length === 1) return matchingAccounts[0].kind;

  const budgetCode = findBudgetCode(row);
  if (budgetCode) return getKindByBudgetCode(budgetCode);

  const name = foldText(counterparty);
  // The tax office itself receives only ЄСВ, which for an employer may be the employees'.
  const kindByRecipient = TAX_OFFICE_PATTERN.test(name) && !hasEmployees ? 'esv' : 'unknown';
  return getKindByWording(`${name} ${purpose}`, hasEmployees) ?? kindByRecipient;
}

/** Which tax on wages a row of kind `payroll` pays. Undefined when it has no budget code and names none, or several. */
export function getPayrollTaxKind(row: Row): PayrollTaxKind | undefined {
  const budgetCode = findBudgetCode(row);
  if (budgetCode) return PAYROLL_TAX_KINDS.find((kind) => PAYROLL_BUDGET_CODES[kind] === budgetCode);

  const text = foldText(`${row.counterparty} ${row.description}`);
  const namedKinds = PAYROLL_TAX_KINDS.filter((kind) =>
    kind === 'incomeTax' ? INCOME_TAX_PATTERN.test(text) : listNamedTaxes(text).includes(kind),
  );
  return namedKinds.length === 1 ? namedKinds[0] : undefined;
}

/** The tax that a debit pays or a credit returns; undefined when the counterparty is not a tax recipient. */
export function identifyTaxPayment(row: Row): TaxPaymentKind | undefined {
  return hasTaxRecipient(row) ? getTaxPaymentKind(row, NO_CONTEXT) : undefined;
}

/** Whether a refund returns a tax payment. A rejected transfer comes back from the bank, quoting its purpose. */
export function isTaxRefund(row: Row): boolean {
  return hasTaxRecipient(row) || listNamedTaxes(foldText(row.description)).length > 0;
}
