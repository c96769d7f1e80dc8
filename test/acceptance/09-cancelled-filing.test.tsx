import { screen } from '@testing-library/react-native';
import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { countSubmissions, createFilingEnvironment, findReturn } from '../support/filings';
import { fillField, pressControl, renderApp } from '../support/screens';

let environment;

function expectUnsentDraft() {
  expect(screen.getByText('Чернетка')).toBeOnTheScreen();
  expect(findReturn(environment).status).toBe('draft');
  expect(countSubmissions(environment)).toBe(0);
}

beforeEach(async () => {
  environment = await createFilingEnvironment();
  await renderApp(environment);
  await pressControl('Звіти', 'tab');
  await pressControl('Підготувати');
  await pressControl('Сформувати');
  await pressControl('Підписати й подати');
  await fillField('Пароль ключа', TEST_KEY_PASSWORD);
});

it('keeps the draft and sends nothing when the confirmation is cancelled', async () => {
  await pressControl('Скасувати');

  expectUnsentDraft();
});

it('keeps the draft and sends nothing when the biometric prompt is cancelled', async () => {
  environment.phone.authenticationResult = 'cancelled';
  await pressControl('Підтвердити й надіслати');
  await pressControl('Скасувати');

  expectUnsentDraft();
});

it('sends the declaration once when both are confirmed', async () => {
  await pressControl('Підтвердити й надіслати');

  expect(await screen.findByText('Звіт прийнято')).toBeOnTheScreen();
  expect(countSubmissions(environment)).toBe(1);
});
