import type { DateRange } from '../dates';
import { foldText } from '../text';
import { findCurrency, parseCurrencyCell } from './currencies';
import { parseDateCell } from './parseDateCell';
import type { Cell } from './types';

/** What the rows above a header say about the table below it. */
export interface TitleFacts {
  accountIban?: string;
  currency?: string;
  ownerTaxId?: string;
  range?: DateRange;
}

const DATE = String.raw`(\d{2}\.\d{2}\.\d{4}|\d{4}-\d{2}-\d{2})`;
const RANGE_PATTERN = new RegExp(String.raw`${DATE}(?: [\d:]{5,8})?(?: ?р\.)? ?(?:[-–—]|по|до|to) ?${DATE}`);
const SUMMARY_LABEL_PATTERN = new RegExp(
  [
    String.raw`^#?(разом|в?[ус]?сього|підсум(ок|ки)|итого?|всего|оборот[иы]?|(grand |sub)?totals?|turnover|кількість|sum|перенесення залишку`,
    String.raw`|((вхідн|вихідн|початков|кінцев|входящ|исходящ)\S* |(opening|closing) )?(залишок|остаток|сальдо|balance))`,
    String.raw`([^a-zа-яіїє]*$|:| (за|по|на|for|at|on|оборот\S*|операці\S*|надходж\S*|списан\S*|дебет\S*|кредит\S*|debits?|credits?)( |:|$))`,
  ].join(''),
);
const ACCOUNT_TITLE_PATTERN =
  /^((поточний |номер )?рахун|виписка|валюта|сч[её]т|выписка|account|statement|currency|iban)/;
const ACCOUNT_NUMBER_PATTERN = /(рахун|сч[её]т|account)\S* (№ ?)?26\d{6}/;

/** Whether `text` labels a total or a balance. A name such as `Разом ТОВ` does not. */
export function isSummaryLabel(text: string): boolean {
  return SUMMARY_LABEL_PATTERN.test(foldText(text));
}

/** Whether the row starts another account's section even with no header after it. */
export function isAccountTitle(cells: readonly Cell[]): boolean {
  return ACCOUNT_TITLE_PATTERN.test(foldText(cells.join(' ')));
}

function findRange(text: string): DateRange | undefined {
  const [startDate, endDate] =
    RANGE_PATTERN.exec(text)
      ?.slice(1)
      .map((date) => parseDateCell(date)) ?? [];
  return startDate && endDate && startDate <= endDate ? { startDate, endDate } : undefined;
}

/** A currency's number follows the account's as `(840)`, `/840` or `.840`. */
function findAccountCurrency(text: string): string | undefined {
  return parseCurrencyCell(/(?:\d ?\(|\d{8}[./])(\d{3})(?!\d)/.exec(text)?.[1] ?? '') ?? findCurrency(text);
}

/** Returns `facts` with what the title row `cells` adds to them. */
export function addTitleFacts(facts: TitleFacts, cells: readonly Cell[]): TitleFacts {
  const text = foldText(cells.join(' '));
  const accountIban = /ua\d{2}( ?\d){25}/.exec(text)?.[0].replace(/ /g, '').toUpperCase();
  const labelledCurrency = /(?:валюта|currency)(?: рахунку| счета)?[: ]+([a-z]{3}|\d{3})\b/.exec(text)?.[1];
  const namesAccount = accountIban !== undefined || isAccountTitle(cells) || ACCOUNT_NUMBER_PATTERN.test(text);
  return {
    accountIban: accountIban ?? facts.accountIban,
    currency:
      parseCurrencyCell(labelledCurrency ?? '') ??
      (namesAccount ? findAccountCurrency(text) : undefined) ??
      facts.currency,
    // Ten digits only: an eight-digit code in a title is the bank's own.
    ownerTaxId: /(?:рнокпп|іпн|инн|[єе][дг]рпоу|код|tax id)\D{0,12}(\d{10})(?!\d)/.exec(text)?.[1] ?? facts.ownerTaxId,
    range: facts.range ?? findRange(text),
  };
}
