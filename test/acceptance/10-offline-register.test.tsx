import { screen, within } from '@testing-library/react-native';
import { createShop, listServerKinds } from '../support/register';
import { fillField, openScreen, pressControl, renderApp, resumeApp } from '../support/screens';

it('issues a receipt offline, makes it fiscal on reconnection, and closes the shift with a Z report', async () => {
  const shop = await createShop();
  await renderApp(shop);
  await openScreen('Tabs', { screen: 'Register' });
  await pressControl('Відкрити зміну');
  await screen.findByText('Зміну відкрито');
  await pressControl('Новий чек');

  shop.network.setOffline(true);
  await pressControl('Додати товар');
  await fillField('Назва', 'Кава');
  await fillField('Ціна', '55');
  await pressControl('Додати в чек');
  await pressControl('Готівка');

  const summary = within(await screen.findByTestId('receipt-summary'));
  expect(summary.getByText('Офлайн')).toBeOnTheScreen();
  expect(listServerKinds(shop)).toEqual(['openShift']);

  shop.network.setOffline(false);
  await resumeApp();

  expect(await summary.findByText('Зареєстровано в ДПС')).toBeOnTheScreen();
  expect(summary.getByText(/^Фіскальний № 70001\.2\.\d+$/)).toBeOnTheScreen();

  await pressControl('Назад');
  await pressControl('Закрити зміну');
  await pressControl('Закрити із Z-звітом');

  expect(await screen.findByText('Податкова зареєструвала Z\u2011звіт № 9000000005.')).toBeOnTheScreen();
  expect(within(screen.getByTestId('shift-hero')).getByText('55,00 ₴')).toBeOnTheScreen();
  expect(listServerKinds(shop)).toEqual(['openShift', 'offlineBegin', 'sale', 'offlineEnd', 'zReport', 'closeShift']);
});
