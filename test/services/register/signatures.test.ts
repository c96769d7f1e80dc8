import { setUpDemoRegister } from '@/dev/register/setUpDemoRegister';
import { listShifts } from '@/services/register/queries';
import { loadSigner } from '@/services/signature/signatureKey';
import { createTestEnvironment } from '../../support/environment';
import { createOpenShop, createShop, sellItems } from '../../support/register';

it('signs an online receipt with a timestamp', async () => {
  const shop = await createOpenShop();
  shop.register.server.setSwitches({ requiresTimestamp: true });

  expect((await sellItems(shop)).status).toBe('fiscal');
});

it('is refused by the server when the signed content was changed', async () => {
  const { dependencies, profile } = await createShop();
  const signer = await loadSigner(dependencies, profile.id);
  const signContent = (content) =>
    Buffer.from(Buffer.from(signer.signContent(content)).toString('latin1').replace('UID', 'uid'), 'latin1');

  await expect(dependencies.fiscalClient.fetchRegisters({ signContent })).rejects.toMatchObject({
    params: { reason: 'Недійсний підпис' },
  });
});

it('refuses an offline sale that an expired key could never sign', async () => {
  const shop = await createOpenShop();
  shop.network.setOffline(true);
  shop.clock.setDate('2040-01-01');

  await expect(sellItems(shop)).rejects.toMatchObject({ code: 'cabinet.errors.keyExpired' });
});

it('gives the demo two closed shifts and leaves the clock where it was', async () => {
  const environment = await createTestEnvironment();

  await setUpDemoRegister(environment, environment.profile.id);

  expect(listShifts(environment.dependencies, environment.profile.id, 5).map(({ shift }) => shift.status)).toEqual([
    'closed',
    'closed',
  ]);
  expect(environment.clock.getNow()).toEqual(new Date('2026-10-12T10:00:00+03:00'));
});
