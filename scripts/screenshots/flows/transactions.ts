import type { Session } from '../session';

const HEADER = 'Дата;Сума;Валюта;Контрагент;Призначення платежу';

const ROWS = [
  '09.10.2026;1990,00;UAH;НоваПей;Переказ коштів по платежам, прийнятим від населення згідно реєстру № 1001',
  '08.10.2026;-30000,00;UAH;Тестенко Сергій Іванович;На чорну картку',
  '07.10.2026;4935,00;UAH;Розрахунки з еквайрингу;cmps: 12, Кільк тр 7шт. Відшк 4935.00грн. Ком бан 65.00грн.',
  '06.10.2026;-6000,00;UAH;ТОВ Тест-Оренда;Оренда приміщення за жовтень 2026 р.',
  '05.10.2026;-5707,02;UAH;ГУ ДПС у Тестовій області;Єдиний соціальний внесок за 3 квартал 2026 р.',
  '03.10.2026;2500,00;USD;EXAMPLE SOFTWARE INC;Invoice 2026-09',
  '02.10.2026;-20000,00;UAH;ПП Демо-Буд;Повернення авансу у зв’язку з розірванням договору № 5/26',
  '28.09.2026;3000,00;UAH;Тестенко С. І.;Поповнення рахунку',
  '21.09.2026;12345678,90;UAH;Товариство з обмеженою відповідальністю «Дуже Довга Назва і Партнери»;Надання поворотної фінансової допомоги',
  '14.09.2026;20000,00;UAH;ПП Демо-Буд;Передоплата 50% за договором № 5/26',
];

const OFFLINE_ROWS = ['10.09.2026;1850,00;EUR;MUSTER GMBH;Consulting services'];

async function importLines({ t, openScreen, pickFile, pressControl, waitForText }: Session, lines: string[]) {
  const file = { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from([HEADER, ...lines].join('\n')) };
  await openScreen('ImportFile');
  await pickFile(file, () => pressControl(t('imports.intro.pickFile')));
  await waitForText(t('imports.columns.title'));
  await pressControl(t('imports.preview.submit'));
  await waitForText(t('imports.summary.title'));
  await pressControl(t('common.back'));
}

export async function runFlow(session: Session): Promise<void> {
  const { t, page, loadDemo, openScreen, captureScreen, pressControl, fillField } = session;
  const goBack = () => pressControl(t('common.back'));

  async function openRow(query: string) {
    await fillField(t('transactions.list.search'), query);
    await pressControl(query);
  }

  await loadDemo('empty');
  await openScreen('Tabs', { screen: 'Transactions' });
  await captureScreen('transactions-empty');
  await importLines(session, ROWS);
  await page.evaluate(() => window.preview.network.setOffline(true));
  await importLines(session, OFFLINE_ROWS);
  await captureScreen('transactions-list');

  await pressControl(t('transactions.review.open'));
  await captureScreen('transactions-review');
  await pressControl(t('transactions.feePercent.action'));
  await fillField(t('transactions.feePercent.label'), '0,5');
  await captureScreen('transactions-fee-percent');
  await pressControl(t('common.save'));
  await pressControl(t('transactions.review.confirm'));
  await pressControl(t('transactions.review.confirm'));
  await captureScreen('transactions-review-done');
  await goBack();

  const queriesByImage = { foreign: 'EXAMPLE', fee: 'еквайрингу', loan: 'Довга', tax: 'ДПС', 'missing-rate': 'MUSTER' };
  for (const [name, query] of Object.entries(queriesByImage)) {
    await openRow(query);
    await captureScreen(`transaction-${name}`);
    await goBack();
  }
  await openRow('MUSTER');
  await pressControl(t('transactions.rate.enter'));
  await captureScreen('transaction-rate');
  await pressControl(t('common.close'));
  await pressControl(t('transactions.amount.edit'));
  await captureScreen('transaction-amount');
  await pressControl(t('common.close'));
  await goBack();
  await openRow('Тест-Оренда');
  await pressControl(t('transactions.details.category'));
  await captureScreen('transaction-category');
  await pressControl(t('common.close'));
  await goBack();

  await pressControl(t('transactions.classes.refund'), 'radio');
  await captureScreen('transactions-no-match');
  await openRow('Демо-Буд');
  await captureScreen('transaction-refund');
  await goBack();

  await pressControl(t('transactions.add.title'));
  await captureScreen('transactions-add');
  await pressControl(t('transactions.add.expense'));
  await pressControl(t('common.save'));
  await captureScreen('transactions-entry-error');
  await fillField(t('transactions.entry.amount'), '640');
  await fillField(t('transactions.entry.description'), 'Канцтовари');
  await pressControl(t('common.save'));
  await pressControl(t('transactions.classes.expense'), 'radio');
  await openRow('Канцтовари');
  await captureScreen('transaction-manual');
  await pressControl(t('transactions.entry.delete'));
  await captureScreen('transaction-delete');
  await pressControl(t('common.close'));

  const range = { startDate: '2026-01-01', endDate: '2026-12-31' };
  await openScreen('TransactionList', {
    title: t('transactions.preview.title'),
    filter: { range, affectsIncome: true },
  });
  await captureScreen('transactions-income');
  await pressControl(t('transactions.rate.fetch'));
  await captureScreen('transactions-offline');
}
