import fc from 'fast-check';
import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';
import { getQuarterRange, getYearRange } from '@/domain/periods';
import { buildDeclarationSample, listReturnSamples } from '@/scripts/listReturnSamples';
import { listAmounts } from '../tax/support';

const Q2 = getQuarterRange({ year: 2026, quarter: 2 });
const Q4 = getQuarterRange({ year: 2026, quarter: 4 });
const samples = listReturnSamples();

const parseMainForm = (files) => parseReturnForm(files[0].xml);

it('declares zero income with zero totals', () => {
  expect(parseMainForm(samples['group3-zero-income']).fields).toMatchObject({
    R008G3: '0.00',
    R014G3: '0.00',
    R025G3: '0.00',
  });
});

it('starts the ЄСВ annex with the registration month', () => {
  const { fields } = parseReturnForm(samples['group3-zero-income'][1].xml);

  expect([fields.R08G1D, fields.R095G4, fields.R096G4, fields.R09G4]).toEqual([
    '12062026',
    undefined,
    '1902.34',
    '13316.38',
  ]);
});

it('leaves out the ЄСВ annex together with its row and checkbox', () => {
  const files = buildDeclarationSample({ period: Q4, options: { includesEsvAnnex: false } });

  expect(files).toHaveLength(1);
  expect(files[0].xml).not.toMatch(/R021G3|HD1|FILENAME/);
});

it('ignores the move to the general system once income is back within the limit', () => {
  const files = buildDeclarationSample({ period: Q2, options: { isLeavingSimplifiedSystem: true } });

  expect(files).toEqual(buildDeclarationSample({ period: Q2 }));
});

it('uses the quarterly form for the quarter in which group 1 exceeds its limit', () => {
  expect(parseMainForm(samples['group1-2026-q3-excess'])).toMatchObject({
    code: 'F0103309',
    fields: {
      H3KV: '1',
      R02G3: '998.40',
      R001G3: '1444049.00',
      R002G3: '55951.00',
      R014G3: '8392.65',
      R022G3: '7782.30',
    },
  });
});

it('does not charge an earlier excess again in the annual declaration', () => {
  const files = buildDeclarationSample({
    period: getYearRange(2026),
    regimes: [{ group: 1 }, { group: 2, startDate: '2026-10-01' }],
    incomes: { '2026-08-03': 1_500_000_00 },
  });

  expect(parseMainForm(files).fields).toMatchObject({ R012G3: '8392.65', R013G3: '8392.65', R014G3: '0.00' });
});

it('fills the sections of both groups after a change of group', () => {
  expect(parseMainForm(samples['group2-to-group3-2026-year']).fields).toMatchObject({
    R03G2: '5188.20',
    R003G3: '400000.00',
    R006G3: '100000.00',
    R008G3: '500000.00',
    R014G3: '5000.00',
    R022G3: '5188.20',
    R025G3: '1000.00',
  });
});

it('keeps apostrophes, Ukrainian letters and markup characters as text', () => {
  expect(parseMainForm(samples['group3-apostrophe']).fields).toMatchObject({
    HNAME: "Дем'яненко-Ґонта Мар'яна В’ячеславівна",
    HLOC: 'м. Кам’янське, ЖК «Їжак & <Єнот>», буд. № 1 "А"',
    HBOS: "Мар'яна ДЕМ'ЯНЕНКО-ҐОНТА",
  });
});

it('pads a three-digit tax office code in the file name only', () => {
  const [{ fileName, xml }] = samples['group3-apostrophe'];

  expect(fileName).toBe('04039999900013F0103309100000000151220260403.xml');
  expect(xml).toMatch(/<C_REG>4<\/C_REG><C_RAJ>3<\/C_RAJ>.*<C_STI_ORIG>403</);
});

it('declares the amounts that Home shows, for any incomes and refunds', () => {
  const amount = fc.integer({ min: -100_000_00, max: 6_000_000_00 });
  const yearIncomes = fc.record({
    '2026-02-02': amount,
    '2026-05-04': amount,
    '2026-08-03': amount,
    '2026-11-02': amount,
  });

  fc.assert(
    fc.property(yearIncomes, fc.constantFrom(1, 2, 3, 4), (incomes, quarter) => {
      const { fields } = parseMainForm(
        buildDeclarationSample({ period: getQuarterRange({ year: 2026, quarter }), incomes }),
      );

      expect(parseFormAmount(fields.R014G3)).toBe(listAmounts('singleTax', { incomes })[quarter - 1]);
      expect(parseFormAmount(fields.R025G3)).toBe(listAmounts('military', { incomes })[quarter - 1]);
    }),
    { seed: 2026 },
  );
});
