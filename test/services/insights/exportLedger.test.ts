import * as XLSX from 'xlsx';
import { shiftDays } from '@/domain/dates';
import { getYearRange } from '@/domain/periods';
import { exportLedger } from '@/services/insights/exportLedger';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createPaidEnvironment } from '../../support/insights';

const DOLLAR_RECEIPT = { date: '2026-03-07', amountMinor: 100_00, currency: 'USD' };
const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

async function exportFile({ dependencies, profile, phone }, format, request = {}) {
  await exportLedger(dependencies, { profileId: profile.id, range: MARCH, language: 'uk', format, ...request });
  return phone.sharedFiles.at(-1);
}

async function exportSheet(rows) {
  const { bytes } = await exportFile(await createPaidEnvironment(rows), 'xlsx');
  return XLSX.read(bytes, { cellStyles: true }).Sheets['Книга доходів'];
}

async function exportHtml(rows, options = {}) {
  const { bytes } = await exportFile(await createPaidEnvironment(rows, options), 'pdf', { range: getYearRange(2026) });
  return Buffer.from(bytes).toString();
}

describe('workbook', () => {
  it('names the period, the proprietor and the tax ID', async () => {
    expect(await exportSheet([])).toMatchObject({
      A1: { v: 'Книга обліку доходів за березень 2026' },
      A2: { v: 'ФОП Тестенко Сергій Іванович, РНОКПП 9900000114' },
    });
  });

  it('writes the date, amounts and rate as numbers', async () => {
    expect(await exportSheet([DOLLAR_RECEIPT])).toMatchObject({
      A5: { t: 'n', v: 46_088, w: '07.03.2026' },
      E5: { t: 'n', v: 4380.69 },
      F5: { t: 'n', v: 100 },
      G5: { v: 'USD' },
      H5: { t: 'n', v: 43.8069 },
    });
  });

  it('gives a second currency its own row without repeating the income', async () => {
    const sheet = await exportSheet([DOLLAR_RECEIPT, { ...DOLLAR_RECEIPT, currency: 'EUR' }]);

    expect([sheet.G5.v, sheet.G6.v, sheet.E6]).toEqual(['EUR', 'USD', undefined]);
  });

  it('marks a receipt without a rate and warns about the totals', async () => {
    expect(await exportSheet([{ ...DOLLAR_RECEIPT, currency: 'SEK' }])).toMatchObject({
      A3: { v: expect.stringContaining('надходження без курсу не враховано') },
      H5: { v: 'немає курсу' },
    });
  });

  it('keeps a counterparty that looks like a formula as text', async () => {
    const { I5: cell } = await exportSheet([{ date: '2026-03-07', counterparty: '=SUM(A1)' }]);

    expect([cell.t, cell.v, cell.f]).toEqual(['s', '=SUM(A1)', undefined]);
  });

  it('lists the three largest counterparties of a day and counts the rest', async () => {
    const rows = [1, 2, 3, 4, 5].map((index) => ({
      date: '2026-03-07',
      counterparty: `ТОВ ${index}`,
      amountMinor: index * 100_00,
    }));

    expect((await exportSheet(rows)).I5.v).toBe('ТОВ 5; ТОВ 4; ТОВ 3 та ще 2');
  });
});

describe('PDF', () => {
  it('repeats the proprietor and the column headings on each page', async () => {
    const html = await exportHtml(Array.from({ length: 60 }, (_, index) => ({ date: shiftDays('2026-03-01', index) })));

    const pages = html.split('<section>').slice(1);

    expect(pages).toEqual(Array(3).fill(expect.stringMatching(/РНОКПП 9900000114.*Готівка, грн/s)));
  });

  it('keeps markup in names as text', async () => {
    const html = await exportHtml([{ counterparty: '<b>' }], { name: '<i>Тестенко Сергій' });

    expect(html).toContain('&#60;b&#62;');
    expect(html).not.toMatch(/<[bi]>/);
  });
});

it('reports progress after each month', async () => {
  const environment = await createPaidEnvironment([{ date: '2026-05-04' }, { date: '2026-06-04' }, {}]);
  const fractions = [];

  await exportFile(environment, 'pdf', {
    range: getYearRange(2026),
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('refuses a free user', async () => {
  const environment = await createPaidEnvironment();
  await environment.account.setPaidAccess(false);

  await expect(exportFile(environment, 'xlsx')).rejects.toMatchObject({ code: 'insights.errors.paidOnly' });
});

it('refuses a range before registration', async () => {
  const environment = await createPaidEnvironment([], { regDate: '2026-04-01' });

  await expect(exportFile(environment, 'pdf')).rejects.toMatchObject({ code: 'insights.errors.emptyRange' });
});

it.each([
  { date: '2026-01-09', hasWarning: false },
  { date: '2026-03-09', hasWarning: true },
])('has hasWarning=$hasWarning for a cash-only ledger whose entries start on $date', async ({ date, hasWarning }) => {
  const environment = await createPaidEnvironment();
  const entry = { klass: 'income', date, amountMinor: 1_250_00, description: '' };
  addManualEntry(environment.dependencies, environment.profile.id, entry);

  const { bytes } = await exportFile(environment, 'pdf');

  expect(Buffer.from(bytes).includes('Підсумки можуть бути неповними')).toBe(hasWarning);
});
