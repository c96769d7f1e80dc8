import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { setUpDemoRegister } from '@/dev/register/setUpDemoRegister';
import { addDemoEmployees, SHOP_FILING_DETAILS } from '@/dev/reports/demoData';
import { sumBy } from '@/domain/collections';
import { getYearRange } from '@/domain/periods';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { getLedger } from '@/services/insights/getLedger';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { getQuarterSummary } from '@/services/tax/quarters';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../support/environment';
import { generateDraft, Q4_DECLARATION_ID } from '../support/filings';
import { readReport } from '../support/insights';

const INSTALL_DATE = '2027-01-07';
const ANNUAL_DECLARATION_ID = 'declaration:2026-01-01:2026-12-31';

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
  addDemoEmployees(environment.dependencies, profileId);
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

function readYearTotals(environment, declarationId) {
  const { dependencies, profile } = environment;
  saveFilingDetails(dependencies, profile.id, SHOP_FILING_DETAILS);
  const fields = Object.entries(generateDraft(environment, declarationId).fields);
  const sumFields = (pattern) => sumBy(fields, ([name, value]) => (pattern.test(name) ? Math.round(value * 100) : 0));
  const quarters = [1, 2, 3, 4].map((quarter) => getQuarterSummary(dependencies, profile.id, { year: 2026, quarter }));
  const obligations = quarters.flatMap((quarter) => quarter.obligations);
  const { income, taxes } = readReport(environment, 'year').current.figures;

  return {
    home: {
      income: sumBy(quarters, (quarter) => quarter.incomeMinor),
      taxes: sumBy(obligations, (obligation) => obligation.amountMinor),
    },
    performance: { income, taxes },
    declaration: { income: sumFields(/^R008G3$/), taxes: sumFields(TAX_FIELD_PATTERN) },
    limitIncome: getLimitUsage(dependencies, profile.id, 2026).usedMinor,
    ledgerIncome: getLedger(dependencies, profile.id, getYearRange(2026)).totals.totalMinor,
  };
}

it.each([
  [
    'a group 3 freelancer with two banks',
    createFreelancer,
    Q4_DECLARATION_ID,
    { income: 2_352_425_98, taxes: 163_973_64 },
  ],
  [
    'a group 2 shop with two banks and a register',
    createShop,
    ANNUAL_DECLARATION_ID,
    { income: 4_761_333_61, taxes: 53_957_28 },
  ],
  [
    'a group 1 seller with cash only',
    createCashSeller,
    ANNUAL_DECLARATION_ID,
    { income: 150_000_55, taxes: 37_198_08 },
  ],
])('gives %s the same 2026 totals everywhere', async (_name, createProprietor, declarationId, expected) => {
  expect(readYearTotals(await createProprietor(), declarationId)).toEqual({
    home: expected,
    performance: expected,
    declaration: expected,
    limitIncome: expected.income,
    ledgerIncome: expected.income,
  });
});
