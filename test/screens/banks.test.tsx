import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { createProfile } from '@/services/profiles/profiles';
import {
  createBankEnvironment,
  createConnectedEnvironment,
  getConnection,
  listStoredAmounts,
  syncNow,
} from '../support/banks';
import { fillField, openScreen, pressControl, renderApp, resumeApp } from '../support/screens';

const PROFILE_OPTIONS = { regDate: '2026-10-01' };

function waitForSync(environment) {
  return act(() => environment.dependencies.bankSyncMutex.runExclusive(getConnection(environment).id, () => {}));
}

async function renderConnectForm(provider, bankName, profileOptions = PROFILE_OPTIONS) {
  const environment = await createBankEnvironment(provider, profileOptions);
  await renderApp(environment);
  await openScreen('Banks');
  await pressControl(new RegExp(bankName));
  return environment;
}

async function renderSyncedApp(provider = 'monobank') {
  const environment = await createConnectedEnvironment(provider, PROFILE_OPTIONS);
  environment.bank.addOperation({ amountMinor: 100 });
  await syncNow(environment);
  await renderApp(environment);
  return environment;
}

describe('connecting', () => {
  it.each([
    ['monobank', 'monobank', { token: 'Токен' }],
    ['privatbank', 'ПриватБанк', { token: 'Токен' }],
    ['novapay', 'NovaPay', { login: 'Логін', token: 'Токен', certificate: 'Публічний сертифікат' }],
  ])('connects %s and imports its rows', async (provider, bankName, labels) => {
    const environment = await renderConnectForm(provider, bankName);
    environment.bank.addOperation({ amountMinor: 100 });

    for (const [name, label] of Object.entries(labels)) await fillField(label, environment.bank.getCredential()[name]);
    await pressControl('Перевірити токен');
    await pressControl('Завантажити виписки');
    await waitForSync(environment);

    expect(screen.getByText(/^Оновлено о/)).toBeOnTheScreen();
    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('keeps a refused token in its field and says why', async () => {
    const environment = await renderConnectForm('monobank', 'monobank');
    environment.phone.clipboardText = 'wrong-token';

    await pressControl('Вставити: Токен');
    await pressControl('Перевірити токен');

    expect(await screen.findByText(/^Банк не прийняв токен/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('wrong-token')).toBeOnTheScreen();
  });

  it('warns about an account that is left out, and does not import it', async () => {
    const environment = await renderConnectForm('monobank', 'monobank');
    environment.bank.addOperations([{ amountMinor: 100 }, { amountMinor: 200, currency: 'USD' }]);
    await fillField('Токен', environment.bank.getCredential().token);
    await pressControl('Перевірити токен');

    await pressControl('USD ••0006', 'checkbox');
    expect(screen.getByText(/податок може вийти заниженим/)).toBeOnTheScreen();
    await pressControl('Завантажити виписки');
    await waitForSync(environment);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });
});

describe('syncing', () => {
  it('resumes at launch and shows the time left on Home and on the Banks screen', async () => {
    const environment = await createConnectedEnvironment('monobank');
    jest.spyOn(environment.clock, 'sleep').mockReturnValue(new Promise(() => {}));

    await renderApp(environment);
    await pressControl('Оновлення: ще близько 7 хв');

    expect(screen.getByText('Ще близько 7 хв')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Оновлюється' })).toHaveAccessibilityValue({ now: 12 });
  });

  it('syncs when Home is pulled down', async () => {
    const environment = await renderSyncedApp();
    environment.bank.addOperation({ amountMinor: 200 });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await waitForSync(environment);

    expect(listStoredAmounts(environment)).toEqual([100, 200]);
  });

  it('says on Home that a rate limit stopped the sync, and retries from there', async () => {
    const environment = await renderSyncedApp();
    environment.bank.setFault('rateLimit');
    environment.clock.setDate('2026-10-13');
    await resumeApp();
    await waitForSync(environment);
    expect(screen.getByText(/^Банк просить зачекати.*Наступна спроба о/)).toBeOnTheScreen();
    environment.bank.setFault(undefined);

    await pressControl(/monobank не оновлюється/);
    await waitForSync(environment);

    expect(screen.queryByText('monobank не оновлюється')).toBeNull();
  });

  it('leads from a revoked token on Home to a new one', async () => {
    const environment = await renderSyncedApp();
    environment.bank.revokeCredential();
    environment.clock.setDate('2026-10-13');
    environment.bank.addOperation({ amountMinor: 200 });
    await resumeApp();
    await waitForSync(environment);

    await pressControl(/Токен більше не діє/);
    await fillField('Токен', environment.bank.getCredential().token);
    await pressControl('Перевірити токен');
    await waitForSync(environment);

    expect(screen.getByRole('button', { name: /^Оновлено о/ })).toBeOnTheScreen();
    expect(listStoredAmounts(environment)).toEqual([100, 200]);
  });
});

describe('disconnecting', () => {
  async function disconnectNovaPay(choiceLabel) {
    const environment = await renderSyncedApp('novapay');
    await openScreen('Banks');
    await pressControl('Керувати: NovaPay');
    await pressControl('Відключити');
    await pressControl(choiceLabel, 'radio');
    await pressControl('Відключити');
    await screen.findByText('Банк відключено');
    return environment;
  }

  it('lists an account whose rows were kept, with its dates', async () => {
    const environment = await disconnectNovaPay('Залишити операції');

    expect(screen.getByText('NovaPay UAH ••0012')).toBeOnTheScreen();
    expect(screen.getByText('01.10.2026 – 11.10.2026')).toBeOnTheScreen();
    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('deletes the rows on request', async () => {
    const environment = await disconnectNovaPay('Видалити операції');

    expect(listStoredAmounts(environment)).toEqual([]);
  });
});

it.each([
  ['Banks', undefined],
  ['ConnectBank', { provider: 'novapay' }],
])('says on %s that the profile is read-only', async (routeName, params) => {
  const environment = await createBankEnvironment('novapay');
  await environment.account.setPaidAccess(true);
  createProfile(environment.dependencies, SHOP_OWNER, { group: 2, vatPayer: false });
  await environment.account.setPaidAccess(false);
  await renderApp(environment);

  await openScreen(routeName, params);

  expect(screen.getByText(/можна лише переглядати/)).toBeOnTheScreen();
});
