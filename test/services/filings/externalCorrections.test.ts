import { eq } from 'drizzle-orm';
import { upsertExternalTotals } from '@/db/externalTotals';
import { filings } from '@/db/schema/filings';
import { obligationMarks } from '@/db/schema/obligationMarks';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { saveManualTotals } from '@/services/filings/declarationInputs';
import { markObligation } from '@/services/payments/corrections';
import { writeData } from '@/services/profiles/writeProfileData';
import {
  addLateQ2Income,
  confirmFirstChange,
  listChanges,
  listRemainders,
  payIncomeTaxes,
} from '../../support/corrections';
import {
  createFilingEnvironment,
  fileReturn,
  generateDraft,
  Q2_DECLARATION_ID,
  Q3_DECLARATION_ID,
  Q4_DECLARATION_ID,
} from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

const Q3 = { year: 2026, quarter: 3 } as const;
const ORIGINAL_Q2_TOTALS = { singleTaxMinor: 5_000_00, militaryMinor: 1_000_00 };
const CORRECTED_Q2_TOTALS = { singleTaxMinor: 5_500_00, militaryMinor: 1_100_00 };
const ORIGINAL_Q3_TOTALS = { singleTaxMinor: 15_000_00, militaryMinor: 3_000_00, quotedTotals: ORIGINAL_Q2_TOTALS };
const CORRECTED_Q3_TOTALS = { singleTaxMinor: 15_500_00, militaryMinor: 3_100_00, quotedTotals: CORRECTED_Q2_TOTALS };

let environment;

/** Leaves the cabinet with an accepted Q3 declaration that this phone has no record of. */
async function fileQ3Elsewhere() {
  await fileReturn(environment);
  writeData(environment.dependencies, (database) => {
    database.delete(filings).where(eq(filings.obligationId, Q3_DECLARATION_ID)).run();
    database.delete(obligationMarks).where(eq(obligationMarks.obligationId, Q3_DECLARATION_ID)).run();
  });
}

const markQ3Filed = () =>
  markObligation(environment.dependencies, environment.profile.id, Q3_DECLARATION_ID, '2026-10-12');
const openDraft = (obligationId) =>
  reconcileDraft(environment.dependencies, generateDraft(environment, obligationId).key);
const typeQ3Totals = (totals) => saveManualTotals(environment.dependencies, environment.profile.id, Q3, totals);

function storeCabinetTotals(totals) {
  const { dependencies, profile } = environment;
  writeData(dependencies, (database) =>
    upsertExternalTotals(database, { ...Q3, ...totals, profileId: profile.id, origin: 'cabinet' }),
  );
}

async function correctQ2(incomeMinor?) {
  await addLateQ2Income(environment, incomeMinor);
  confirmFirstChange(environment);
}

beforeEach(async () => {
  environment = await createFilingEnvironment({ date: '2027-01-07' });
  await fileReturn(environment, Q2_DECLARATION_ID);
  await payIncomeTaxes(environment);
});

describe.each([
  [
    'typed',
    () => {
      markQ3Filed();
      typeQ3Totals(ORIGINAL_Q3_TOTALS);
    },
  ],
  [
    'fetched for the Q4 draft',
    () => {
      markQ3Filed();
      return openDraft(Q4_DECLARATION_ID);
    },
  ],
  ['fetched for its own draft', () => openDraft(Q3_DECLARATION_ID)],
])('another program’s Q3 declaration whose totals are %s', (_name, storeQ3Totals) => {
  beforeEach(fileQ3Elsewhere);

  it('leaves the difference unpaid when they are stored after the correction of Q2', async () => {
    await correctQ2();
    await storeQ3Totals();

    expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
  });

  describe('before Q2 is corrected', () => {
    beforeEach(async () => {
      await storeQ3Totals();
      await correctQ2();
    });

    it.each([
      ['singleTax', 500_00],
      ['military', 100_00],
    ])('leaves the difference in %s unpaid', (kind, expectedMinor) => {
      expect(listRemainders(environment, kind)).toEqual([expectedMinor, 0, 0]);
    });

    it('needs a correction too', () => {
      expect(listChanges(environment)).toMatchObject([{ obligationId: Q3_DECLARATION_ID, reason: 'previousTotals' }]);
    });

    it('leaves the difference owed once when it is corrected too', async () => {
      confirmFirstChange(environment);
      await openDraft(Q4_DECLARATION_ID);

      expect(listChanges(environment)).toEqual([]);
      expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
    });
  });
});

