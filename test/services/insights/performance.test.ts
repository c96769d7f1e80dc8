import { sumBy } from '@/domain/collections';
import { setExpenseCategory, setTaxableAmount } from '@/services/transactions/editTransaction';
import { CLIENT_REFUND, createPaidEnvironment, readReport, RENT, SETTLEMENT } from '../../support/insights';
import { payObligations } from '../../support/taxPayments';
import { readTransaction } from '../../support/transactions';

const SALE = { amountMinor: 100_000_00 };

async function readJuly(rows, options = {}) {
  return readReport(await createPaidEnvironment(rows, options)).current;
}

describe('figures', () => {
  it('subtracts expenses and accrued taxes from income', async () => {
    const { figures } = await readJuly([SALE, RENT]);

    expect(figures).toEqual({
      income: 100_000_00,
      expenses: 20_000_00,
      taxes: 7_902_34,
      profit: 72_097_66,
      burden: 7.9,
    });
  });

  it('has a loss and no tax burden in a month without income', async () => {
    expect((await readJuly([RENT])).figures).toMatchObject({ profit: -21_902_34, burden: undefined });
  });

  it.each([
    ['an own transfer', { counterparty: 'Тестенко Сергій Іванович', description: 'Переказ власних коштів' }],
    ['a currency exchange', { counterparty: 'АТ КБ "ПриватБанк"', description: 'Купівля валюти' }],
    ['a loan', { description: 'Поворотна фінансова допомога' }],
  ])('counts %s as neither income nor expense', async (_name, row) => {
    const { figures } = await readJuly([row, { ...row, amountMinor: -700_00 }]);

    expect(figures).toMatchObject({ income: 0, expenses: 0 });
  });

  it('leaves out rows dated before registration', async () => {
    const { figures } = await readJuly([SALE, RENT], { regDate: '2026-07-16' });

    expect(figures).toMatchObject({ income: 0, expenses: 0, taxes: 1_902_34 });
  });

  it('calculates no taxes for a year without rules', async () => {
    const environment = await createPaidEnvironment([{ date: '2027-01-05' }], { date: '2027-01-07' });

    const { figures } = readReport(environment, 'month', '2027-01-01').current;

    expect(figures).toMatchObject({ income: 1_000_00, taxes: undefined, burden: undefined });
  });
});

describe('taxes', () => {
  it('accrues the fixed payments of group 2', async () => {
    expect((await readJuly([SALE], { group: 2 })).figures.taxes).toBe(4_496_44);
  });

  it('accrues the tax on an excess in the month of the excess', async () => {
    expect((await readJuly([{ amountMinor: 7_311_598_00 }], { group: 2 })).figures.taxes).toBe(19_496_44);
  });

  it('does not count a tax again when it is paid', async () => {
    const environment = await createPaidEnvironment([SALE]);

    await payObligations(environment, ({ periodEnd }) => periodEnd === '2026-09-30');

    expect(readReport(environment, 'year').current.figures).toMatchObject({ expenses: 0, taxes: 25_023_40 });
  });

  it('has monthly bars that sum to the year', async () => {
    const environment = await createPaidEnvironment([
      { amountMinor: 333_33 },
      { date: '2026-08-03', amountMinor: 777_77 },
    ]);

    const { current, chartMonths } = readReport(environment, 'year');

    expect(sumBy(chartMonths, ({ performance }) => performance?.figures.profit ?? 0)).toBe(current.figures.profit);
  });
});

describe('expenses', () => {
  const budgetPayment = { amountMinor: -900_00, counterparty: 'ГУК у Тестовій обл./Тестова ТГ' };

  it.each([
    ['a withheld acquiring fee', [SETTLEMENT], 'withheldFees', 13_00],
    ['a payroll tax', [{ ...budgetPayment, description: 'ПДФО із заробітної плати' }], 'payrollTaxes', 900_00],
    ['a fine', [{ ...budgetPayment, description: 'Штраф з єдиного податку' }], 'otherTaxes', 900_00],
    ['a refund of an earlier quarter', [{ date: '2026-06-10' }, CLIENT_REFUND], 'clientRefunds', 400_00],
    ['a refund from a supplier', [{ ...CLIENT_REFUND, amountMinor: 400_00 }], 'supplierRefunds', -400_00],
  ])('include %s', async (_name, rows, group, amountMinor) => {
    expect((await readJuly(rows)).expenseTotals).toEqual([{ group, amountMinor }]);
  });

  it.each([
    ['a refund that already reduced income', [{}, CLIENT_REFUND]],
    ['VAT', [{ ...budgetPayment, description: 'Податок на додану вартість' }]],
    ['a returned own tax', [{ ...budgetPayment, amountMinor: 900_00, description: 'Повернення єдиного податку' }]],
  ])('exclude %s', async (_name, rows) => {
    expect((await readJuly(rows)).expenseTotals).toEqual([]);
  });

  it('treat a taxable amount typed above the receipt as a withheld fee', async () => {
    const environment = await createPaidEnvironment([{}]);

    setTaxableAmount(environment.dependencies, readTransaction(environment), 1_005_00);

    expect(readReport(environment).current.figures).toMatchObject({ income: 1_005_00, expenses: 5_00 });
  });

  it('use the category that the user chose', async () => {
    const environment = await createPaidEnvironment([RENT]);

    setExpenseCategory(environment.dependencies, readTransaction(environment), 'marketing');

    expect(readReport(environment).current.expenseTotals).toEqual([{ group: 'marketing', amountMinor: 20_000_00 }]);
  });
});

describe('comparison', () => {
  it('takes the same days of the previous month while a month is running', async () => {
    const environment = await createPaidEnvironment([{ date: '2026-09-12' }, { ...SALE, date: '2026-09-13' }]);

    expect(readReport(environment, 'month', '2026-10-01').previous.figures.income).toBe(1_000_00);
  });

  it('is absent when no statement covers the previous period', async () => {
    expect(readReport(await createPaidEnvironment([SALE])).previous).toBeUndefined();
  });

  it('is kept when a statement shows that the previous period had no rows', async () => {
    const environment = await createPaidEnvironment([{ date: '2026-05-15' }, SALE]);

    expect(readReport(environment)).toMatchObject({
      previous: { figures: { income: 0 } },
      isPreviousIncomplete: false,
    });
  });

  it('is absent in the period of registration', async () => {
    expect(readReport(await createPaidEnvironment([], { regDate: '2026-07-10' })).previous).toBeUndefined();
  });
});
