import { act, fireEvent, screen } from '@testing-library/react-native';
import { listAmounts, listCoveredRanges, listVisibleRows } from '../services/imports/support';
import { createTestEnvironment } from '../support/environment';
import { pickStatement, submitImport } from '../support/importScreens';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';

const HEADER = 'Дата;Сума;Контрагент';
const ONE_ROW_FILE = [HEADER, '05.03.2026;100,00;ТОВ Приклад'];
const TWO_AMOUNT_FILE = [`${HEADER};Брутто`, '05.03.2026;95,00;ТОВ Приклад;100,00'];

let environment;
beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await openScreen('ImportFile');
});

async function chooseOption(rowTitle, optionLabel) {
  await pressControl(new RegExp(`^${rowTitle}:`));
  await pressControl(new RegExp(`^${optionLabel}`), 'radio');
  await screen.findByRole('button', { name: `${rowTitle}: ${optionLabel}` });
}

async function submitAndPickNext(file) {
  await submitImport();
  await pressControl('Імпортувати ще файл');
  await pickStatement(environment, file);
}

it('shows the totals and the first rows', async () => {
  await pickStatement(environment, 'basic-20-rows.csv');

  for (const text of ['20 операцій', '+205 000,00 ₴', '−104 330,00 ₴', '+25 000,00 ₴'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('explains why a PDF is refused', async () => {
  environment.phone.fileToPick = { name: 'statement.pdf', bytes: Buffer.from('%PDF-1.7') };

  await pressControl('Обрати файл');

  expect(await screen.findByText(/^Це PDF/)).toBeOnTheScreen();
});

it('closes a refused file', async () => {
  environment.phone.fileToPick = { name: 'statement.pdf', bytes: Buffer.from('%PDF-1.7') };

  await pressControl('Обрати файл');
  await screen.findByText(/^Це PDF/);

  expect(environment.phone.openFiles.size).toBe(0);
});

describe('while a file opens', () => {
  let resumeOpening;
  beforeEach(async () => {
    const pause = new Promise((resolve) => (resumeOpening = resolve));
    environment.clock.sleep = () => pause;
    environment.phone.fileToPick = { name: 'statement.csv', bytes: Buffer.from(ONE_ROW_FILE.join('\n')) };
    // `pressControl` would wait for the paused action.
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Обрати файл' })));
  });

  it('shows progress', async () => {
    expect(await screen.findByRole('progressbar', { name: 'Відкриваємо файл' })).toBeOnTheScreen();
  });

  it('returns to the first step without an error when cancelled', async () => {
    await pressControl('Скасувати');
    await act(async () => resumeOpening());

    expect(await screen.findByRole('button', { name: 'Обрати файл' })).toBeOnTheScreen();
  });
});

it('closes an imported file', async () => {
  await pickStatement(environment, ONE_ROW_FILE);

  await submitImport();

  expect(environment.phone.openFiles.size).toBe(0);
});

it('imports the column that the user chose', async () => {
  await pickStatement(environment, TWO_AMOUNT_FILE);

  await chooseOption('Сума', 'Брутто');
  await submitImport();

  expect(listAmounts(environment)).toEqual([100_00]);
});

it('remembers a chosen column for the next file with that header', async () => {
  await pickStatement(environment, TWO_AMOUNT_FILE);
  await chooseOption('Сума', 'Брутто');

  await submitAndPickNext(TWO_AMOUNT_FILE);

  expect(screen.getByRole('button', { name: 'Сума: Брутто' })).toBeOnTheScreen();
});

it('asks for the currency of a layout that was last imported in dollars', async () => {
  await pickStatement(environment, ONE_ROW_FILE);
  await chooseOption('Валюта', 'USD');

  await submitAndPickNext(ONE_ROW_FILE);

  expect(screen.getByText(/^У якій валюті цей рахунок/)).toBeOnTheScreen();
});

it('imports an ambiguous date only after the user says how to read it', async () => {
  await pickStatement(environment, [HEADER, '01/02/2026;100,00;ТОВ Приклад']);
  expect(screen.getByRole('button', { name: 'Імпортувати' })).toBeDisabled();

  await pressControl('Місяць/день/рік', 'radio');
  await submitImport();

  expect(listVisibleRows(environment)).toMatchObject([{ date: '2026-01-02' }]);
});

it('lists an unreadable row with its number and cause', async () => {
  await pickStatement(environment, [...ONE_ROW_FILE, '06.03.2026;12,34,5;ТОВ Інше']);

  await pressControl(/Переглянути рядки/);

  expect(screen.getByText('Рядок 3: не вдалося прочитати суму')).toBeOnTheScreen();
});

it.each([
  ['a personal card', 'monobank-card.csv', /особистої картки/],
  ['another owner', ['Клієнт: Умовна М. Є., РНОКПП 9900000225', ...ONE_ROW_FILE], /інший податковий номер/],
])('asks before importing the statement of %s', async (_name, file, warning) => {
  await pickStatement(environment, file);

  await pressControl('Імпортувати');

  expect(screen.getByTestId('sheet')).toHaveTextContent(warning);
  expect(listAmounts(environment)).toEqual([]);
});

it('warns when stored rows differ only in the counterparty', async () => {
  await pickStatement(environment, ONE_ROW_FILE);

  await submitAndPickNext([HEADER, '05.03.2026;100,00;Pryklad LLC']);

  expect(screen.getByText(/дохід задвоїться/)).toBeOnTheScreen();
});

it('imports an equal row into a new account that the user chose', async () => {
  await pickStatement(environment, ONE_ROW_FILE);
  await submitAndPickNext(ONE_ROW_FILE);

  await chooseOption('Рахунок', 'Новий рахунок');
  await submitImport();

  expect(listAmounts(environment)).toEqual([100_00, 100_00]);
});

it('proposes whole months that end no later than today', async () => {
  await pickStatement(environment, [...ONE_ROW_FILE, '02.10.2026;5,00;ТОВ Приклад']);

  expect(screen.getByText('01.03.2026 – 12.10.2026')).toBeOnTheScreen();
});

it('stores the period that the user typed', async () => {
  await pickStatement(environment, ONE_ROW_FILE);

  await pressControl(/Період виписки/);
  await fillField('Перший день', '01.01.2026');
  await pressControl('Зберегти');
  await submitImport();

  expect(listCoveredRanges(environment)).toEqual([['2026-01-01', '2026-03-31']]);
});

it('refuses a period that leaves out operations', async () => {
  await pickStatement(environment, ONE_ROW_FILE);

  await pressControl(/Період виписки/);
  await fillField('Останній день', '04.03.2026');
  await pressControl('Зберегти');

  expect(screen.getByText('У файлі є пізніші операції')).toBeOnTheScreen();
});

it('covers the stated period of a statement with no operations', async () => {
  await pickStatement(environment, ['Виписка з 01.07.2026 по 30.09.2026', HEADER]);

  await submitImport();

  expect(listCoveredRanges(environment)).toEqual([['2026-07-01', '2026-09-30']]);
});

it('undoes an import from the history', async () => {
  await pickStatement(environment, 'basic-20-rows.csv');
  await submitImport();
  await openScreen('ImportHistory');

  await pressControl('Видалити імпорт basic-20-rows.csv');
  await pressControl('Видалити');

  expect(await screen.findByText('Імпорт видалено')).toBeOnTheScreen();
  expect(listAmounts(environment)).toEqual([]);
});