describe('a second correction of Q2 after Q3 totals were typed', () => {
  beforeEach(async () => {
    markQ3Filed();
    await correctQ2();
    typeQ3Totals(ORIGINAL_Q3_TOTALS);
  });

  it('leaves both differences unpaid while Q3 is not corrected', async () => {
    await correctQ2(4_000_00);

    expect(listRemainders(environment)).toEqual([700_00, 0, 0]);
  });

  it('keeps the amount of a Q3 that was corrected in between', async () => {
    confirmFirstChange(environment);
    await correctQ2(4_000_00);

    expect(listRemainders(environment)).toEqual([700_00, 0, 0]);
  });
});

it('leaves the difference unpaid when typed Q3 totals include income that the app lacks', async () => {
  typeQ3Totals({ singleTaxMinor: 16_500_00, militaryMinor: 3_300_00, quotedTotals: ORIGINAL_Q2_TOTALS });
  await payIncomeTaxes(environment);
  await correctQ2();

  expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
});

it('leaves the difference unpaid when Q3 is known only from the Q4 declaration', async () => {
  markQ3Filed();
  await fileReturn(environment, Q4_DECLARATION_ID);
  await correctQ2();

  expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
});

it('owes the difference once when corrected Q3 totals are typed before the correction of Q2 is recorded', async () => {
  await addLateQ2Income(environment);
  typeQ3Totals(CORRECTED_Q3_TOTALS);
  confirmFirstChange(environment);

  expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
});

it('owes the difference once when corrected Q3 totals include income that the app lacks', async () => {
  await correctQ2();
  typeQ3Totals({ singleTaxMinor: 16_500_00, militaryMinor: 3_300_00, quotedTotals: CORRECTED_Q2_TOTALS });

  expect(listRemainders(environment)).toEqual([500_00, 1_000_00, 0]);
});

it('takes typed Q3 totals that quote the corrected Q2 as corrected', async () => {
  await fileQ3Elsewhere();
  markQ3Filed();
  await openDraft(Q4_DECLARATION_ID);
  await correctQ2();
  typeQ3Totals(CORRECTED_Q3_TOTALS);

  expect(listChanges(environment)).toEqual([]);
  expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
});

it('keeps the amount of a cabinet’s copy that quotes the corrected Q2 when Q3 income is added', async () => {
  await correctQ2();
  await fileQ3Elsewhere();
  await openDraft(Q4_DECLARATION_ID);
  await importRows(environment, [buildRow({ date: '2026-09-01', amountMinor: 20_000_00 })]);

  expect(listRemainders(environment)).toEqual([500_00, 0, 1_000_00]);
});

it('keeps the amount of typed Q3 totals that included the correction when Q3 income is added', async () => {
  await correctQ2();
  typeQ3Totals(CORRECTED_Q3_TOTALS);
  await importRows(environment, [buildRow({ date: '2026-09-01', amountMinor: 20_000_00 })]);

  expect(listRemainders(environment)).toEqual([500_00, 0, 1_000_00]);
});

it('charges Q3 with a difference that its cabinet’s copy quotes until the correction of Q2 is recorded', async () => {
  await addLateQ2Income(environment);
  storeCabinetTotals(CORRECTED_Q3_TOTALS);

  expect(listRemainders(environment)).toEqual([0, 500_00, 0]);
});

it('leaves the difference unpaid when release 1.0.0 stored Q3 without rows 13 and 24', async () => {
  storeCabinetTotals({ ...ORIGINAL_Q3_TOTALS, quotedTotals: null });
  await correctQ2();

  expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
});
