import type { Session } from '../session';

async function setUpRegister({ t, page, loadDemo, openScreen, pressControl, waitForText, captureScreen }: Session) {
  const profileId = await loadDemo('empty');
  await openScreen('Tabs', { screen: 'Register' });
  await captureScreen('register-setup');
  await page.evaluate((id) => window.preview.cabinet.installTestKey(id), profileId);
  await page.evaluate(() =>
    window.preview.register.server.setSwitches({ outage: 'unreachable', hasNoRegisters: true }),
  );
  await pressControl(t('register.setup.choose'));
  await waitForText(t('register.setup.loadFailed'));
  await captureScreen('register-choose-offline');
  await page.evaluate(() => window.preview.register.server.setSwitches({ outage: 'none' }));
  await pressControl(t('common.retry'));
  await waitForText(t('register.setup.noneTitle'));
  await captureScreen('register-choose-empty');
  await page.evaluate(() => window.preview.register.server.setSwitches({ hasNoRegisters: false }));
  await pressControl(t('common.retry'));
  await waitForText(t('register.testMode.title'));
  await captureScreen('register-choose');
  await pressControl(t('register.setup.connect'));
  await pressControl(t('register.history.title'));
  await captureScreen('register-history-empty');
  await pressControl(t('common.back'));
  await pressControl(t('register.shift.open'));
}

async function addItem({ t, pressControl, fillField }: Session, name: string, price: string) {
  await pressControl(t('register.sale.addItem'));
  await fillField(t('register.item.name'), name);
  await fillField(t('register.item.price'), price);
  await pressControl(t('register.item.add'));
}

async function sellOnline(session: Session) {
  const { t, pressControl, fillField, waitForText, captureScreen } = session;
  await pressControl(t('register.sale.title'));
  await captureScreen('register-sale-empty');
  await addItem(session, 'Американо', '70');
  await addItem(session, 'Круасан із мигдалевим кремом і шоколадом', '85');
  await pressControl(t('register.sale.addItem'));
  await fillField(t('register.item.name'), 'Печиво');
  await fillField(t('register.item.price'), '186');
  await fillField(t('register.item.quantity'), '0,33');
  await pressControl(t('register.units.kilogram'), 'radio');
  await captureScreen('register-item');
  await pressControl(t('register.item.add'));
  await fillField(t('register.sale.provided'), '500');
  await captureScreen('register-sale');
  await pressControl(t('register.payments.cash'));
  await waitForText(t('register.statuses.fiscal'));
  await captureScreen('register-receipt');
}

async function sellOffline({ t, page, pressControl, waitForText, captureScreen }: Session) {
  await page.evaluate(() => window.preview.network.setOffline(true));
  await pressControl(t('register.sale.title'));
  await pressControl(/^Американо, /);
  await captureScreen('register-sale-repeat');
  await pressControl(t('register.payments.card'));
  await waitForText(t('register.receipt.offlineHint'));
  await captureScreen('register-receipt-offline');
  await pressControl(t('common.back'));
  await captureScreen('register-offline');
  await page.evaluate(() => window.preview.network.setOffline(false));
  await page.getByText(t('register.upload.offline')).waitFor({ state: 'detached' });
}

async function moveCash({ t, pressControl, fillField, captureScreen }: Session) {
  await pressControl(/216,50/);
  await pressControl(t('register.refund.start'));
  await pressControl(t('register.item.decrease', { name: 'Американо' }));
  await captureScreen('register-refund');
  await pressControl(/146,50/);
  await pressControl(t('common.done'));
  await pressControl(t('register.cash.deposit.shortcut'));
  await fillField(t('register.cash.amount'), '500');
  await captureScreen('register-deposit');
  await pressControl(t('register.cash.deposit.submit'));
  await pressControl(t('common.done'));
  await captureScreen('register-open');
}

async function renumberReceipt({ t, page, pressControl, waitForText, captureScreen }: Session) {
  await page.evaluate(() => window.preview.register.server.setSwitches({ connectionDrop: 'beforeRegistering' }));
  await pressControl(t('register.sale.title'));
  await pressControl(/^Американо, /);
  await pressControl(t('register.payments.card'));
  await waitForText(t('register.receipt.offlineHint'));
  await pressControl(t('common.back'));
  await page.evaluate(() => {
    window.preview.clock.setDate('2026-10-12', '15:00:00');
    window.preview.register.server.setSwitches({ connectionDrop: 'none' });
  });
  await page.getByText(t('register.renumbered.title')).scrollIntoViewIfNeeded();
  await captureScreen('register-renumbered');
  await pressControl(t('register.renumbered.title'));
  await captureScreen('register-renumbered-list');
  await pressControl(t('register.renumbered.badge'));
  await captureScreen('register-renumbered-receipt');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
}

async function closeShift({ t, setDate, pressControl, waitForText, captureScreen }: Session) {
  await pressControl(t('register.settings.title'));
  await captureScreen('register-settings');
  await pressControl(t('common.back'));
  await setDate('2026-10-14');
  await captureScreen('register-expired');
  await pressControl(t('register.shift.close'));
  await captureScreen('register-close');
  await pressControl(t('register.shift.closeConfirm'));
  await waitForText(t('register.report.closedAt'));
  await captureScreen('register-z-report');
  await pressControl(t('register.history.shiftReceipts'));
  await captureScreen('register-receipts');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  await captureScreen('register-closed');
  await pressControl(t('register.history.title'));
  await captureScreen('register-history');
}

async function sellInTestMode(session: Session) {
  const { t, pressControl, fillField, waitForText, captureScreen } = session;
  await fillField(t('register.history.search'), '55555');
  await captureScreen('register-search-empty');
  await pressControl(t('common.back'));
  await pressControl(t('register.settings.title'));
  await pressControl(t('register.testMode.title'), 'switch');
  await pressControl(t('common.back'));
  await pressControl(t('register.shift.open'));
  await pressControl(t('register.sale.title'));
  await addItem(session, 'Кавообсмажувальна машина з доставкою, монтажем і навчанням персоналу', '12345678,90');
  await captureScreen('register-sale-large');
  await pressControl(t('register.payments.cash'));
  await waitForText(t('register.statuses.fiscal'));
  await captureScreen('register-receipt-large');
  await pressControl(t('common.back'));
  await captureScreen('register-test-mode');
  await pressControl(t('register.report.x'));
  await captureScreen('register-x-report');
  await pressControl(t('common.back'));
  await pressControl(t('register.cash.withdrawal.shortcut'));
  await pressControl(t('register.cash.all'));
  await captureScreen('register-withdrawal');
}

export async function runFlow(session: Session): Promise<void> {
  for (const runStep of [setUpRegister, sellOnline, sellOffline, moveCash, renumberReceipt, closeShift, sellInTestMode])
    await runStep(session);
}
