import { memoize } from '../memoize';
import { foldText } from '../text';
import type { Cell, ColumnRole } from './types';

/** A role, or a kind of value whose holder the header leaves open, or a column that must not be mistaken for one. */
export type HeaderKind = ColumnRole | 'taxId' | 'iban' | 'name' | 'ignored';

export interface HeaderMeaning {
  kind: HeaderKind;
  /** Among columns of one kind, the lowest rank wins. */
  rank: number;
}

const COUNTERPARTY = /контраг|корр?есп|counter ?part|correspondent|\bkor\b|payee|merchant|партнер|від кого|^кому/;
const PAYER = /платник|плательщик|відправник|отправител|payer|sender|remitter/;
const RECIPIENT = /отримувач|одержувач|получател|бенефіціар|recipient|beneficiary|receiver/;
const OWNER = /(^| )(ваш|наш|власн|мій|our |own|my )|^db iban$/;
const TAX_ID =
  /[єе][дг]рпоу|рнокпп|окпо|дрфо|(^|[ /])(іпн|инн|код)|ід\.? ?код|податковий номер|okpo|edrpou|\btax\b|\b(tin|inn|code)\b/;
const ACCOUNT = /рахун|сч[её]т|iban|account|\bacc?\b/;
const DATE = /дата|\bdat[ae]\b|^день$|^(datetime|timestamp)$/;
const CREDIT =
  /кредит|зарахуван|зараховано|зачислен|надходжен|поступлен|прих[іо]д|прибут|дох[іо]д|credit|\b(cr|ct)\b|^кт$|(money|paid) in|inflow|deposit|income/;
const DEBIT = /дебет|списан|витрат|видат|расход|debit|\b(db|dt|dr)\b|^дт$|(money|paid) out|outflow|withdraw|expense/;
const AMOUNT = /(^| )сумм?[аи]|amount|\b(sum|summa|suma|amt)\b/;
export const REFUND_PATTERN = /^((сумм?а|amount) )?(поверн|возвр|refund)/;
const CURRENCY = /валют|currency|\b(cur|ccy)\b/;
const HRYVNIA = /грн|гривн|uah|нац/;
const OPERATION = /операц|транзакц|платеж|transaction|operation|original/;
const ACCOUNT_CURRENCY = /валют\S* (рахун|карт|сч[её]т)|(account|card) currency/;

/**
 * The first rule whose patterns all match decides. Order therefore matters: `Сума комісій` is ignored before it can be
 * an amount, and `Рахунок контрагента` is an IBAN before it can be a name.
 */
