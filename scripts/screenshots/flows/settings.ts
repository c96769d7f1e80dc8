import type { Session } from '../session';

const PUSHED_SCREENS = {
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
  setDate,
  waitForText,
}: Session): Promise<void> {
  await loadDemo('empty');
  await pressControl(t('common.tabs.Settings'), 'tab');
  await captureScreen('settings');

  for (const [route, name] of Object.entries(PUSHED_SCREENS)) {
    await openScreen(route as keyof typeof PUSHED_SCREENS);
    await captureScreen(name);
    await pressControl(t('common.back'));
  }
  await page.evaluate(() => window.preview.notifier.setPermission('denied'));
  await launchApp();
  await page.getByRole('tablist').waitFor();
  await pressControl(t('common.tabs.Settings'), 'tab');
  await setDate('2027-03-01');
  await openScreen('Reminders');
  await captureScreen('settings-reminders-denied');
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
