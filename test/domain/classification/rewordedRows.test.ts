import Papa from 'papaparse';
import { classifyTransaction } from '@/domain/classification/classifyTransaction';
import { profile as owner } from '../../fixtures/classification-cases.json';
import { readFixture } from '../../support/environment';

function classifyFixture(fileName) {
  const text = Buffer.from(readFixture(`classification/${fileName}`)).toString();
  const { data } = Papa.parse(text, { header: true, delimiter: '|', skipEmptyLines: true });
  return data.map((row) => ({
    ...row,
    ...classifyTransaction({ ...row, amountMinor: Number(row.amountMinor) }, { owner }),
  }));
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('the model-labelled rows of set %i', (setNumber) => {
  const rows = classifyFixture(`reworded-${setNumber}.csv`);
  const mismatches = rows.filter((row) => row.klass !== row.expected);

  it('get their class in at least 97% of cases', () => {
    expect(mismatches.length / rows.length).toBeLessThanOrEqual(0.03);
  });

  it('lose no income', () => {
    expect(mismatches.filter((row) => row.expected === 'income')).toEqual([]);
  });
});