const RULES: [kind: HeaderKind, rank: number, ...patterns: RegExp[]][] = [
  ['ignored', 0, /залиш|остат|сальдо|баланс|balance|\b[ro]st\b|еквівал|эквивал|equivalent|\beq\b|покрит|покрыт/],
  ['amount', 1, AMOUNT, / [зс] (пдв|ндс)/],
  ['ignored', 0, /коміс|комисс|\bfees?\b|commission|[кc][еэ]шбек|cashback|курс|\brate\b|пдв|ндс|\bvat\b|фактичн|архів/],
  ['date', 3, DATE, /документ|\bdoc|створен|создан|created|started| d$/],
  ['date', 2, DATE, /валютув|валютир|value/],
  ['date', 0, DATE, /провед|провод|posting|posted|booking|completed/],
  ['date', 1, DATE],
  ['ignored', 0, /мфо|\b(mfo|bic|swift)\b|банк|bank|id нбу|надавач/],
  ['direction', 0, DEBIT, CREDIT, /^(?!.*(сумм?а|amount))/],
  ['direction', 0, /^(д ?\/? ?к|дт ?\/ ?кт|d ?\/? ?[kc]|[cd]r ?\/ ?[cd]r)$|напрям|направлен|direction/],
  ['amount', 1, DEBIT, CREDIT],
  [
    'ignored',
    0,
    /^(db|cr) sum|ліміт|limit|(дебет|кредит|debit|credit).*(iban|name)|^cr iban$|^(рахунок|сч[её]т) (за )?(дебет|кредит)/,
  ],
  ['ignored', 0, REFUND_PATTERN],
  ['accountIban', 0, OWNER, ACCOUNT, /^(?!назва)/],
  ['credit', 1, CREDIT, HRYVNIA],
  ['debit', 1, DEBIT, HRYVNIA],
  ['credit', 0, CREDIT],
  ['debit', 0, DEBIT],
  ['amount', 0, AMOUNT, ACCOUNT_CURRENCY],
  ['operationAmount', 0, AMOUNT, CURRENCY, OPERATION],
  ['operationAmount', 0, AMOUNT, /original/],
  ['amount', 3, AMOUNT, HRYVNIA],
  ['amount', 2, AMOUNT, OPERATION],
  ['amount', 1, AMOUNT],
  ['currency', 0, ACCOUNT_CURRENCY],
  ['operationCurrency', 0, CURRENCY, OPERATION],
  ['currency', 1, CURRENCY],
  ['mcc', 0, /^(код )?(mcc|мсс)/],
  ['ownerTaxId', 0, OWNER, TAX_ID],
  ['ignored', 0, OWNER],
  ['counterpartyIban', 0, COUNTERPARTY, ACCOUNT],
  ['counterpartyTaxId', 0, COUNTERPARTY, TAX_ID],
  ['counterparty', 0, COUNTERPARTY],
  ['counterpartyIban', 0, PAYER, RECIPIENT, ACCOUNT],
  ['counterpartyTaxId', 0, PAYER, RECIPIENT, TAX_ID],
  ['counterparty', 0, PAYER, RECIPIENT],
  ['payerIban', 0, PAYER, ACCOUNT],
  ['payerTaxId', 0, PAYER, TAX_ID],
  ['payer', 0, PAYER],
  ['recipientIban', 0, RECIPIENT, ACCOUNT],
  ['recipientTaxId', 0, RECIPIENT, TAX_ID],
  ['recipient', 0, RECIPIENT],
  ['description', 0, /признач|назнач|purpose/],
  ['description', 1, /детал|опис|зміст|содержан|підстав|descri|detail|narrat/],
  ['description', 2, /коммент|комент|приміт|примеч|comment|memo|note|payment reference/],
  ['status', 0, /статус|^стан( |$)|status|^state$/],
  ['direction', 1, /^(тип|вид|операці[яї]|операция|ознака)( |$)|\btype\b/],
  ['ignored', 0, /код (операц|докум)|^(час|время|time)( |$)|категор|category/],
  ['iban', 0, ACCOUNT],
  ['taxId', 0, TAX_ID],
  ['ignored', 0, /№|номер|документ|референс|ідентифікатор|карт|\b(no|nd|id|ref|reference|numb|number|card)\b/],
  ['name', 0, /назва|найменуван|наименован|клієнт|клиент|^піб$|^фио$|\b(name|client|customer)\b/],
];

const MAX_HEADER_LENGTH = 120;

export const interpretHeader = memoize((cell: Cell): HeaderMeaning | undefined => {
  // Digits mark a title such as `Дата формування: 01.07.2026`, or a value.
  if (typeof cell === 'number' || cell === '' || cell.length > MAX_HEADER_LENGTH || /\d{4}|\d[.,]\d/.test(cell))
    return undefined;
  const text = foldText(cell.replace(/([a-z]{2})([A-Z])/g, '$1 $2').replace(/_/g, ' '));
  const rule = RULES.find(([, , ...patterns]) => patterns.every((pattern) => pattern.test(text)));
  return rule && { kind: rule[0], rank: rule[1] };
});

const AMOUNT_KINDS: HeaderKind[] = ['amount', 'operationAmount', 'credit', 'debit'];

/** The count of distinct kinds that `cells` name, or 0 unless they name both a date and an amount. */
export function countHeaderRoles(cells: readonly Cell[]): number {
  const kinds = new Set(cells.flatMap((cell) => interpretHeader(cell)?.kind ?? []));
  return kinds.has('date') && AMOUNT_KINDS.some((kind) => kinds.has(kind)) ? kinds.size : 0;
}
