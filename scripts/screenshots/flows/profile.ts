import { SHOP_OWNER } from '@/dev/demo/profiles';
import type { Session } from '../session';

const LONG_NAME = 'Нечуй-Костянтинопольська Олександра-Анастасія Володимирівна';

async function addSecondProfile({ t, page, openScreen, fillField, pressControl, captureScreen }: Session) {
  await page.evaluate(() => window.preview.account.setPaidAccess(true));
  await openScreen('NewProfile');
  await fillField(t('profile.fields.name'), LONG_NAME);
  await fillField(t('profile.fields.taxId'), SHOP_OWNER.taxId);
  await pressControl(t('common.back'));
  await captureScreen('profile-discard');
  await pressControl(t('common.close'));
  await pressControl(t('common.next'));
  await fillField(t('profile.fields.regDate'), '06092021');
  await pressControl(t('profile.fields.hasEmployees'), 'switch');
  await pressControl(t('common.next'));
  await pressControl(t('profile.group', { group: 1 }), 'radio');
  await fillField(t('profile.fields.localRate'), '17,5');
  await pressControl(t('profile.create'));
  await captureScreen('profile-rate-error');
  await pressControl(t('profile.group', { group: 2 }), 'radio');
  await pressControl(t('profile.create'));
}

export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, openScreen, pressControl, captureScreen } = session;
  await loadDemo('empty');
  await addSecondProfile(session);
  await page.getByRole('button', { name: LONG_NAME }).waitFor();
  await page.evaluate(() => window.preview.account.setPaidAccess(false));
  await captureScreen('profile-read-only');
  await pressControl(t('profile.switcher.open'));
  await captureScreen('profile-switcher');
  await pressControl(t('common.close'));

  await openScreen('ProfileDetails');
  await captureScreen('profile-details');
  await pressControl(t('profile.remove.action'));
  await captureScreen('profile-delete');
  await pressControl(t('common.close'));

  await openScreen('TaxRegimes');
  await captureScreen('profile-regimes');
  await pressControl(t('profile.regimes.add'));
  await captureScreen('profile-regime-change');
}
