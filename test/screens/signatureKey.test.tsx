import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTestContainer } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { getCabinetSnapshot } from '@/services/cabinet/snapshot';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { createKeyEnvironment } from '../support/cabinet';
import { createTestEnvironment } from '../support/environment';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';

const credentials = getTestCredentials(FREELANCER);

async function openImportScreen() {
  const environment = await createTestEnvironment();
  // Without timers between its steps, an import finishes within the press that starts it.
  jest.spyOn(environment.clock, 'sleep').mockResolvedValue();
  await renderApp(environment);
  await pressControl(/Оцінка за виписками/);
  await pressControl('Додати КЕП');
  return environment;
}

async function submitKeyFile({ phone }, file, password = TEST_KEY_PASSWORD) {
  phone.fileToPick = file;
  await pressControl(/Обрати файл/);
  await fillField('Пароль ключа', password);
  // Unlike pressControl, this does not wait for the import to end.
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Відкрити ключ' })));
}

it('imports a key, shows its owner and validity, and checks the cabinet at once', async () => {
  const environment = await openImportScreen();

  await submitKeyFile(environment, buildTestContainer('jks', credentials));

  expect(await screen.findByText('РНОКПП 9900000114')).toBeVisible();
  expect(screen.getByText('15.03.2028')).toBeVisible();
  expect(getCabinetSnapshot(environment.dependencies, environment.profile.id)).toBeDefined();
});

it.each([
  [/^Пароль не підходить/, buildTestContainer('jks', credentials, { password: 'other' })],
  [/^Цей файл не схожий на ключ/, { name: 'scan.jks', bytes: new Uint8Array(100) }],
  [
    /^Строк дії сертифіката минув/,
    buildTestContainer('jks', getTestCredentials(FREELANCER, { validToDate: '2026-01-31' })),
  ],
  [/^Це ключ іншої особи: Умовна/, buildTestContainer('jks', getTestCredentials(SHOP_OWNER))],
])('refuses with %s and keeps the input', async (expectedMessage, file) => {
  await submitKeyFile(await openImportScreen(), file);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByText(file.name)).toBeVisible();
  expect(screen.getByLabelText('Пароль ключа')).toHaveDisplayValue(TEST_KEY_PASSWORD);
});

it('asks for a file before opening anything', async () => {
  await openImportScreen();

  await pressControl('Відкрити ключ');

  expect(await screen.findByText('Оберіть файл ключа')).toBeVisible();
});

it('shows progress and returns to the form on cancel', async () => {
  const environment = await openImportScreen();
  let resumeImport;
  environment.clock.sleep.mockReturnValueOnce(new Promise((resolve) => (resumeImport = resolve)));
  await submitKeyFile(environment, buildTestContainer('jks', credentials));
  expect(screen.getByText('Відкриваємо ключ')).toBeVisible();

  await pressControl('Скасувати');
  await act(async () => resumeImport());

  expect(screen.getByText('pb_test.jks')).toBeVisible();
  expect(getKeyStatus(environment.dependencies, environment.profile.id)).toEqual({ state: 'absent' });
});

it('takes a certificate file offline and says that the key cannot file', async () => {
  const environment = await openImportScreen();
  environment.network.setOffline(true);
  await submitKeyFile(environment, buildTestContainer('key6', credentials, { iterationCount: 10 }));

  environment.phone.fileToPick = { name: 'signing.cer', bytes: credentials.signing.certificate.der };
  await pressControl('Додати файл .cer');
  await pressControl('Зберегти без нього');

  expect(await screen.findByText('Цим ключем не подати звіт')).toBeVisible();
});

it('says so when a second request to the issuers brings nothing', async () => {
  const environment = await openImportScreen();
  environment.network.setOffline(true);
  await submitKeyFile(environment, buildTestContainer('key6', credentials, { iterationCount: 10 }));

  await pressControl('Повторити пошук');

  expect(await screen.findByText('Видавець не відповів або не знайшов сертифіката.')).toBeVisible();
});

it('removes the key after a confirmation', async () => {
  await renderApp(await createKeyEnvironment());
  await openScreen('SignatureKey');

  await pressControl(/Видалити ключ/);
  await pressControl('Видалити');

  expect(await screen.findByText('Додайте свій КЕП')).toBeVisible();
});
