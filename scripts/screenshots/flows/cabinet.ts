import { buildTestContainer } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import type { Session } from '../session';

const buildUpload = ({ name, bytes }: { name: string; bytes: Uint8Array }) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

const setOffline = ({ page }: Session, isOffline: boolean) =>
  page.evaluate((value) => window.preview.network.setOffline(value), isOffline);

async function importKey(session: Session): Promise<void> {
  const { t, captureScreen, openScreen, pressControl, fillField, pickFile, waitForText } = session;
  const credentials = getTestCredentials(FREELANCER);
  await openScreen('SignatureKey');
  await captureScreen('key-absent');
  await pressControl(t('cabinet.key.add'));
  await captureScreen('key-import');

  await pickFile(buildUpload(buildTestContainer('jks', getTestCredentials(SHOP_OWNER))), () =>
    pressControl(t('cabinet.import.chooseFile')),
  );
  await fillField(t('cabinet.import.password'), 'wrong');
  await pressControl(t('cabinet.import.submit'));
  await waitForText(t('cabinet.errors.wrongPassword'));
  await captureScreen('key-import-wrong-password');
  await fillField(t('cabinet.import.password'), TEST_KEY_PASSWORD);
  await pressControl(t('cabinet.import.submit'));
  await waitForText(SHOP_OWNER.name);
  await captureScreen('key-import-foreign');

  await setOffline(session, true);
  // More iterations than issuers use, so that the browser is still decrypting when the picture is taken.
  const slowFile = buildUpload(buildTestContainer('key6', credentials, { iterationCount: 30_000 }));
  await pickFile(slowFile, () => pressControl(t('cabinet.import.changeFile')));
  await pressControl(t('cabinet.import.submit'));
  await captureScreen('key-import-progress');
  await waitForText(t('cabinet.import.missing.signing.title'));
  await captureScreen('key-import-signing-certificate');
  await pickFile(buildUpload({ name: 'signing.cer', bytes: credentials.signing.certificate.der }), () =>
    pressControl(t('cabinet.import.addCertificate')),
  );
  await waitForText(t('cabinet.import.missing.agreement.title'));
  await captureScreen('key-import-agreement-certificate');
  await setOffline(session, false);
  await pressControl(t('cabinet.import.retryLookup'));
  await waitForText(t('cabinet.key.validTo'));
  await captureScreen('key-valid');
}

export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, captureScreen, openScreen, pressControl, waitForText } = session;
  const profileId = await loadDemo('freelancer');
  await openScreen('CabinetBalance');
  await captureScreen('cabinet-without-key');
  await pressControl(t('common.back'));
  await importKey(session);

  await openScreen('CabinetBalance');
  await waitForText(t('cabinet.balance.noDebt'));
  await captureScreen('cabinet-settled');
  await page.evaluate(() =>
    window.preview.cabinet.server.updateSettings({ balanceScenario: 'debt', hasOtherGroup: true }),
  );
  await pressControl(t('cabinet.balance.refresh'));
  await waitForText(t('cabinet.balance.totalDebt'));
  await captureScreen('cabinet-debt');

  await page.evaluate((id) => window.preview.cabinet.installTestKey(id, { validToDate: '2026-10-24' }), profileId);
  await pressControl(t('common.back'));
  await captureScreen('key-expiring');
  await pressControl(t('common.back'));
  await setOffline(session, true);
  await pressControl(t('cabinet.balance.refresh'));
  await waitForText(t('cabinet.balance.refreshFailed'));
  await page.getByTestId('cabinet-card').evaluate((element) => element.scrollIntoView());
  await captureScreen('cabinet-home-offline');

  await session.setDate('2026-10-26');
  await openScreen('SignatureKey');
  await captureScreen('key-expired');
  await pressControl(t('cabinet.key.remove'));
  await captureScreen('key-remove');
}
