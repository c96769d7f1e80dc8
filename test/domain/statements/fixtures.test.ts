import { encode } from 'iconv-lite';
import { decodeText } from '@/domain/statements/decodeText';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { readFixture } from '../../support/environment';

const CSV_FILES = [
  'basic-20-rows.csv',
  'identical-rows.csv',
  'identical-rows-overlap.csv',
  'monobank-card.csv',
  'monobank-fop-usd.csv',
  'monobank-fop-utf8-bom.csv',
  'privatbank-cp1251.csv',
  'procredit-eur-cp1251.csv',
  'pumb-cp1251.csv',
  'sense-cp1251.csv',
];
const WORKBOOK_FILES = [
  'privatbank-biff8.xls',
  'privatbank-html.xls',
  'privatbank-multi-account.xlsx',
  'titles-and-totals.xlsx',
];

const parseFixture = (fileName) => parseStatementFile(readFixture(`statements/${fileName}`));

function readExpectedRows(fileName) {
  return JSON.parse(Buffer.from(readFixture(`statements/${fileName.replace(/\w+$/, 'expected.json')}`)).toString())
    .rows;
}

it.each([...CSV_FILES, ...WORKBOOK_FILES])('reads %s with no manual mapping', (fileName) => {
  expect(parseFixture(fileName)).toMatchObject({ rows: readExpectedRows(fileName), rowErrors: [] });
});

describe.each(['utf-8', 'utf-16', 'windows-1251'])('saved as %s', (encoding) => {
  it.each(CSV_FILES)('reads %s', (fileName) => {
    const bytes = encode(decodeText(readFixture(`statements/${fileName}`)), encoding);

    expect(parseStatementFile(bytes).rows).toMatchObject(readExpectedRows(fileName));
  });
});

it('takes a bare ЄДРПОУ and Рахунок for the owner when the counterparty has its own', () => {
  const { rows, ownerTaxIds } = parseFixture('privatbank-cp1251.csv');

  expect(ownerTaxIds).toEqual(['9900000114']);
  expect(rows[0]).toMatchObject({
    accountIban: 'UA373052990000026009999000001',
    counterpartyTaxId: '99000502',
    counterpartyIban: 'UA818999980314999999999000002',
  });
});

it('takes a bare ЄДРПОУ for the counterparty when it changes from row to row', () => {
  expect(parseFixture('privatbank-biff8.xls').rows[0].counterpartyTaxId).toBe('99000011');
});

it('joins unquoted semicolons back into the purpose', () => {
  expect(parseFixture('sense-cp1251.csv').rows[2].description).toBe('*;101;9900000114;ЄСВ за 3 квартал 2025 р.;;;');
});

it('reads the account and the period from a title', () => {
  const { rows, statedRange } = parseFixture('monobank-fop-usd.csv');

  expect(rows[0].accountIban).toBe('UA793220010000026009999000006');
  expect(statedRange).toEqual({ startDate: '2026-03-01', endDate: '2026-03-31' });
});
