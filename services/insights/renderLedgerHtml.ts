import { splitIntoBatches } from '@/domain/collections';
import { LEDGER_AMOUNT_FIELDS, type LedgerAmounts } from '@/domain/insights/ledger';
import { toDecimalString } from '@/domain/money';
import { i18n } from '@/locales/i18n';
import { escapeHtml } from '@/utils/escapeHtml';
import { formatDecimal, formatNumericDate } from '@/utils/format';
import type { DayRow, LedgerDocument, TotalRow } from './ledgerDocument';

/** In points. */
export const A4_PAGE_SIZE = { width: 595, height: 842 };

/** iOS repeats no table header after a page break, so rows have a fixed height and each page is its own table. */
const ROWS_PER_PAGE = 30;

/** Widths are percentages. */
const COLUMNS = [
  { name: 'date', width: 9 },
  { name: 'counterparties', width: 28 },
  ...LEDGER_AMOUNT_FIELDS.map((name) => ({ name, width: 11 })),
  { name: 'foreignAmount', width: 12 },
  { name: 'rate', width: 7 },
] as const;

const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  body { margin: 0; font: 9px/11px Helvetica, Roboto, Arial, sans-serif; -webkit-print-color-adjust: exact; }
  section { padding: 36px 32px 0; }
  section + section { page-break-before: always; }
  header { display: flex; justify-content: space-between; align-items: baseline; }
  h1 { margin: 0; font-size: 16px; line-height: 22px; }
  p { margin: 2px 0; font-size: 11px; line-height: 14px; }
  table { width: 100%; margin-top: 10px; border-collapse: collapse; table-layout: fixed; }
  th, td { height: 26px; padding: 0 4px; border-bottom: 1px solid lightgray; text-align: right; }
  th { border-top: 1px solid black; border-bottom-color: black; }
  th:nth-child(-n + 2), .text { text-align: left; }
  .text div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere; }
  .monthTotal { font-weight: bold; background: whitesmoke; }
  .total { font-weight: bold; background: gainsboro; }
`;

const formatAmount = (amountMinor: number) => formatDecimal(toDecimalString(amountMinor));

function renderTextCell(text: string, columnCount = 1): string {
  return `<td class="text" colspan="${columnCount}"><div>${escapeHtml(text)}</div></td>`;
}

function renderNumberCells(amounts: LedgerAmounts | undefined, foreignTexts = ['', '']): string {
  const amountTexts = LEDGER_AMOUNT_FIELDS.map((field) => (amounts ? formatAmount(amounts[field]) : ''));
  return [...amountTexts, ...foreignTexts].map((text) => `<td>${escapeHtml(text)}</td>`).join('');
}

function renderCells(row: DayRow | TotalRow, missingRateText: string): string {
  if (row.kind !== 'day') return renderTextCell(row.title, 2) + renderNumberCells(row.amounts);
  const { date, amounts, foreignAmount, counterparties = '' } = row;
  const foreignTexts = foreignAmount && [
    `${formatAmount(foreignAmount.amountMinor)} ${foreignAmount.currency}`,
    foreignAmount.rate ? formatDecimal(foreignAmount.rate) : missingRateText,
  ];
  return (
    renderTextCell(formatNumericDate(date)) + renderTextCell(counterparties) + renderNumberCells(amounts, foreignTexts)
  );
}

export function renderLedgerHtml({ language, title, owner, warning, rows }: LedgerDocument): string {
  const t = i18n.getFixedT(language);
  const missingRateText = t('insights.ledger.missingRate');
  const headings = COLUMNS.map(
    ({ name, width }) => `<th style="width: ${width}%">${t(`insights.document.columns.${name}`)}</th>`,
  );
  const tableRows = rows.map((row) => `<tr class="${row.kind}">${renderCells(row, missingRateText)}</tr>`);

  const pages = splitIntoBatches(tableRows, ROWS_PER_PAGE).map(
    (pageRows, pageIndex, { length: pageCount }) => `
      <section>
        <header>
          <h1>${escapeHtml(title)}</h1>
          <span>${t('insights.document.page', { pageNumber: pageIndex + 1, pageCount })}</span>
        </header>
        <p>${escapeHtml(owner)}</p>
        ${warning ? `<p><em>${escapeHtml(warning)}</em></p>` : ''}
        <table><thead><tr>${headings.join('')}</tr></thead><tbody>${pageRows.join('')}</tbody></table>
      </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="${language}">
      <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>
      <body>${pages.join('')}</body>
    </html>`;
}
