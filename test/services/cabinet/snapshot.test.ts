import { recipientAccounts } from '@/db/schema/recipientAccounts';
import { checkCabinet, checkCabinetsIfDue, getCabinetSnapshot } from '@/services/cabinet/snapshot';
import { getActiveProfile, removeProfile } from '@/services/profiles/profiles';
import { createKeyEnvironment } from '../../support/cabinet';

it('stores debts and penalties by tax, and keeps an unknown tax under its name', async () => {
  const { dependencies, profile, cabinet } = await createKeyEnvironment();
  cabinet.server.updateSettings({ balanceScenario: 'debt' });

  await checkCabinet(dependencies, profile.id);

  expect(getCabinetSnapshot(dependencies, profile.id).items).toMatchObject([
    { kind: 'singleTax', debtMinor: 1_250_40, penaltyMinor: 18_35 },
    { kind: 'military', debtMinor: 0 },
    { kind: 'esv', debtMinor: 0 },
    { name: 'Адміністративні штрафи', debtMinor: 340_00 },
  ]);
});

it("supplies the Pay sheet's accounts", async () => {
  const { dependencies, profile } = await createKeyEnvironment();

  await checkCabinet(dependencies, profile.id);

  expect(dependencies.database.select().from(recipientAccounts).all()).toContainEqual(
    expect.objectContaining({ kind: 'singleTax', origin: 'cabinet', iban: 'UA118999980314999999999000001' }),
  );
});

it.each([
  ['', '2650'],
  ['1305', '1305'],
])('turns the tax office code "%s" into "%s"', async (taxOfficeCode, expectedCode) => {
  const { dependencies, profile } = await createKeyEnvironment({}, { taxOfficeCode });
  jest.spyOn(dependencies.cabinetClient, 'fetchPayerCard').mockResolvedValue({ taxOfficeCode: '2650', activities: [] });

  await checkCabinet(dependencies, profile.id);

  expect(getActiveProfile(dependencies).taxOfficeCode).toBe(expectedCode);
});

it.each([
  ['2026-10-12', '23:59:00', 2],
  ['2026-10-13', '00:01:00', 4],
])('checks once per Kyiv day: at %s %s there have been %i requests', async (date, time, expectedCount) => {
  const { dependencies, network, clock } = await createKeyEnvironment();
  await checkCabinetsIfDue(dependencies);
  clock.setDate(date, time);

  await checkCabinetsIfDue(dependencies);

  expect(network.requests).toHaveLength(expectedCount);
});

it('keeps the last snapshot when a check fails', async () => {
  const { dependencies, profile, cabinet, clock } = await createKeyEnvironment();
  await checkCabinetsIfDue(dependencies);
  clock.setDate('2026-10-13');
  cabinet.server.setFault('unavailable');

  await checkCabinetsIfDue(dependencies);

  expect(getCabinetSnapshot(dependencies, profile.id).fetchedAt).toEqual(new Date('2026-10-12T07:00:00Z'));
});

it('sends nothing with an expired key', async () => {
  const { dependencies, network, clock } = await createKeyEnvironment({ validToDate: '2026-10-12' });
  clock.setDate('2026-10-13');

  await checkCabinetsIfDue(dependencies);

  expect(network.requests).toEqual([]);
});

it('stores nothing for a profile that is removed during the check', async () => {
  const { dependencies, profile } = await createKeyEnvironment();
  jest.spyOn(dependencies.cabinetClient, 'fetchPayerCard').mockImplementation(async () => {
    await removeProfile(dependencies, profile.id);
    return { activities: [] };
  });

  await checkCabinet(dependencies, profile.id);

  expect(getCabinetSnapshot(dependencies, profile.id)).toBeUndefined();
});
