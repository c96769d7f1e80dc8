import type { DevEnvironment } from '@/dev/environment';
import { SHOP_FILING_DETAILS } from '@/dev/reports/demoData';
import { installKey, signDraft } from '../filingSteps';
import type { Session } from '../session';

type CabinetFault = Parameters<DevEnvironment['cabinet']['server']['setFault']>[0];

function setFault({ page }: Session, fault: CabinetFault) {
  return page.evaluate((name) => window.preview.cabinet.server.setFault(name), fault);
}

/** A new profile with no details, statements or key. */
async function exportDeclaration({ t, loadDemo, openScreen, pressControl, fillField, captureScreen }: Session) {
  const { taxOfficeName, taxAddress, activities } = SHOP_FILING_DETAILS;
  await loadDemo('empty');
  await openScreen('Payroll');
  await captureScreen('reports-payroll-empty');
  await openScreen('Filing', { obligationId: 'declaration:2025-10-01:2025-12-31' });
  await captureScreen('reports-start');
  await pressControl(t('reports.filing.generate'));
  await fillField(t('reports.details.taxOfficeName'), taxOfficeName);
  await pressControl(t('common.save'));
  await captureScreen('reports-details');
  await fillField(t('reports.details.taxAddress'), taxAddress);
  await fillField(t('reports.details.mainActivityCode'), activities[0].code);
  await fillField(t('reports.details.activityName'), activities[0].name);
  await pressControl(t('common.save'));
  await captureScreen('reports-draft-without-key');
  await pressControl(t('reports.previous.title'));
  await fillField(t('reports.previous.singleTaxMinor'), '15000');
  await fillField(t('reports.previous.quotedTotals.singleTaxMinor'), '0');
  await fillField(t('reports.previous.quotedTotals.militaryMinor'), '0');
  await pressControl(t('common.save'));
  await captureScreen('reports-missing-income');
  await pressControl(t('reports.previous.title'));
  await pressControl(t('reports.previous.reset'));
  await pressControl(t('reports.filing.addCash'));
  await fillField(t('transactions.entry.amount'), '12345678,90');
  await fillField(t('transactions.entry.date'), '15122025');
  await pressControl(t('common.save'));
  await captureScreen('reports-draft-over-limit');
  await pressControl(t('reports.export.title'));
  await pressControl(/F0103309/);
  await captureScreen('reports-export');
  await pressControl(t('common.close'));
  await pressControl(t('reports.export.confirm'));
  await captureScreen('reports-filed-elsewhere');
}

async function fileDeclaration(session: Session) {
  const { t, loadDemo, pressControl, waitForText, captureScreen } = session;
  await installKey(session, await loadDemo('freelancer'));
  await pressControl(t('common.tabs.Reports'), 'tab');
  await captureScreen('reports-list');
  await pressControl(t('reports.list.prepare'));
  await pressControl(t('reports.filing.generate'));
  await waitForText(t('reports.filing.sign'));
  await captureScreen('reports-draft');
  await pressControl(t('reports.previous.title'));
  await captureScreen('reports-previous-totals');
  await pressControl(t('common.close'));

  await setFault(session, 'rejectFiling');
  await signDraft(session, 'reports-sign');
  await waitForText(t('reports.outcome.rejected.title'));
  await captureScreen('reports-rejected');

  await setFault(session, 'dropBeforeStoring');
  await pressControl(t('reports.outcome.fix'));
  await captureScreen('reports-draft-after-rejection');
  await signDraft(session);
  await waitForText(t('reports.outcome.undelivered.title'));
  await captureScreen('reports-undelivered');

  await setFault(session, 'none');
  await pressControl(t('reports.outcome.resend'));
  await signDraft(session);
  await waitForText(t('reports.outcome.accepted.title'));
  await captureScreen('reports-accepted');
}

async function editPayroll({ t, openScreen, pressControl, fillField, captureScreen }: Session) {
  await pressControl(t('common.tabs.Reports'), 'tab');
  await captureScreen('reports-list-employer');
  await pressControl(t('reports.payroll.title'));
  await pressControl(t('reports.employee.add'));
  await pressControl(t('common.save'));
  await captureScreen('reports-employee-errors');
  await pressControl(t('common.back'));
  await pressControl(/Прикладна/);
  await fillField(t('reports.employee.lastName'), 'Нечуй-Костянтинопольська');
  await captureScreen('reports-employee');
  await pressControl(t('reports.employee.remove'));
  await captureScreen('reports-employee-delete');
  await pressControl(t('common.close'));
  await pressControl(t('common.save'));
  await captureScreen('reports-payroll');
  await openScreen('PayrollMonth', { monthStart: '2026-10-01' });
  await captureScreen('reports-payroll-month');
  await pressControl(new RegExp(`^${t('reports.payroll.taxes.esv')}`));
  await captureScreen('reports-payroll-calculation');
  await pressControl(t('common.close'));
}

async function fileEmployerReturn(session: Session) {
  const { t, openScreen, pressControl, waitForText, captureScreen } = session;
  await openScreen('Filing', { obligationId: 'declaration:2026-01-01:2026-12-31' });
  await pressControl(t('reports.filing.generate'));
  await captureScreen('reports-annual-draft');
  await pressControl(t('reports.settings.headcount'));
  await captureScreen('reports-headcount');
  await pressControl(t('common.close'));
  await pressControl(t('common.back'));
  await openScreen('Filing', { obligationId: 'employerReturn:2026-04-01:2026-06-30' });
  await captureScreen('reports-employer-filed');
  await pressControl(t('common.back'));
  await openScreen('Filing', { obligationId: 'employerReturn:2026-10-01:2026-12-31' });
  await captureScreen('reports-employer-blocked');
  await pressControl(t('common.back'));
  await openScreen('Filing', { obligationId: 'employerReturn:2026-07-01:2026-09-30' });
  await pressControl(t('reports.filing.generate'));
  await waitForText(t('reports.filing.sign'));
  await captureScreen('reports-employer-draft');

  // With real waits the second poll is 10 seconds away, which leaves time to capture the sent state.
  await session.page.evaluate(() => (window.preview.clock.isSkippingWaits = false));
  await signDraft(session);
  await waitForText(t('reports.outcome.sent.title'));
  await captureScreen('reports-sent');
  await waitForText(t('reports.outcome.accepted.title'));
}

export async function runFlow(session: Session): Promise<void> {
  await exportDeclaration(session);
  await fileDeclaration(session);
  await installKey(session, await session.loadDemo('shop'));
  await editPayroll(session);
  await fileEmployerReturn(session);
  await session.setDate('2027-01-07');
  await session.openScreen('Tabs', { screen: 'Reports' });
  await session.captureScreen('reports-list-no-rules');
}
