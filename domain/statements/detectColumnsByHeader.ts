import { sortBy } from '../collections';
import { getCell, isAmountCell, isDateCell, parseDirectionCell, parseDirectionWord, parseIbanCell } from './cells';
import {
  areComplementary,
  countDistinctCells,
  getAmounts,
  getFilledCells,
  hasMostly,
  type SampleRows,
} from './columnSamples';
import type { TableHeader } from './findHeader';
import { interpretHeader, type HeaderKind, type HeaderMeaning } from './headerVocabulary';
import { COLUMN_ROLES, type Columns } from './types';

interface NamedColumn extends HeaderMeaning {
  index: number;
}

/** False where the cells contradict the header, as under a `Тип` that holds `Покупка` and no direction. */
function hasFittingCells({ kind, rank, index }: NamedColumn, rows: SampleRows): boolean {
  if (kind === 'direction') return rank === 0 || getFilledCells(rows, index).some(parseDirectionWord);
  if (kind === 'date') return rows.length === 0 || getFilledCells(rows, index).some(isDateCell);
  if (kind === 'currency') return hasMostly(rows, index, (cell) => !isAmountCell(cell) || Number(cell) < 1000);
  if (/iban$/i.test(kind))
    return getFilledCells(rows, index).length === 0 || getFilledCells(rows, index).some(parseIbanCell);
  return true;
}

function resolveAmountColumns(columns: Columns, { headers, sampleRows }: TableHeader): void {
  if (columns.credit !== undefined && columns.debit !== undefined) {
    delete columns.amount;
  } else if (columns.amount !== undefined) {
    delete columns.credit;
    delete columns.debit;
  } else if (columns.operationAmount !== undefined) {
    columns.amount = columns.operationAmount;
    delete columns.operationAmount;
  } else if (
    columns.direction !== undefined &&
    hasMostly(sampleRows, columns.direction, (cell) => isAmountCell(cell) && !parseDirectionCell(cell))
  ) {
    // `Дебет/Кредит` can also head one signed amount.
    columns.amount = columns.direction;
    delete columns.direction;
  }

  const { amount, direction } = columns;
  // One header cell that spans two columns has credits under its first.
  if (amount !== undefined && headers[amount + 1] === '' && areComplementary(sampleRows, amount, amount + 1)) {
    const isDebitFirst = getAmounts(sampleRows, amount).some((value) => value < 0);
    [columns.credit, columns.debit] = isDebitFirst ? [amount + 1, amount] : [amount, amount + 1];
    delete columns.amount;
  }
  const isSigned = getAmounts(sampleRows, amount).some((value) => value < 0);
  const hasOtherWords = sampleRows.some((cells) => !parseDirectionCell(getCell(cells, direction)));
  if (columns.amount === undefined || (isSigned && hasOtherWords)) delete columns.direction;
}

/** Beside an operation amount, a bare `Валюта` is the operation's. With no such amount there is only one currency. */
function resolveCurrencyColumns(columns: Columns, namedColumns: NamedColumn[]): void {
  const isBare = namedColumns.some(({ index, rank }) => index === columns.currency && rank > 0);
  if (columns.operationAmount !== undefined && columns.operationCurrency === undefined && isBare) {
    columns.operationCurrency = columns.currency;
    delete columns.currency;
  } else if (columns.operationAmount === undefined && columns.operationCurrency !== undefined) {
    const [, secondAmount] = namedColumns.filter(({ kind, rank }) => kind === 'amount' && rank < 3);
    if (secondAmount) {
      columns.operationAmount = secondAmount.index;
    } else {
      columns.currency ??= columns.operationCurrency;
      delete columns.operationCurrency;
    }
  }
}

/** A lone `Отримувач` or `Назва` is the counterparty, unless it is the owner's name repeated on every credit. */
function resolveCounterpartyColumn(columns: Columns, nameIndex: number | undefined, rows: SampleRows): void {
  const { counterparty, payer, recipient } = columns;
  if (counterparty !== undefined || (payer !== undefined && recipient !== undefined)) return;
  const index = payer ?? recipient ?? nameIndex;
  const amounts = getAmounts(rows, columns.amount ?? columns.credit);
  const creditRows = rows.filter((_, rowIndex) => amounts[rowIndex] > 0);
  const isOwnerName =
    index !== payer && countDistinctCells(index === recipient ? creditRows : rows, index) === 1 && rows.length > 1;
  if (index === undefined || isOwnerName) return;
  columns.counterparty = index;
  delete columns.payer;
  delete columns.recipient;
}

const IDENTIFIER_ROLES = [
  { kind: 'iban', ownerRole: 'accountIban', counterpartyRole: 'counterpartyIban' },
  { kind: 'taxId', ownerRole: 'ownerTaxId', counterpartyRole: 'counterpartyTaxId' },
] as const;

/** A bare `Рахунок` or `ЄДРПОУ` is the owner's in some layouts and the counterparty's in others. */
function resolveBareIdentifiers(columns: Columns, namedColumns: NamedColumn[], rows: SampleRows): void {
  const nameIndex = columns.counterparty ?? columns.description;
  for (const { kind, ownerRole, counterpartyRole } of IDENTIFIER_ROLES) {
    for (const { index } of namedColumns.filter((column) => column.kind === kind)) {
      const filledRows = rows.filter((cells) => getCell(cells, index) !== '');
      // The owner's value is on every row, and repeats across counterparties.
      const isShared =
        filledRows.length === rows.length && countDistinctCells(rows, index) * 2 <= countDistinctCells(rows, nameIndex);
      const isOwners = columns[counterpartyRole] !== undefined || (columns[ownerRole] === undefined && isShared);
      if (isOwners) columns[ownerRole] ??= index;
      else if (columns[ownerRole] !== undefined || columns.counterparty !== undefined) {
        const isBesideName = Math.abs(index - (nameIndex ?? index)) <= 2;
        if (isBesideName || columns[ownerRole] !== undefined || countDistinctCells(rows, index) > 1)
          columns[counterpartyRole] = index;
      }
    }
  }
}

/** Assigns roles by the header's words, with the cells as a check. */
export function detectColumnsByHeader(header: TableHeader): Columns {
  const { headers, sampleRows } = header;
  const namedColumns = sortBy(
    headers.flatMap((text, index) => {
      const meaning = interpretHeader(text);
      return meaning ? { ...meaning, index } : [];
    }),
    ({ rank }) => rank,
  ).filter((column) => hasFittingCells(column, sampleRows));
  const findIndex = (kind: HeaderKind) => namedColumns.find((column) => column.kind === kind)?.index;

  const columns: Columns = {};
  for (const role of COLUMN_ROLES) {
    if (findIndex(role) !== undefined) columns[role] = findIndex(role);
  }
  resolveAmountColumns(columns, header);
  resolveCurrencyColumns(columns, namedColumns);
  resolveCounterpartyColumn(columns, findIndex('name'), sampleRows);
  resolveBareIdentifiers(columns, namedColumns, sampleRows);
  return columns;
}
