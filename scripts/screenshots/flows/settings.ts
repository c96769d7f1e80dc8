import type { Session } from '../session';

const PUSHED_SCREENS = {
  ProfileDetails: 'settings-profile',
  TaxRegimes: 'settings-regimes',
  Reminders: 'settings-reminders',
  Disclaimer: 'settings-disclaimer',
  Privacy: 'settings-privacy',
} as const;

export async function runFlow({
  t,
  page,
  captureScreen,
  launchApp,
  loadDemo,
  openScreen,
  pressControl,
  waitForText,
}: Session): Promise<void> {
  await loadDemo('empty');
  await pressControl(t('common.tabs.Settings'), 'tab');
  await captureScreen('settings');
  await pressControl(t('profile.switcher.title'));
  await captureScreen('settings-switcher');
  await pressControl(t('common.close'));

  for (const [route, name] of Object.entries(PUSHED_SCREENS)) {
    await openScreen(route as keyof typeof PUSHED_SCREENS);
    await captureScreen(name);
    await pressControl(t('common.back'));
  }
  await openScreen('TaxRegime', {});
  await captureScreen('settings-regime-change');
  await pressControl(t('common.back'));

  await pressControl(t('settings.lock.title'), 'switch');
  await pressControl(t('settings.erase.action'));
  await captureScreen('settings-erase');

  // The reload also shows that the preview keeps its data.
  await page.evaluate(() => window.preview.storage.writeValue('biometrics.result', 'cancelled'));
  await launchApp();
  await waitForText(t('settings.lock.locked'));
  await captureScreen('lock');
}
