import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN, TEST_SIGN_IN_CODE } from '@/dev/account/testLogins';
import { getAccountUser } from '@/services/account/session';
import { createTestEnvironment } from '../../support/environment';
import { fillField, openScreen, pressControl, renderApp } from '../../support/screens';

const EMAIL_LABEL = 'Електронна пошта';
const CODE_LABEL = 'Код підтвердження';

jest.useFakeTimers();

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await openScreen('Account');
  await pressControl(/^Увійти/);
  await fillField(EMAIL_LABEL, TEST_LOGIN.email);
});

const getSignOutButton = () => screen.getByRole('button', { name: 'Вийти з акаунта' });
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function fillPassword(password) {
  await pressControl('З паролем', 'radio');
  await fillField('Пароль', password);
}

async function submitPassword(password) {
  await fillPassword(password);
  await pressControl('Увійти');
}

describe('with a code', () => {
  it('returns to the account screen when the last digit is entered', async () => {
    await pressControl('Отримати код');
    await fillField(CODE_LABEL, TEST_SIGN_IN_CODE);

    expect(getSignOutButton()).toBeOnTheScreen();
  });

  it('accepts a pasted address and code with spaces', async () => {
    await fillField(EMAIL_LABEL, ' FOP@Example.com ');
    await pressControl('Отримати код');
    await fillField(CODE_LABEL, ' 482 915 ');

    expect(getAccountUser(environment.dependencies).email).toBe('fop@example.com');
  });

  it('shows the error beside an invalid address', async () => {
    await fillField(EMAIL_LABEL, 'fop@');
    await pressControl('Отримати код');

    expect(screen.getByRole('alert')).toHaveTextContent('Введіть адресу, наприклад name@ukr.net');
  });

  it('says that a code is wrong', async () => {
    await pressControl('Отримати код');
    await fillField(CODE_LABEL, '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/Код не підходить/);
  });

  it('sends a new code after a minute', async () => {
    const requestCode = jest.spyOn(environment.account.client, 'requestSignInCode');
    await pressControl('Отримати код');
    expect(screen.getByText('Новий код — через 60 с')).toBeOnTheScreen();

    environment.clock.advanceTime(60_000);
    await pressControl('Надіслати новий код');

    expect(requestCode).toHaveBeenCalledTimes(2);
  });
});

describe('with a password', () => {
  it('shows a refusal and stays signed out', async () => {
    await submitPassword('wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent(/Пошта або пароль не підходять/);
    expect(getAccountUser(environment.dependencies)).toBeUndefined();
  });

  it('keeps the input for a retry after being offline', async () => {
    environment.network.setOffline(true);
    await submitPassword(TEST_LOGIN.password);
    expect(screen.getByRole('alert')).toHaveTextContent(/Немає зв’язку/);

    environment.network.setOffline(false);
    await pressControl('Увійти');

    expect(getSignOutButton()).toBeOnTheScreen();
  });

  it('creates an account only with a password of eight characters', async () => {
    await pressControl('З паролем', 'radio');
    await pressControl('Створити акаунт');
    await fillField(EMAIL_LABEL, 'new@example.com');
    await fillField('Пароль', '1234567');
    await pressControl('Створити акаунт');
    expect(screen.getByRole('alert')).toHaveTextContent('Цей пароль закороткий');

    await fillField('Пароль', '12345678');
    await pressControl('Створити акаунт');

    expect(screen.getByText('new\u200b@example.com')).toBeOnTheScreen();
  });

  it('sends a reset link to the typed address', async () => {
    const sendReset = jest.spyOn(environment.account.client, 'sendPasswordReset');
    await pressControl('З паролем', 'radio');
    await pressControl('Забули пароль?');
    await pressControl('Надіслати посилання');

    expect(sendReset).toHaveBeenCalledWith('fop@example.com', 'uk');
  });
});

describe('with a slow server', () => {
  let completeSignIn;

  beforeEach(async () => {
    jest
      .spyOn(environment.account.client, 'signInWithPassword')
      .mockReturnValueOnce(new Promise((resolve) => (completeSignIn = resolve)));
    await fillPassword(TEST_LOGIN.password);
    jest.useFakeTimers();
    // pressControl would wait for the reply.
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Увійти' })));
  });

  it('shows a spinner for the first 15 seconds', async () => {
    await advanceTimers(14_900);

    expect(screen.getByRole('button', { name: 'Увійти' })).toBeBusy();
  });

  it('allows a retry after 15 seconds', async () => {
    await advanceTimers(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Сервер довго не відповідає/);
    expect(screen.getByRole('button', { name: 'Увійти' })).toBeEnabled();
  });

  it('signs in when the reply arrives after the timeout', async () => {
    await advanceTimers(20_000);
    await act(async () => completeSignIn(await environment.account.client.signInWithPassword(TEST_LOGIN)));

    expect(getSignOutButton()).toBeOnTheScreen();
  });
});

describe('once signed in', () => {
  beforeEach(() => submitPassword(TEST_LOGIN.password));

  it('signs out after a confirmation', async () => {
    await pressControl('Вийти з акаунта');
    await pressControl('Вийти з акаунта');

    expect(getAccountUser(environment.dependencies)).toBeUndefined();
  });

  it('deletes the account after warning that the subscription goes on', async () => {
    await pressControl('Видалити акаунт');
    expect(screen.getByText(/Це не скасовує підписку/)).toBeOnTheScreen();
    await pressControl('Видалити назавжди');

    await expect(environment.account.client.signInWithPassword(TEST_LOGIN)).rejects.toMatchObject({
      code: 'account.errors.wrongCredentials',
    });
  });

  it('stays signed in when the deletion cannot reach the server', async () => {
    environment.network.setOffline(true);
    await pressControl('Видалити акаунт');
    await pressControl('Видалити назавжди');

    expect(await screen.findByText(/Немає зв’язку/)).toBeOnTheScreen();
    expect(getSignOutButton()).toBeOnTheScreen();
  });
});
