import { DEV_START_DATE } from '@/dev/device/clock';
import type { Session } from '../session';

export async function runFlow({
  t,
  captureScreen,
  fillField,
  loadDemo,
  openScreen,
  pressControl,
  setDate,
  waitForToastToHide,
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
  await setDate('2026-09-28');
  await captureScreen('home-all-paid');

  await setDate(DEV_START_DATE);
  await loadDemo('shop');
  await captureScreen('home-group2');
  await setDate('2026-10-22');
  await captureScreen('home-overdue');
  await setDate('2027-01-07');
  await openScreen('PayrollMonth', { monthStart: '2026-12-01' });
  await fillField(t('reports.payroll.paymentDate'), '05.01.2027');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
  await captureScreen('home-advances-payroll');

  await setDate('2026-11-02');
  await loadDemo('empty');
  await captureScreen('home-no-statement');

  await openScreen('ManualEntry', { klass: 'income' });
  await fillField(t('transactions.entry.amount'), '98 765 432,10');
  await fillField(t('transactions.entry.date'), '15.09.2026');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
  await captureScreen('home-over-limit');
  await captureCalculation('calculation-over-limit', 'singleTax:2026-07-01:2026-09-30');

  await setDate('2027-01-07');
  await loadDemo('empty');
  await captureScreen('home-no-rules');
}
