import { listCredentialFields } from '@/domain/banks/credentials';
import type { BankProvider } from '@/domain/banks/types';
import type { Session } from '../session';

async function openConnectForm({ t, pressControl, captureScreen }: Session, provider: BankProvider): Promise<void> {
  await pressControl(t(`banks.providers.${provider}.summary`));
  await captureScreen(`banks-connect-${provider}`);
}

async function submitCredential(
  { t, page, fillField, pressControl, waitForToastToHide }: Session,
  provider: BankProvider,
) {
  const credential = await page.evaluate((name) => window.preview.banks[name].getCredential(), provider);
  for (const name of listCredentialFields(provider)) await fillField(t(`banks.connect.${name}`), credential[name]);
  await pressControl(t('banks.connect.submit'));
  await waitForToastToHide(t('banks.connect.accepted'));
}

async function syncUntilIdle({ t, page, pressControl }: Session, buttonLabel: string): Promise<void> {
  await pressControl(buttonLabel);
  await page.getByRole('progressbar', { name: t('banks.sync.running') }).waitFor({ state: 'hidden' });
}

export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, openScreen, captureScreen, pressControl, fillField, waitForText, waitForToastToHide } =
    session;
  await loadDemo('empty');
  await openScreen('Banks');
  await captureScreen('banks-empty');

  for (const provider of ['privatbank', 'novapay'] as const) {
    await openConnectForm(session, provider);
    await submitCredential(session, provider);
    await syncUntilIdle(session, t('banks.accounts.submit'));
  }
  await captureScreen('banks-connected');

  await page.evaluate(() => {
    window.preview.banks.privatbank.setFault('rateLimit');
    window.preview.banks.novapay.revokeCredential();
  });
  await syncUntilIdle(session, t('banks.actions.syncNow'));
  await syncUntilIdle(session, t('banks.actions.syncNow'));
  await captureScreen('banks-stopped');
  await pressControl(t('common.back'));
  await captureScreen('banks-home-stopped');

  await openScreen('Banks');
  for (const provider of ['privatbank', 'novapay'] as const) {
    await pressControl(t('banks.actions.manage', { bank: t(`banks.providers.${provider}.name`) }));
    if (provider === 'privatbank') await captureScreen('banks-manage');
    await pressControl(t('banks.actions.disconnect'));
    if (provider === 'privatbank') await captureScreen('banks-disconnect');
    await pressControl(t('banks.actions.disconnect'));
    await waitForToastToHide(t('banks.disconnect.done'));
  }

  await page.evaluate(() => void (window.preview.clock.isSkippingWaits = false));
  await openConnectForm(session, 'monobank');
  await fillField(t('banks.connect.token'), 'wrong-token');
  await page.evaluate(() => window.preview.network.setOffline(true));
  await pressControl(t('banks.connect.submit'));
  await captureScreen('banks-connect-offline');
  await page.evaluate(() => window.preview.network.setOffline(false));
  await pressControl(t('banks.connect.submit'));
  await captureScreen('banks-connect-refused');
  await submitCredential(session, 'monobank');
  await captureScreen('banks-accounts');
  await pressControl(t('banks.accounts.submit'));
  await waitForText(t('banks.providers.monobank.syncHint'));
  await captureScreen('banks-syncing');
  await pressControl(t('common.back'));
  await captureScreen('banks-home-syncing');
}
