import type { Session } from '../session';

function createSteps({ t, page, captureScreen, fillField, openScreen, pressControl }: Session) {
  const goBack = () => pressControl(t('common.back'));

  return {
    goBack,
    grantPaidAccess: () => page.evaluate(() => window.preview.account.setPaidAccess(true)),
    async captureLimitCard(name: string) {
      await page.getByTestId('limit-card').evaluate((card) => card.scrollIntoView({ block: 'center' }));
      await captureScreen(name);
    },
    async captureForecast(name: string) {
      await openScreen('LimitForecast', { year: 2026 });
      await captureScreen(name);
      await goBack();
    },
    async addEntry(klass: 'income' | 'expense', amount: string) {
      await openScreen('ManualEntry', { klass });
      await fillField(t('transactions.entry.amount'), amount);
      await pressControl(t('common.save'));
    },
  };
}

async function captureFreelancer(session: Session) {
  const { t, page, captureScreen, loadDemo, openScreen, pressControl } = session;
  const { goBack, grantPaidAccess, captureLimitCard, captureForecast } = createSteps(session);

  await loadDemo('freelancer');
  await captureLimitCard('insights-limit-free');
  await openScreen('Performance');
  await captureScreen('insights-gated');
  await grantPaidAccess();
  await captureScreen('insights-performance-month');
  for (const name of ['profit', 'taxes'] as const) {
    await pressControl(new RegExp(`^${t(`insights.figures.${name}`)} \\d`));
    await captureScreen(`insights-calculation-${name}`);
    await pressControl(t('common.close'));
  }
  await goBack();

  await openScreen('Ledger');
  await pressControl(t('insights.period.previous'));
  await captureScreen('insights-ledger');
  await Promise.all([page.waitForEvent('download'), pressControl(t('insights.ledger.formats.xlsx'))]);
  await pressControl(t('insights.ledger.customRange'));
  await captureScreen('insights-ledger-range');
  await pressControl(t('common.show'));
  await captureScreen('insights-ledger-custom');
  await goBack();
  await captureForecast('insights-forecast-within');
}

async function captureShop(session: Session) {
  const { t, page, captureScreen, loadDemo, openScreen, pressControl } = session;
  const { goBack, grantPaidAccess, captureLimitCard, captureForecast, addEntry } = createSteps(session);

  await loadDemo('shop');
  await grantPaidAccess();
  await openScreen('Performance');
  await pressControl(t('insights.period.year'), 'radio');
  await page.getByTestId('plot').click();
  await captureScreen('insights-performance-year');
  await page.getByTestId('donut').click({ position: { x: 175, y: 95 } });
  await page.getByTestId('transaction-list').waitFor();
  await captureScreen('insights-slice');
  await goBack();
  await pressControl(t('insights.expenses.groups.withheldFees'));
  await captureScreen('insights-withheld-fees');
  await goBack();
  await goBack();

  await addEntry('income', '3200000');
  await captureForecast('insights-forecast-over');
  await captureLimitCard('insights-limit-paid');
  await addEntry('income', '1500000');
  await captureForecast('insights-forecast-exceeded');
}

async function captureEmptyProfile(session: Session) {
  const { t, captureScreen, loadDemo, openScreen, pressControl, setDate } = session;
  const { grantPaidAccess, captureForecast, addEntry } = createSteps(session);

  await loadDemo('empty');
  await grantPaidAccess();
  await openScreen('Performance');
  await captureScreen('insights-performance-empty');
  await addEntry('expense', '12345678');
  await captureScreen('insights-performance-loss');
  await openScreen('Ledger');
  await captureScreen('insights-ledger-empty');
  await addEntry('income', '23456789');
  await captureScreen('insights-ledger-large');
  await pressControl(t('common.back'));
  await setDate('2027-01-07');
  await pressControl(t('insights.period.next'));
  await captureScreen('insights-performance-no-rules');
  await captureForecast('insights-forecast-year-over');
  await openScreen('LimitForecast', { year: 2027 });
  await captureScreen('insights-forecast-no-rules');
}

export async function runFlow(session: Session): Promise<void> {
  await captureFreelancer(session);
  await captureShop(session);
  await captureEmptyProfile(session);
}
