import { sortBy, sumBy } from '../collections';
import { isValidCompanyCode, isValidTaxId } from '../identifiers';
import { getCell, isAmountCell, isDateCell, isDateText, parseDirectionWord, parseIbanCell } from './cells';
import {
  areComplementary,
  countDistinctCells,
  getAmounts,
  getFilledCells,
  hasMostly,
  type SampleRows,
} from './columnSamples';
import { ACCOUNT_CURRENCIES } from './currencies';
import type { TableHeader } from './findHeader';
import { interpretHeader } from './headerVocabulary';
import type { Cell, ColumnRole, Columns } from './types';

const LEGAL_FORM_PATTERN = /(^|\s)(тов|фоп|пп|ат|пат|прат|дп|гук|ооо|llc|ltd|inc|gmbh)(\s|$)/i;

function hasLegalForm(cell: Cell): boolean {
  return LEGAL_FORM_PATTERN.test(String(cell));
}

function isTaxIdCell(cell: Cell): boolean {
  return isValidTaxId(String(cell)) || isValidCompanyCode(String(cell));
}

/** Whether the column changes from row to row by the amounts of the other, in either row order. */
function isRunningBalance(rows: SampleRows, columnIndex: number, amountIndex: number): boolean {
  const balances = getAmounts(rows, columnIndex);
  const amounts = getAmounts(rows, amountIndex).map(Math.abs);
  const steps = balances.slice(1).map((balance, index) => Math.abs(balance - balances[index]));
  return steps.length > 0 && steps.every((step, index) => step === amounts[index] || step === amounts[index + 1]);
}

function findAmountColumns(rows: SampleRows, indexes: number[]): Columns {
  const numericIndexes = indexes.filter(
    (index) => hasMostly(rows, index, isAmountCell) && !hasMostly(rows, index, isTaxIdCell),
  );
  const candidates = sortBy(
    numericIndexes.filter(
      (index) => !numericIndexes.some((other) => other !== index && isRunningBalance(rows, index, other)),
    ),
    // Document numbers and bank codes have neither a sign nor a fraction.
    (index) => (getAmounts(rows, index).some((amount) => amount < 0) ? 0 : 1),
    (index) => (getFilledCells(rows, index).some((cell) => /[.,]/.test(String(cell))) ? 0 : 1),
  );
  for (const debit of candidates) {
    const credit = candidates.find((index) => index !== debit && areComplementary(rows, debit, index));
    if (credit !== undefined) return { debit, credit };
  }
  return candidates.length > 0 ? { amount: candidates[0] } : {};
}

/** Completes `namedColumns` from the cells of the columns whose header is absent or unknown. */
export function detectColumnsByContents({ headers, sampleRows: rows }: TableHeader, namedColumns: Columns): Columns {
  const columns = { ...namedColumns };
  const unknownIndexes = [...headers.keys()].filter((index) => !interpretHeader(headers[index]));
  const getFreeIndexes = () => unknownIndexes.filter((index) => !Object.values(columns).includes(index));
  const findIndexes = (predicate: (cell: Cell) => unknown) =>
    getFreeIndexes().filter((index) => hasMostly(rows, index, predicate));
  const isVaried = (index: number) => countDistinctCells(rows, index) > 1;
  function assignRole(role: ColumnRole, [index]: (number | undefined)[]): void {
    if (index !== undefined) columns[role] ??= index;
  }

  assignRole('date', [...findIndexes(isDateText), ...findIndexes(isDateCell)]);
  if ((columns.amount ?? columns.credit ?? columns.debit) === undefined)
    Object.assign(columns, findAmountColumns(rows, getFreeIndexes()));
  const knownSide = columns.credit ?? columns.debit;
  if (knownSide !== undefined) {
    const otherSides = getFreeIndexes().filter((index) => areComplementary(rows, knownSide, index));
    assignRole(columns.credit === undefined ? 'credit' : 'debit', otherSides);
  } else if (rows.length > 0 && getAmounts(rows, columns.amount).every((amount) => amount >= 0)) {
    assignRole(
      'direction',
      getFreeIndexes().filter((index) => rows.every((cells) => parseDirectionWord(getCell(cells, index)))),
    );
  }
  assignRole(
    'currency',
    findIndexes((cell) => ACCOUNT_CURRENCIES.includes(String(cell))),
  );
  if ((columns.counterparty ?? columns.payer) !== undefined) return columns;
  if (columns.description !== undefined) {
    assignRole('counterparty', findIndexes(hasLegalForm).filter(isVaried));
    return columns;
  }

  assignRole('counterpartyIban', findIndexes(parseIbanCell).filter(isVaried));
  assignRole('counterpartyTaxId', findIndexes(isTaxIdCell).filter(isVaried));
  const textIndexes = sortBy(
    findIndexes((cell) => /[a-zа-яіїє]{3}/i.test(String(cell)) && !isDateCell(cell)),
    (index) => (isVaried(index) ? 0 : 1),
    (index) => -getFilledCells(rows, index).filter(hasLegalForm).length,
  );
  assignRole('counterparty', textIndexes);
  assignRole(
    'description',
    sortBy(textIndexes.slice(1), (index) => -sumBy(getFilledCells(rows, index), (cell) => String(cell).length)),
  );
  return columns;
}
