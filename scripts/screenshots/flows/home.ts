import type { Session } from '../session';

export async function runFlow({
  t,
  captureScreen,
  loadDemo,
  openScreen,
  pressControl,
  setDate,
}: Session): Promise<void> {
  async function captureCalculation(name: string, obligationId: string) {
    await openScreen('HowCalculated', { obligationId });
    await captureScreen(name);
    await pressControl(t('common.close'));
  }

  await loadDemo('freelancer');
  await captureScreen('home-group3');
  await captureCalculation('calculation-single-tax', 'singleTax:2026-07-01:2026-09-30');
  await captureCalculation('calculation-esv', 'esv:2026-04-01:2026-06-30');
  await pressControl(`${t('home.period')}:`);
  await captureScreen('home-periods');
  await pressControl(t('common.close'));

  await loadDemo('shop');
  await captureScreen('home-group2');
  await setDate('2026-10-22');
  await captureScreen('home-overdue');

  await setDate('2026-11-02');
  await loadDemo('empty');
  await captureScreen('home-no-statement');

  await setDate('2027-01-07');
  await loadDemo('empty');
  await captureScreen('home-no-rules');
}
