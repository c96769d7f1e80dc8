// The rows are invented and model-labelled. The rules were tuned to all but the held-out ones.
import Papa from 'papaparse';
import { classifyTransaction } from '@/domain/classification/classifyTransaction';
import { profile as owner } from '../../fixtures/classification-cases.json';
import { readFixture } from '../../support/environment';

function classifyFixture(name) {
  const text = Buffer.from(readFixture(`classification/${name}.csv`)).toString();
  const { data } = Papa.parse(text, { header: true, delimiter: '|', skipEmptyLines: true });
  return data.map((row) => ({
    ...row,
    ...classifyTransaction({ ...row, amountMinor: row.direction === 'credit' ? 1_000_00 : -1_000_00 }, { owner }),
  }));
}

it.each([
  'income-from-abroad',
  'income-from-banks',
  'income-from-companies',
  'income-from-others',
  'own-transfers',
  'exchanges',
  'refunds',
  'loans',
  'non-taxable',
  'tax-payments',
  'expenses',
])('gives every row of %s.csv its class', (name) => {
  expect(classifyFixture(name).filter((row) => row.klass !== row.expected)).toEqual([]);
});

it('counts as income, for review, the other credits whose wording a sale could share', () => {
  expect(classifyFixture('undecided').filter((row) => row.klass !== 'income' || !row.needsReview)).toEqual([]);
});

describe('the held-out rows', () => {
  const rows = ['held-out-1', 'held-out-2', 'held-out-3'].flatMap(classifyFixture);
  const mismatches = rows.filter((row) => row.klass !== row.expected);

  it('get their class in at least 97% of cases', () => {
    expect(mismatches.length / rows.length).toBeLessThanOrEqual(0.03);
  });

  it('lose no income', () => {
    expect(mismatches.filter((row) => row.expected === 'income')).toEqual([]);
  });
});
