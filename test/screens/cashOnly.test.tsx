import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { SHOP_FILING_DETAILS } from '@/dev/reports/demoData';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { markObligation } from '@/services/payments/corrections';
import { getObligations } from '@/services/payments/getObligations';
import { listReminderItems } from '@/services/reminders/listReminderItems';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../support/environment';
import { getHero } from '../support/home';
import { openScreen, pressControl, renderApp } from '../support/screens';

async function openHomeWithEntry({ klass = 'income', date = '2027-01-07', group = 1 } = {}) {
  const environment = await createTestEnvironment({ date, group });
  const entry = { klass, date, amountMinor: 1_250_00, description: '', category: 'other' };
  addManualEntry(environment.dependencies, environment.profile.id, entry);
  saveFilingDetails(environment.dependencies, environment.profile.id, SHOP_FILING_DETAILS);
  await renderApp(environment);
  return environment;
}

it('warns on a declaration whose period precedes the first cash entry', async () => {
  await openHomeWithEntry();

  await openScreen('Filing', { obligationId: 'declaration:2026-01-01:2026-12-31' });
  await pressControl(/^Сформувати/);

  expect(screen.getByText(/перший запис — 07.01.2027/)).toBeOnTheScreen();
});

it('offers the next cash entry on Home', async () => {
  await openHomeWithEntry();

  await pressControl('Готівка');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'ManualEntry', params: { klass: 'income' } });
});

it('still asks for a statement when the only entry is an expense', async () => {
  await openHomeWithEntry({ klass: 'expense', date: '2026-11-02', group: 3 });

  expect(getHero()).toHaveTextContent(/Додайте виписку/);
});

it('does not cite cash entries for a year without rules', async () => {
  const { dependencies, profile } = await openHomeWithEntry();

  await act(async () => markObligation(dependencies, profile.id, 'esv:2026-10-01:2026-12-31', '2027-01-07'));

  expect(getHero()).toHaveTextContent(/2027 рік не розрахованоДалі — Декларація/);
});

it('stops the reminders of a 2027 advance that is ticked on Home', async () => {
  const { dependencies, profile } = await openHomeWithEntry();

  await pressControl('Єдиний податок і військовий збір за січень 2027', 'checkbox');

  const items = listReminderItems(dependencies, profile.id, 'uk');
  expect(items.find(({ wording }) => wording === 'uncalculatedPayment').dueDate).toBe('2027-02-20');
});

it('keeps an unpaid 2027 advance on Home in the next month', async () => {
  const environment = await createTestEnvironment({ date: '2027-01-07', group: 1 });
  environment.clock.setDate('2027-02-03');

  await renderApp(environment);

  expect(screen.getByRole('checkbox', { name: /за січень 2027/ })).toHaveTextContent(/Строк сплати минув/);
});

it('lists no 2027 advance that fell due before the install', async () => {
  await openHomeWithEntry({ date: '2027-02-03' });

  expect(screen.getByRole('checkbox', { name: /2027/ })).toHaveTextContent(/за лютий 2027/);
});

it('marks all payments from before the install at once, and no current one', async () => {
  const { dependencies, profile } = await openHomeWithEntry();

  await openScreen('Checklist');
  await pressControl('Без даних', 'radio');
  await pressControl(/Позначити всі сплаченими/);
  expect(screen.getByText(/строки 20.01.2025 – 20.12.2026/)).toBeOnTheScreen();
  await pressControl('Так, усе сплачено');

  const unpaidTaxes = getObligations(dependencies, profile.id).filter(({ remainingMinor }) => remainingMinor > 0);
  expect(unpaidTaxes).toMatchObject([{ id: 'esv:2026-10-01:2026-12-31' }]);
});
