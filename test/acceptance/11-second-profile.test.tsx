import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { createTestEnvironment } from '../support/environment';
import { fillProfileWizard } from '../support/onboarding';
import { pressControl, renderApp } from '../support/screens';

async function pressAddProfile() {
  await pressControl(/^Обрати ФОП/);
  await pressControl(/Додати ФОП/);
}

it('shows the paywall to a free user who adds a profile', async () => {
  await renderApp(await createTestEnvironment());
  await pressAddProfile();

  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

it('opens the new profile of a paid user', async () => {
  const environment = await createTestEnvironment();
  await environment.account.setPaidAccess(true);
  await renderApp(environment);
  await pressAddProfile();
  await fillProfileWizard({ ...SHOP_OWNER, group: 2 });

  expect(await screen.findByText('Умовна М. Є.')).toBeOnTheScreen();
});
