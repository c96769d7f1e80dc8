import { filings } from '@/db/schema/filings';
import { obligationMarks } from '@/db/schema/obligationMarks';
import { decodeWindows1251 } from '@/domain/xml';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { removeManualTotals, saveManualTotals } from '@/services/filings/declarationInputs';
import { confirmExportAccepted, shareDraftFile } from '@/services/filings/exportFiling';
import { getFiledTotals } from '@/services/filings/getFiledTotals';
import { unmarkObligation } from '@/services/payments/corrections';
import { removeProfile } from '@/services/profiles/profiles';
import { getCalculatedObligations } from '@/services/tax/taxInputs';
import {
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  Q2_DECLARATION_ID,
} from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

const Q2 = { year: 2026, quarter: 2 } as const;
const MANUAL_TOTALS = { singleTaxMinor: 4_000_00, militaryMinor: 800_00 };

let environment;
let dependencies;
let profileId;

const addLateQ2Income = () => importRows(environment, [buildRow({ date: '2026-06-01', amountMinor: 10_000_00 })]);

/** The single tax that Home shows for each quarter of 2026. */
function listSingleTaxes() {
  return getCalculatedObligations(dependencies, profileId)
    .filter(({ id }) => id.startsWith('singleTax:2026'))
    .map(({ amountMinor }) => amountMinor);
}

/** Leaves the cabinet with an accepted Q2 declaration that this phone has no record of. */
async function fileQ2Elsewhere() {
  await fileReturn(environment, Q2_DECLARATION_ID);
  dependencies.database.delete(filings).run();
  dependencies.database.delete(obligationMarks).run();
  await addLateQ2Income();
}

beforeEach(async () => {
  environment = await createFilingEnvironment();
  dependencies = environment.dependencies;
  profileId = environment.profile.id;
});

it('keeps a filed quarter as filed, on Home and in the next declaration', async () => {
  await fileReturn(environment, Q2_DECLARATION_ID);
  await addLateQ2Income();

  expect(listSingleTaxes()).toEqual([0, 5_000_00, 10_500_00, 0]);
  expect(generateDraft(environment).fields).toMatchObject({ R013G3: '5000.00', R014G3: '10500.00', R024G3: '1000.00' });
});

it('fixes the previous quarter at the figures that an accepted declaration quotes', async () => {
  await fileReturn(environment);
  await addLateQ2Income();

  expect(listSingleTaxes()).toEqual([0, 5_000_00, 10_000_00, 500_00]);
});

it('fixes nothing for another year', async () => {
  await fileReturn(environment);

  expect(getFiledTotals(dependencies, profileId, 2025)).toEqual([]);
});

it('fixes nothing after a rejection', async () => {
  environment.cabinet.server.setFault('rejectFiling');
  await fileReturn(environment);

  expect(getFiledTotals(dependencies, profileId, 2026)).toEqual([]);
});

describe('typed figures', () => {
  beforeEach(() => saveManualTotals(dependencies, profileId, Q2, MANUAL_TOTALS));

  it('apply to Home and to the declaration alike', () => {
    expect(listSingleTaxes()).toEqual([0, 4_000_00, 11_000_00, 0]);
    expect(generateDraft(environment).fields).toMatchObject({ R014G3: '11000.00', R025G3: '2200.00' });
  });

  it('can be removed', () => {
    removeManualTotals(dependencies, profileId, Q2);

    expect(listSingleTaxes()).toEqual([0, 5_000_00, 10_000_00, 0]);
  });

  it('give way to a declaration that is accepted for their quarter afterwards', async () => {
    await fileReturn(environment, Q2_DECLARATION_ID);

    expect(listSingleTaxes()).toEqual([0, 5_000_00, 10_000_00, 0]);
  });
});

describe('a declaration filed by another program', () => {
  beforeEach(fileQ2Elsewhere);

  it('supplies the previous-period rows', async () => {
    await reconcileDraft(dependencies, generateDraft(environment).key);

    expect(generateDraft(environment).fields).toMatchObject({ R013G3: '5000.00', R024G3: '1000.00' });
  });

  it('does not replace typed figures', async () => {
    saveManualTotals(dependencies, profileId, Q2, MANUAL_TOTALS);
    await reconcileDraft(dependencies, generateDraft(environment).key);

    expect(generateDraft(environment).fields.R013G3).toBe('4000.00');
  });

  it('replaces the draft of its own period', async () => {
    await reconcileDraft(dependencies, generateDraft(environment, Q2_DECLARATION_ID).key);

    expect(findReturn(environment, Q2_DECLARATION_ID).status).toBe('accepted');
    expect(listSingleTaxes()[1]).toBe(5_000_00);
  });

  it('is dropped quietly when the profile is deleted meanwhile', async () => {
    const { fetchFiledXml } = dependencies.cabinetClient;
    jest.spyOn(dependencies.cabinetClient, 'fetchFiledXml').mockImplementation(async (...args) => {
      const xml = await fetchFiledXml(...args);
      await removeProfile(dependencies, profileId);
      return xml;
    });

    await expect(reconcileDraft(dependencies, generateDraft(environment).key)).resolves.toBeUndefined();
  });
});

describe('an exported declaration', () => {
  let draft;

  beforeEach(async () => {
    draft = generateDraft(environment, Q2_DECLARATION_ID);
    await shareDraftFile(dependencies, draft.key, draft.files, 0);
    await addLateQ2Income();
  });

  it('is shared in windows-1251 under its standard name', () => {
    const [{ name, bytes }] = environment.phone.sharedFiles;

    expect(name).toBe('26509900000114F0103309100000000130620262650.xml');
    expect(decodeWindows1251(bytes)).toBe(draft.files[0].xml);
  });

  it('fixes nothing by being shared', () => {
    expect(listSingleTaxes()[1]).toBe(5_500_00);
  });

  it('fixes the exported figures once the user confirms acceptance', () => {
    confirmExportAccepted(dependencies, draft.key);

    expect(listSingleTaxes()[1]).toBe(5_000_00);
  });

  it('releases the figures when the user removes the mark', () => {
    confirmExportAccepted(dependencies, draft.key);
    unmarkObligation(dependencies, profileId, Q2_DECLARATION_ID);

    expect(getFiledTotals(dependencies, profileId, 2026)).toEqual([]);
  });
});
