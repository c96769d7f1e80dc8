import path from 'node:path';
import type { Session } from '../session';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/statements');

function buildFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Holds an import at its next yield to the UI. Resolves to the function that resumes it. */
async function pauseImport(page: Session['page']) {
  const resumeHandle = await page.evaluateHandle(() => {
    const { clock } = window.preview;
    const { sleep } = clock;
    const { promise, resolve } = Promise.withResolvers<void>();
    clock.sleep = (durationMs) => promise.then(() => sleep(durationMs));
    return resolve;
  });
  return () => resumeHandle.evaluate((resume) => resume());
}

export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, openScreen, captureScreen, pressControl, fillField, waitForText } = session;
  const pickFile = (file: Parameters<Session['pickFile']>[0], label = t('imports.intro.pickFile')) =>
    session.pickFile(file, () => pressControl(label));

  await loadDemo('empty');
  await openScreen('ImportHistory');
  await captureScreen('import-history-empty');
  await pressControl(t('imports.history.importFile'));
  await captureScreen('import-intro');
  await pickFile(buildFile('statement.pdf', ['%PDF-1.7']));
  await waitForText(t('imports.errors.pdfFile'));
  await captureScreen('import-refused');
  await pickFile(buildFile('statement.xlsx', ['PK\x03\x04']), t('imports.intro.pickOtherFile'));
  await waitForText(t('imports.errors.corruptFile'));
  await captureScreen('import-corrupt');

  await pickFile(path.join(FIXTURE_DIRECTORY, 'privatbank-cp1251.csv'), t('imports.intro.pickOtherFile'));
  await waitForText(t('imports.columns.title'));
  await captureScreen('import-preview');
  await pressControl(`${t('imports.columns.roles.amount')}:`);
  await captureScreen('import-column-choice');
  await pressControl(t('common.close'));
  await pressControl(t('imports.coverage.title'));
  await fillField(t('imports.coverage.endDate'), '01.05.2026');
  await pressControl(t('common.save'));
  await captureScreen('import-coverage-error');
  await pressControl(t('common.close'));
  await pressControl(t('imports.preview.submit'));
  await waitForText(t('imports.summary.title'));
  await captureScreen('import-summary');

  await pressControl(t('imports.summary.importMore'));
  await pickFile(path.join(FIXTURE_DIRECTORY, 'privatbank-cp1251.csv'));
  await waitForText(t('imports.columns.title'));
  await captureScreen('import-preview-duplicates');
  await pressControl(t('imports.preview.submit'));
  await waitForText(t('imports.summary.nothingNewTitle'));
  await captureScreen('import-summary-duplicates');

  await pressControl(t('imports.summary.importMore'));
  const resumeOpening = await pauseImport(page);
  await pickFile(path.join(FIXTURE_DIRECTORY, 'privatbank-multi-account.xlsx'));
  await waitForText(t('imports.progress.opening'));
  await captureScreen('import-opening');
  await resumeOpening();
  await waitForText(t('imports.columns.title'));
  await captureScreen('import-preview-accounts');
  await pressControl(t('imports.preview.submit'));

  await pressControl(t('imports.summary.importMore'));
  const cardRows = Array.from(
    { length: 3000 },
    (_, index) => `03/02/2026;${index % 2 ? '-' : ''}${19_000 + index},50;Переказ ${index + 1};4829`,
  );
  await pickFile(
    buildFile('card-statement-with-a-long-name-2026-02.csv', [
      'Дата;Сума;Опис;MCC',
      '04/02/2026;12,34,5;Кава;5814',
      ';500,00;Переказ;4829',
      ...cardRows,
    ]),
  );
  await waitForText(t('imports.columns.title'));
  await captureScreen('import-question');
  await pressControl(t('imports.formats.dateOrder.dayFirst'), 'radio');
  await waitForText(t('imports.warnings.personalAccount'));
  await captureScreen('import-warnings');
  await pressControl(t('imports.rowErrors.show'));
  await captureScreen('import-row-errors');
  await pressControl(t('common.close'));
  await pressControl(t('imports.preview.submit'));
  await captureScreen('import-confirm');
  const resumeImport = await pauseImport(page);
  await pressControl(t('imports.preview.confirm'));
  await captureScreen('import-progress');
  await resumeImport();
  await pressControl(t('imports.undo.action'));
  await captureScreen('import-undo');
  await pressControl(t('common.delete'));
  await pressControl(t('imports.history.title'));
  await captureScreen('import-history');
}
