import { HOME_CURRENCY } from '../money';
import type { StatementRow } from '../transactions/types';
import { getCell, isBlankCell, parseTaxIdCell } from './cells';
import { createCellAligner } from './createCellAligner';
import { createRowReader, type ReadFailure } from './createRowReader';
import { looksLikeOperation } from './findHeader';
import { countHeaderRoles } from './headerVocabulary';
import {
  checkDatedSummary,
  findWrappedText,
  isNonOperationRow,
  isRepeatedHeader,
  type Turnover,
} from './nonOperationRows';
import type { Statement } from './openStatement';
import { addTitleFacts, isAccountTitle, type TitleFacts } from './titles';
import type { Cell, ColumnMapping, ParsedStatement, TableRow } from './types';

const ERROR_TEXT_LENGTH = 80;

/** Accumulates a statement from its table's rows, which must be added in order. */
export function createStatementParser(statement: Statement, columnMapping: ColumnMapping) {
  const { columns } = columnMapping;
  const readRow = createRowReader(statement, columnMapping);
  const alignCells = createCellAligner(statement, columns);
  const result: Omit<ParsedStatement, 'ownerTaxIds' | 'titleAccount'> = {
    columnMapping,
    rows: [],
    rowErrors: [],
    isCurrencyAssumed: false,
  };
  const ownerTaxIdCells = new Set<Cell>();
  const turnover: Turnover = { creditMinor: 0, debitMinor: 0 };
  let title: TitleFacts = {};
  /** What the rows since the last operation say. It applies once a header or an account's title confirms a section. */
  let nextTitle: TitleFacts = {};
  let isInOtherTable = false;
  let hasEarlierHeader = false;
  let rowIndex = -1;
  let lastOperationIndex: number | undefined;

  function applyNextTitle(): void {
    const isOtherAccount = nextTitle.accountIban !== undefined && nextTitle.accountIban !== title.accountIban;
    title = isOtherAccount ? nextTitle : { ...title, currency: nextTitle.currency ?? title.currency };
    result.statedRange ??= nextTitle.range;
    ownerTaxIdCells.add(nextTitle.ownerTaxId ?? '');
  }

  function addTitleRow(cells: Cell[]): void {
    nextTitle = addTitleFacts(nextTitle, cells);
    if (result.rows.length === 0 || isAccountTitle(cells)) applyNextTitle();
  }

  function addRowError({ cells, ...position }: TableRow, { cause, cell }: ReadFailure): void {
    const text = String(cell || cells.filter((value) => value !== '').join('; ')).slice(0, ERROR_TEXT_LENGTH);
    result.rowErrors.push({ ...position, cause, text });
  }

  /** A row up to and including the header. */
  function addLeadingRow(tableRow: TableRow): void {
    if (countHeaderRoles(tableRow.cells) > 0) hasEarlierHeader = true;
    else if (hasEarlierHeader && looksLikeOperation(tableRow.cells)) addRowError(tableRow, { cause: 'otherTable' });
    else addTitleRow(tableRow.cells);
  }

  function addUnreadRow(tableRow: TableRow, failure: ReadFailure): void {
    const { cells } = tableRow;
    const wrappedText = lastOperationIndex === rowIndex - 1 ? findWrappedText(cells, columns) : undefined;
    if (wrappedText) {
      const row = result.rows[result.rows.length - 1];
      row.description = `${row.description} ${wrappedText}`.trim();
      lastOperationIndex = rowIndex;
    } else if (!looksLikeOperation(cells) && countHeaderRoles(cells) > 0) {
      isInOtherTable = !isRepeatedHeader(cells, statement, columns);
      applyNextTitle();
    } else if (isNonOperationRow(cells, columns, turnover)) {
      addTitleRow(cells);
    } else {
      addRowError(tableRow, failure);
    }
  }

  function addOperation(tableRow: TableRow, row: StatementRow): void {
    const verdict = checkDatedSummary(row, turnover);
    if (row.amountMinor === 0 || verdict === 'summary') return;
    if (verdict === 'possibleTotal') return addRowError(tableRow, { cause: verdict });
    result.rows.push(row);
    lastOperationIndex = rowIndex;
    turnover[row.amountMinor > 0 ? 'creditMinor' : 'debitMinor'] += Math.abs(row.amountMinor);
    nextTitle = {};
  }

  return {
    addRow(tableRow: TableRow): void {
      rowIndex += 1;
      if (tableRow.cells.every(isBlankCell)) return;
      if (rowIndex < statement.firstDataIndex) return addLeadingRow(tableRow);
      if (isInOtherTable) return addUnreadRow(tableRow, { cause: 'otherTable' });
      const cells = alignCells(tableRow.cells);
      if (!cells) return addUnreadRow(tableRow, { cause: 'extraCells' });
      const reading = readRow(cells, title);
      if ('cause' in reading) return addUnreadRow({ ...tableRow, cells }, reading);
      result.isCurrencyAssumed ||= reading.isCurrencyAssumed;
      ownerTaxIdCells.add(getCell(cells, columns.ownerTaxId));
      addOperation(tableRow, reading.row);
    },
    getResult(): ParsedStatement {
      return {
        ...result,
        titleAccount: {
          accountIban: title.accountIban,
          currency: columnMapping.currency ?? title.currency ?? HOME_CURRENCY,
        },
        ownerTaxIds: [...new Set([...ownerTaxIdCells].flatMap((cell) => parseTaxIdCell(cell) ?? []))],
      };
    },
  };
}
