import { TEST_RECIPIENTS } from '@/dev/payments/taxPaymentRows';
import type { Session } from '../session';

const ESV = { obligationId: 'esv:2026-07-01:2026-09-30' };
const MONTHLY_TAX_ID = 'singleTax:2026-08-01:2026-08-31';

async function pasteAccount({ page, t, pressControl }: Session, iban: string): Promise<void> {
  const { recipientName, recipientCode } = TEST_RECIPIENTS.esv;
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${recipientName}\n${recipientCode}\n${iban}`);
  await pressControl(t('payments.form.paste'));
}

/** `.ci/checks/20-payment-qr-screenshot.sh` decodes the two `pay-qr-*` images. */
async function captureFirstPayment(session: Session): Promise<void> {
  const { t, loadDemo, openScreen, pressControl, fillField, waitForToastToHide, captureScreen } = session;
  await loadDemo('empty');
  await openScreen('Pay', ESV);
  await captureScreen('pay-no-account');
  await pressControl(t('payments.accounts.add'));
  await pasteAccount(session, 'UA153003350000026009999000104');
  await captureScreen('recipient-form-error');
  await pasteAccount(session, TEST_RECIPIENTS.esv.iban);
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
  await captureScreen('pay-qr-003');
  await pressControl(t('payments.qr.formatName', { format: '002' }), 'radio');
  await captureScreen('pay-qr-002');
  await fillField(t('payments.pay.amount'), '98 765 432,105');
  await captureScreen('pay-amount-error');
  await pressControl(t('common.close'));

  await openScreen('Settlement', { obligationId: 'esv:2026-04-01:2026-06-30' });
  await captureScreen('settlement-uncovered');
  await openScreen('Settlement', { obligationId: 'declaration:2026-07-01:2026-09-30' });
  await captureScreen('settlement-return');
  await pressControl(t('common.back'));

  await openScreen('Pay', { obligationId: MONTHLY_TAX_ID });
  await captureScreen('pay-missing');
  await pressControl(t('common.close'));
}

async function captureChecklist({
  page,
  t,
  loadDemo,
  openScreen,
  pressControl,
  captureScreen,
}: Session): Promise<void> {
  await loadDemo('shop');
  await page.getByTestId('checklist').evaluate((element) => element.scrollIntoView());
  await captureScreen('checklist-home');
  await pressControl(t('payments.checklist.showAll'));
  await pressControl(t('payments.checklist.groups.uncovered'), 'radio');
  await captureScreen('checklist-empty');
  await pressControl(t('payments.checklist.groups.done'), 'radio');
  await captureScreen('checklist-done');
  await page.getByTestId(MONTHLY_TAX_ID).last().click();
  await captureScreen('settlement-paid');
  await pressControl(t('payments.unlink.action'));
  await captureScreen('settlement-unlink');
  await pressControl(t('common.close'));
  await pressControl(t('common.back'));

  await openScreen('Pay', { obligationId: MONTHLY_TAX_ID });
  await captureScreen('pay-paid');
  await pressControl(t('common.close'));

  await openScreen('Settlement', ESV);
  await pressControl(t('payments.link.title'));
  await captureScreen('settlement-link');
  await pressControl(t('common.close'));
  await pressControl(t('payments.markPaid.title'));
  await captureScreen('settlement-mark');
  await pressControl(t('common.close'));
}

async function captureNewYear({ page, t, setDate, openScreen, pressControl, captureScreen }: Session): Promise<void> {
  await setDate('2027-01-07');
  await openScreen('RecipientAccounts');
  await captureScreen('recipient-accounts');
  await openScreen('Pay', { obligationId: 'military:2026-12-01:2026-12-31' });
  await captureScreen('pay-expired-account');
  await pressControl(t('common.close'));

  await openScreen('Pay', ESV);
  await captureScreen('pay-overdue');
  await page.evaluate(() => void (window.preview.dependencies.links.openUrl = async () => false));
  await pressControl(t('payments.pay.payIn', { app: t('payments.apps.monobank') }));
  await captureScreen('pay-bank-not-opened');
}

export async function runFlow(session: Session): Promise<void> {
  await captureFirstPayment(session);
  await captureChecklist(session);
  await captureNewYear(session);
}
