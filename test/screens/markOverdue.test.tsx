import { screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { getHero } from '../support/home';
import { pressControl, renderApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';

describe('a group 2 statement since July with no tax payment', () => {
  beforeEach(async () => {
    const environment = await createTestEnvironment({ group: 2 });
    await importRows(environment, [buildRow()], { coverage: { startDate: '2026-07-01', endDate: '2026-10-11' } });
    await renderApp(environment);
    await pressControl(/Позначити всі сплаченими/);
  });

  it('names the count and total before marking them', () => {
    expect(screen.getByText(/Платежів: 7, разом 13 489,32 ₴/)).toBeOnTheScreen();
  });

  it('leaves only the payments that are not yet overdue', async () => {
    await pressControl('Так, усе сплачено');

    expect(getHero()).toHaveTextContent(/Наступний платіж.*ЄСВ за III квартал 2026/);
  });
});
