import { createRowPacker } from '@/db/createRowPacker';

function packRows(rows) {
  const packer = createRowPacker(rows[0], Object.keys(rows[0]));
  rows.forEach(packer.addRow);
  return packer;
}

it('leaves out a field that all rows share', () => {
  const packer = packRows([
    { currency: 'UAH', amountMinor: 1 },
    { currency: 'UAH', amountMinor: 2 },
  ]);

  expect(packer).toMatchObject({ variedFields: ['amountMinor'], tuples: [[1], [2]] });
});

it('gives earlier rows their value of a field that first differs in a later row', () => {
  const packer = packRows([
    { mcc: null, amountMinor: 1 },
    { mcc: null, amountMinor: 2 },
    { mcc: 5411, amountMinor: 2 },
  ]);

  expect(packer).toMatchObject({
    variedFields: ['amountMinor', 'mcc'],
    tuples: [
      [1, null],
      [2, null],
      [2, 5411],
    ],
  });
});
