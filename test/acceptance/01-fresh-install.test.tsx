import { screen } from '@testing-library/react-native';
import { createNodeEnvironment } from '@/dev/node/environment';
import { getPeriodRow } from '../support/home';
import { fillProfileWizard, passIntroSteps } from '../support/onboarding';
import { renderApp } from '../support/screens';

describe('Home after onboarding in group 3', () => {
  beforeEach(async () => {
    await renderApp(await createNodeEnvironment());
    await passIntroSteps();
    await fillProfileWizard({ group: 3 });
  });

  it.each(['singleTax', 'military'])('shows a zero amount for %s', (kind) => {
    expect(getPeriodRow(`${kind}:2026-07-01:2026-09-30`)).toHaveTextContent(/\D0,00 ₴До 19 листопада/);
  });

  it('shows the ЄСВ that is due without income', () => {
    expect(getPeriodRow('esv:2026-07-01:2026-09-30')).toHaveTextContent(/5 707,02 ₴До 19 жовтня/);
  });

  it('shows no checklist', () => {
    expect(screen.queryByText('Що зробити')).toBeNull();
  });
});
