import type { Session } from '../session';

const STATEMENT_LINES = [
  'Дата;Сума;Контрагент;Призначення платежу',
  '01.07.2026;50000,00;ТОВ Приклад;Оплата за послуги',
  '15.07.2026;-1800,00;ГУК у Тестовій обл.;ПДФО із зарплати',
  '31.07.2026;-1800,00;ГУК у Тестовій обл.;ПДФО із зарплати',
];

async function addEmployee({ t, openScreen, pressControl, fillField, waitForToastToHide }: Session) {
  await openScreen('Employee', {});
  await fillField(t('reports.employee.lastName'), 'Прикладна');
  await fillField(t('reports.employee.firstName'), 'Олена');
  await fillField(t('profile.fields.taxId'), '9999900020');
  await pressControl(t('reports.employee.sexes.female'), 'radio');
  await fillField(t('reports.employee.salary'), '20000');
  await fillField(t('reports.employee.hireDate'), '01062026');
  await pressControl(t('common.save'));
  await waitForToastToHide(t('common.saved'));
}

async function importStatement({ t, openScreen, pressControl, pickFile, waitForText }: Session) {
  const file = { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT_LINES.join('\n')) };
  await openScreen('ImportHistory');
  await pressControl(t('imports.history.importFile'));
  await pickFile(file, () => pressControl(t('imports.intro.pickFile')));
  await pressControl(t('imports.preview.submit'));
  await waitForText(t('imports.summary.title'));
}

/** June is not entered, so the tax on July's advance can also be June's. */
export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, openScreen, pressControl, waitForToastToHide, captureScreen } = session;
  const scrollToText = (text: string) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await loadDemo('empty');
  await addEmployee(session);
  for (const monthStart of ['2026-07-01', '2026-08-01', '2026-09-01']) {
    await openScreen('PayrollMonth', { monthStart });
    await pressControl(t('common.save'));
    await waitForToastToHide(t('common.saved'));
  }
  await importStatement(session);

  await openScreen('Filing', { obligationId: 'employerReturn:2026-07-01:2026-09-30' });
  await captureScreen('payroll-missing-month-return');
  await openScreen('PayrollMonth', { monthStart: '2026-07-01' });
  await scrollToText(t('reports.payroll.taxesTitle'));
  await captureScreen('payroll-missing-month');
  await pressControl(new RegExp(`${t('reports.payroll.unknownRemainder')}(?!\\.)`));
  await captureScreen('payroll-missing-month-form');
  await page.evaluate(() => window.preview.navigationRef.dispatch({ type: 'POP_TO_TOP' }));
  await page.getByRole('tablist').waitFor();
  await scrollToText(t('reports.payroll.taxesTitle'));
  await captureScreen('payroll-missing-month-home');
}
