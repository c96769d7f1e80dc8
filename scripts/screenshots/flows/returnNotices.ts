import { installKey, signDraft } from '../filingSteps';
import type { Session } from '../session';

async function fileReturn(session: Session, obligationId: string) {
  const { t, openScreen, pressControl, waitForText } = session;
  await openScreen('Filing', { obligationId });
  await pressControl(t('reports.filing.generate'));
  await signDraft(session);
  await waitForText(t('reports.outcome.accepted.title'));
  await pressControl(t('common.back'));
}

async function addQ2Income({ t, openScreen, pressControl, fillField, waitForToastToHide }: Session) {
  await openScreen('ManualEntry', { klass: 'income' });
  await fillField(t('transactions.entry.amount'), '10000');
  await fillField(t('transactions.entry.date'), '01062026');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
}

async function recordFirstCorrection({ t, pressControl, waitForToastToHide }: Session) {
  await pressControl(t('payments.settlement.openReturn'));
  await pressControl(t('reports.correction.action'));
  await pressControl(t('reports.export.confirm'));
  await waitForToastToHide(t('common.saved'));
  await pressControl(t('common.back'));
}

/** Income is added to a filed Q2, Q3 charges its tax, and only then Q2 is corrected. */
async function correctDeclarations(session: Session) {
  const { t, loadDemo, openScreen, pressControl, captureScreen } = session;
  const obligationId = 'declaration:2026-04-01:2026-06-30';
  await installKey(session, await loadDemo('freelancer'));
  await openScreen('Settlement', { obligationId });
  await pressControl(t('payments.unmark.action'));
  await session.waitForText(t('payments.unmark.title'));
  await pressControl(t('payments.unmark.action'));
  await pressControl(t('common.back'));
  await fileReturn(session, obligationId);
  await addQ2Income(session);
  await fileReturn(session, 'declaration:2026-07-01:2026-09-30');

  await recordFirstCorrection(session);
  await captureScreen('reports-correction-home');
  await pressControl(t('payments.settlement.openReturn'));
  await pressControl(t('reports.correction.action'));
  await captureScreen('reports-correction-confirm');
}

/** Q2 is corrected again, so that the filed Q3 lacks the difference. */
async function showUncorrectedDeclaration(session: Session) {
  const { t, openScreen, pressControl, waitForToastToHide, captureScreen } = session;
  await pressControl(t('reports.export.confirm'));
  await waitForToastToHide(t('common.saved'));
  await pressControl(t('common.back'));
  await addQ2Income(session);
  await recordFirstCorrection(session);
  await openScreen('Filing', { obligationId: 'declaration:2026-10-01:2026-12-31' });
  await captureScreen('reports-uncorrected-declaration');
  await pressControl(t('reports.blockers.uncorrectedDeclaration.action'));
  await session.waitForText(t('reports.correction.action'));
}

async function skipEmployerReturn({
  t,
  loadDemo,
  openScreen,
  pressControl,
  waitForToastToHide,
  captureScreen,
}: Session) {
  await loadDemo('empty');
  await openScreen('ProfileDetails');
  await pressControl(t('profile.fields.hasEmployees'), 'switch');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
  await openScreen('Filing', { obligationId: 'employerReturn:2026-07-01:2026-09-30' });
  await captureScreen('reports-employer-empty');
  await pressControl(t('reports.notRequired.action'));
  await captureScreen('reports-not-required-confirm');
  await pressControl(t('reports.notRequired.confirm'));
  await captureScreen('reports-not-required');
  await pressControl(t('reports.outcome.filedElsewhere.change'));
  await captureScreen('reports-not-required-mark');
  await pressControl(t('payments.unmark.action'));
  await captureScreen('reports-not-required-unmark');
}

/** A wage is raised after the statement's tax payments, which then pay only a part. */
async function previewPartlyPaidTaxes(session: Session) {
  const { t, loadDemo, openScreen, pressControl, fillField, waitForToastToHide, captureScreen } = session;
  await installKey(session, await loadDemo('shop'));
  await openScreen('PayrollMonth', { monthStart: '2026-09-01' });
  await fillField('Прикладна Олена Тестівна', '30000');
  await pressControl(t('reports.payroll.areTaxesPaid'), 'switch');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
  await openScreen('Filing', { obligationId: 'employerReturn:2026-07-01:2026-09-30' });
  await pressControl(t('reports.filing.generate'));
  await pressControl(t('reports.filing.sign'));
  await captureScreen('reports-partly-paid');
}

export async function runFlow(session: Session): Promise<void> {
  await correctDeclarations(session);
  await showUncorrectedDeclaration(session);
  await skipEmployerReturn(session);
  await previewPartlyPaidTaxes(session);
}
