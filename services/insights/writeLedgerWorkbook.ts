import * as XLSX from 'xlsx';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { LEDGER_AMOUNT_FIELDS, type LedgerAmounts } from '@/domain/insights/ledger';
import { i18n } from '@/locales/i18n';
import type { DayRow, LedgerDocument } from './ledgerDocument';

/** A string becomes a text cell, which a spreadsheet never evaluates. */
type Cell = XLSX.CellObject | string | undefined;

/** Widths are in characters. */
const COLUMNS = [
  { name: 'date', width: 34 },
  ...LEDGER_AMOUNT_FIELDS.map((name) => ({ name, width: 18 })),
  { name: 'foreignAmount', width: 17 },
  { name: 'currency', width: 9 },
  { name: 'rate', width: 13 },
  { name: 'counterparties', width: 70 },
] as const;

const TEXT_COLUMN_NAMES: string[] = ['currency', 'counterparties'];
const EXCEL_EPOCH_DATE = '1899-12-30';

/** A day number, not a `Date`, so that the phone's time zone cannot shift it. */
function createDateCell(date: IsoDate): Cell {
  return { t: 'n', v: countDaysBetween(EXCEL_EPOCH_DATE, date), z: 'dd\\.mm\\.yyyy' };
}

/** xlsx writes no alignment, but a number format that fills the cell with spaces has the same effect. */
function createRightAlignedCell(text: string): Cell {
  return { t: 's', v: text, z: '* @_)' };
}

function createAmountCell(amountMinor: number): Cell {
  return { t: 'n', v: amountMinor / 100, z: '#,##0.00_)' };
}

function listAmountCells(amounts: LedgerAmounts | undefined): Cell[] {
  return LEDGER_AMOUNT_FIELDS.map((field) => amounts && createAmountCell(amounts[field]));
}

function listDayCells({ date, amounts, foreignAmount, counterparties }: DayRow, missingRateText: string): Cell[] {
  const rateCell: Cell = foreignAmount?.rate
    ? { t: 'n', v: Number(foreignAmount.rate), z: '0.0000##_)' }
    : createRightAlignedCell(missingRateText);
  return [
    createDateCell(date),
    ...listAmountCells(amounts),
    foreignAmount && createAmountCell(foreignAmount.amountMinor),
    foreignAmount?.currency,
    foreignAmount && rateCell,
    counterparties,
  ];
}

export function writeLedgerWorkbook({ language, title, owner, warning, rows }: LedgerDocument): Uint8Array {
  const t = i18n.getFixedT(language);
  const missingRateText = t('insights.ledger.missingRate');
  const tableRows = rows.flatMap((row, index): Cell[][] => {
    if (row.kind === 'day') return [listDayCells(row, missingRateText)];
    const cells = [row.title, ...listAmountCells(row.amounts)];
    // xlsx writes no bold text, so an empty row sets the totals apart from the next month.
    return rows.at(index + 1)?.kind === 'day' ? [cells, []] : [cells];
  });

  const headings = COLUMNS.map(({ name }) => {
    const heading = t(`insights.document.columns.${name}`);
    return TEXT_COLUMN_NAMES.includes(name) ? heading : createRightAlignedCell(heading);
  });
  const sheet = XLSX.utils.aoa_to_sheet([[title], [owner], [warning], headings, ...tableRows]);
  sheet['!cols'] = COLUMNS.map(({ width }) => ({ wch: width }));
  const workbook = XLSX.utils.book_new(sheet, t('insights.ledger.title'));
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}
