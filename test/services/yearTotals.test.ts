import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { setUpDemoRegister } from '@/dev/register/setUpDemoRegister';
import { DEMO_EMPLOYEES, SHOP_FILING_DETAILS } from '@/dev/reports/demoData';
import { sumBy } from '@/domain/collections';
import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';
import { getYearRange, listMonthRanges } from '@/domain/periods';
import { getReturnBlocker } from '@/services/filings/drafts';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { getFiling, listReturns } from '@/services/filings/returns';
import { getLedger } from '@/services/insights/getLedger';
import { getObligations } from '@/services/payments/getObligations';
import { saveEmployee } from '@/services/payroll/employees';
import { savePayroll } from '@/services/payroll/editPayroll';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { getQuarterSummary } from '@/services/tax/quarters';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../support/environment';
import { fileReturn } from '../support/filings';
import { readReport } from '../support/insights';
import { payObligations } from '../support/taxPayments';

const INSTALL_DATE = '2027-01-07';

/** The quarterly advances of groups 1 and 2, and rows 12 (single tax), 21 (ЄСВ), 22 and 23 (military levy). */
const TAX_FIELD_PATTERN = /^(R0[23]G[1-4]|R0(12|21|22|23)G3)$/;

async function createFreelancer() {
  const environment = await createTestEnvironment({ date: INSTALL_DATE });
  for (const provider of ['monobank', 'privatbank'])
    await connectDemoBank(environment, environment.profile.id, provider);
  return environment;
}

async function createShop() {
  const environment = await createTestEnvironment({ ...SHOP_OWNER, date: '2026-12-31', group: 2 });
  const profileId = environment.profile.id;
  // The fake bank's statement has the taxes on these wages.
  const wages = [14_000_00, 12_000_00].map((grossMinor, index) => {
    const details = { ...DEMO_EMPLOYEES[index], hireDate: '2024-06-03' };
    return { employeeId: saveEmployee(environment.dependencies, profileId, details).id, grossMinor };
  });
  for (const { startDate, endDate } of listMonthRanges(2026))
    savePayroll(environment.dependencies, profileId, startDate, { wages, paymentDate: endDate, areTaxesPaid: false });
  await setUpDemoRegister(environment, profileId);
  environment.clock.setDate(INSTALL_DATE);
  for (const provider of ['privatbank', 'novapay']) await connectDemoBank(environment, profileId, provider);
  return environment;
}

async function createCashSeller() {
  const environment = await createTestEnvironment({ date: INSTALL_DATE, group: 1 });
  const amountsByDate = {
    '2025-12-31': 900_00,
    '2026-01-01': 70_000_00,
    '2026-12-31': 80_000_55,
    [INSTALL_DATE]: 1_250_00,
  };
  for (const [date, amountMinor] of Object.entries(amountsByDate))
    addManualEntry(environment.dependencies, environment.profile.id, {
      klass: 'income',
      date,
      amountMinor,
      description: '',
    });
  return environment;
}

/** Files each 2026 return that the app can generate, in order, and pays each 2026 tax that is still in time. */
async function completeYear(environment) {
  const { dependencies, profile, cabinet } = environment;
  await cabinet.installTestKey(profile.id);
  saveFilingDetails(dependencies, profile.id, SHOP_FILING_DETAILS);
  const taxReturns = listReturns(dependencies, profile.id).filter(
    (taxReturn) => taxReturn.period.startDate >= '2026' && !getReturnBlocker(dependencies, taxReturn),
  );
  for (const { obligationId } of taxReturns) await fileReturn(environment, obligationId);
  await payObligations(environment, ({ dueDate }) => dueDate >= INSTALL_DATE);
  return { ...environment, filings: taxReturns.map((taxReturn) => getFiling(dependencies, taxReturn)) };
}

/** The sum of the XML elements of `filings` whose names match `pattern`. */
function sumFields(filings, pattern) {
  const fields = filings
    .flatMap(({ files }) => files)
    .flatMap(({ xml }) => Object.entries(parseReturnForm(xml).fields));
  return sumBy(fields, ([name, value]) => (pattern.test(name) ? parseFormAmount(value) : 0));
}

function readYearTotals(environment) {
  const { dependencies, profile, filings } = environment;
  const lastDeclaration = filings.findLast(({ type }) => type === 'declaration');
  const quarters = [1, 2, 3, 4].map((quarter) => getQuarterSummary(dependencies, profile.id, { year: 2026, quarter }));
  const obligations = quarters.flatMap((quarter) => quarter.obligations);
  const { income, taxes } = readReport(environment, 'year').current.figures;

  return {
    home: {
      income: sumBy(quarters, (quarter) => quarter.incomeMinor),
      taxes: sumBy(obligations, (obligation) => obligation.amountMinor),
    },
    performance: { income, taxes },
    declaration: {
      income: sumFields([lastDeclaration], /^R008G3$/),
      taxes: sumFields([lastDeclaration], TAX_FIELD_PATTERN),
    },
    limitIncome: getLimitUsage(dependencies, profile.id, 2026).usedMinor,
    ledgerIncome: getLedger(dependencies, profile.id, getYearRange(2026)).totals.totalMinor,
  };
}

describe.each([
  {
    name: 'a group 3 freelancer with two banks',
    createProprietor: createFreelancer,
    returnCount: 4,
    totals: { income: 2_352_425_98, taxes: 163_973_64 },
    declared: { payableMinor: 141_145_56, remittedMinor: 0 },
  },
  {
    name: 'a group 2 shop with two banks, a register and two employees',
    createProprietor: createShop,
    returnCount: 3,
    totals: { income: 4_761_333_61, taxes: 53_957_28 },
    declared: { payableMinor: 0, remittedMinor: 35_880_00 },
  },
  {
    name: 'a group 1 seller with cash only',
    createProprietor: createCashSeller,
    returnCount: 1,
    totals: { income: 150_000_55, taxes: 37_198_08 },
    declared: { payableMinor: 0, remittedMinor: 0 },
  },
])('2026 of $name', ({ createProprietor, returnCount, totals, declared }) => {
  let environment;

  beforeAll(async () => {
    environment = await completeYear(await createProprietor());
  });

  it('ends with every return accepted', () => {
    expect(environment.filings.map(({ status }) => status)).toEqual(Array(returnCount).fill('accepted'));
  });

  it('leaves nothing due in 2027', () => {
    const obligations = getObligations(environment.dependencies, environment.profile.id);
    const statuses = obligations.filter(({ dueDate }) => dueDate >= INSTALL_DATE).map(({ status }) => status);

    expect(new Set(statuses)).toEqual(new Set(['paid']));
  });

  it('declares each tax on income and each remitted tax on wages once', () => {
    expect({
      payableMinor: sumFields(environment.filings, /^R0(14|25)G3$/),
      remittedMinor: sumFields(environment.filings, /^R01G(04|5)$/),
    }).toEqual(declared);
  });

  it('has the same totals everywhere', () => {
    expect(readYearTotals(environment)).toEqual({
      home: totals,
      performance: totals,
      declaration: totals,
      limitIncome: totals.income,
      ledgerIncome: totals.income,
    });
  });
});
