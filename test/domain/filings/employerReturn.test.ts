import { parseReturnForm } from '@/domain/filings/parseReturnForm';
import { listReturnSamples } from '@/scripts/listReturnSamples';

// Unpaid wages for October and December: 200,000 for one employee, and 6,000 for one with a disability.
const [mainForm, ...annexes] = listReturnSamples()['employer-special-cases'].map(({ xml }) => parseReturnForm(xml));

it('attaches annexes only for the months with accrued wages', () => {
  expect(annexes.map(({ code, fields }) => [code, fields.HNM])).toEqual([
    ['F0510111', '1'],
    ['F0510111', '3'],
    ['F0510411', '1'],
    ['F0510411', '3'],
  ]);
});

it('keeps each month in its own column', () => {
  const { R0101G3, R0101G4, R0101G5 } = mainForm.fields;

  expect([R0101G3, R0101G4, R0101G5]).toEqual(['206000.00', undefined, '206000.00']);
});

it('reports the capped base and the reduced rate on their own rows', () => {
  expect(mainForm.fields).toMatchObject({
    R01021G3: '172940.00',
    R01022G3: '6000.00',
    R01031G3: '38046.80',
    R01032G3: '504.60',
    R010321G3: '1320.00',
    R0107G3: '38551.40',
  });
});

it('reports unpaid wages and taxes as accrued only', () => {
  expect(annexes[2].fields).toMatchObject({
    R01G03A: '206000.00',
    R01G03: '0.00',
    R01G04A: '37080.00',
    R01G04: '0.00',
  });
});
