import { memoize } from '../memoize';
import { TAX_KINDS, type TaxKind } from '../tax/kinds';
import { foldText } from '../text';
import type { StatementRow } from '../transactions/types';
import { findBudgetCodeInName, findKnownBudgetCode, getKindByBudgetCode, type TaxPaymentKind } from './budgetCodes';
import { getBudgetCode, isTreasuryIban } from './getBudgetCode';

type Row = Pick<StatementRow, 'counterparty' | 'description' | 'counterpartyIban' | 'budgetCode'>;

export interface PayerContext {
  savedAccounts: readonly { kind: TaxKind; iban: string }[];
  hasEmployees: boolean;
}

/** `\b` does not match next to Cyrillic letters. */
function buildWordPattern(alternatives: string): RegExp {
  return new RegExp(`(?:^|[^а-яіїєґ])(?:${alternatives})(?![а-яіїєґ])`);
}

const TAX_NAMES: Record<TaxKind, string> = {
  singleTax: '[єе]дин\\S* ?(?:подат|налог)\\S*|[єе]п',
  military: '(?:військ|воен)\\S* ?(?:зб|сбор)\\S*|вз',
  esv: '[єе]дин\\S* ?(?:соц\\S* ?)?(?:внес|взнос)\\S*|[єе]св',
};
const TAX_NAME_PATTERNS = TAX_KINDS.map((kind) => ({ kind, pattern: buildWordPattern(TAX_NAMES[kind]) }));
const LEADING_TAX_NAME_PATTERN = new RegExp(
  `^[^а-яіїєґa-z]*(?:[соу]плата )?(?:${Object.values(TAX_NAMES).join('|')}|пдфо)(?![а-яіїєґ])`,
);
// «Гук» is also a surname, so the abbreviation counts only before a preposition or a slash-separated name.
// A bare «Податкова» is the user's own label for the recipient of any tax.
const TREASURY_PATTERN =
  /^г?ук(?: [ув] |[ .][^/]*\/|\/)| г?ук ?\/|^(?:державн\S+ |держ\.? ?)?казначейств|казначейськ\S+ служб|дксу|^податкова$/;
const TAX_OFFICE_PATTERN =
  /^(?:гу ?|головне управління )?(?:д[пф][сі]|гнс)(?: [ув] | україни|$)|податков\S+ (?:служб|інспекц)/;
const PAYROLL_PATTERN = buildWordPattern(
  'пдфо|ндфл|з/?п|(?:зарплат|заробітн|заработн|найман|працівник|співробітник)\\S*|на доходи фіз\\S*|оплат\\S+ праці',
);
const OTHER_PAYMENT_PATTERN = buildWordPattern('(?:судов|нерухом|земел|акциз|туристичн)\\S*|додану вартість');
const FINE_PATTERN = buildWordPattern('штраф\\S*|пен[яіюи]|^[*;| ]*121(?!\\d)');

/** «Платник єдиного податку» describes the payer, not the payment. */
const TAX_STATUS_PATTERN = /платник\S* (?:[єе]дин\S*|[єе]п)/;

const NO_CONTEXT: PayerContext = { savedAccounts: [], hasEmployees: false };

function listNamedTaxes(text: string): TaxKind[] {
  const paymentText = text.replace(TAX_STATUS_PATTERN, '');
  return TAX_NAME_PATTERNS.filter(({ pattern }) => pattern.test(paymentText)).map(({ kind }) => kind);
}

function getKindByWording(text: string): TaxPaymentKind | undefined {
  if (PAYROLL_PATTERN.test(text)) return 'payroll';
  const kinds = listNamedTaxes(text);
  if (kinds.length > 0) return kinds.length === 1 ? kinds[0] : 'unknown';
  return OTHER_PAYMENT_PATTERN.test(text) ? 'other' : undefined;
}

const isTaxRecipientName = memoize((counterparty: string) => {
  const name = foldText(counterparty);
  return TREASURY_PATTERN.test(name) || TAX_OFFICE_PATTERN.test(name) || findKnownBudgetCode(name) !== undefined;
});

const startsWithTaxName = memoize((text: string) => LEADING_TAX_NAME_PATTERN.test(foldText(text)));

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
  return startsWithTaxName(counterparty || description);
}

/** Which tax a row pays, given that it is a tax payment. Evidence is taken strongest first. */
export function getTaxPaymentKind(row: Row, { savedAccounts, hasEmployees }: PayerContext): TaxPaymentKind {
  const { counterparty, description, counterpartyIban = '' } = row;
  const purpose = foldText(description);
  // A fine goes to the account of the tax that it concerns, but settles none of that tax.
  if (FINE_PATTERN.test(purpose)) return 'other';

  const matchingAccounts = savedAccounts.filter(({ iban }) => iban === counterpartyIban);
  if (matchingAccounts.length === 1) return matchingAccounts[0].kind;

  const budgetCode =
    getBudgetCode(counterpartyIban) ||
    row.budgetCode ||
    findBudgetCodeInName(counterparty) ||
    findKnownBudgetCode(description);
  if (budgetCode) return getKindByBudgetCode(budgetCode);

  const name = foldText(counterparty);
  // The tax office itself receives only ЄСВ, which for an employer may be the employees'.
  const kindByRecipient = TAX_OFFICE_PATTERN.test(name) && !hasEmployees ? 'esv' : 'unknown';
  return getKindByWording(`${name} ${purpose}`) ?? kindByRecipient;
}

/** The tax that a debit pays or a credit returns; undefined when the counterparty is not a tax recipient. */
export function identifyTaxPayment(row: Row): TaxPaymentKind | undefined {
  return hasTaxRecipient(row) ? getTaxPaymentKind(row, NO_CONTEXT) : undefined;
}

/** Whether a refund returns a tax payment. A rejected transfer comes back from the bank, quoting its purpose. */
export function isTaxRefund(row: Row): boolean {
  return hasTaxRecipient(row) || listNamedTaxes(foldText(row.description)).length > 0;
}
