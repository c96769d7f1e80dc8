import { createTestEnvironment } from '../support/environment';
import { getPeriodRow } from '../support/home';
import { renderApp } from '../support/screens';

it.each([
  ['2026-10-01:2026-10-31', 'До 20 жовтня'],
  ['2026-11-01:2026-11-30', 'До 20 листопада'],
  ['2026-12-01:2026-12-31', 'До 18 грудня (за законом — 20 грудня)'],
])('lists the group 2 single tax for %s as due on the 20th', async (period, deadline) => {
  await renderApp(await createTestEnvironment({ group: 2 }));

  expect(getPeriodRow(`singleTax:${period}`)).toHaveTextContent(`1 729,40 ₴${deadline}`, { exact: false });
});
