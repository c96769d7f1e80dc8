import { screen } from '@testing-library/react-native';
import { createNodeEnvironment } from '@/dev/node/environment';
import { restartEnvironment } from '../support/environment';
import { pickStatement, submitImport } from '../support/importScreens';
import { fillProfileWizard, passIntroSteps } from '../support/onboarding';
import { ESV_Q3 } from '../support/payments';
import { openScreen, pressControl, renderApp } from '../support/screens';

let environment;

beforeEach(async () => {
  environment = await createNodeEnvironment();
  await renderApp(environment);
});

const toggleAnalytics = () => pressControl(/Анонімна статистика/, 'switch');

async function performTrackedActions() {
  await openScreen('ImportFile');
  await pickStatement(environment, 'basic-20-rows.csv');
  await submitImport();
  await openScreen('Paywall');
  await openScreen('Pay', { obligationId: ESV_Q3 });
}

function listReceivedEvents() {
  return environment.account.usageEvents.map(({ name }) => name);
}

it('sends no event when statistics are turned off during onboarding', async () => {
  await pressControl('Я розумію, що це не державний сервіс', 'checkbox');
  await pressControl('Далі');
  await toggleAnalytics();
  await pressControl('Далі');
  await fillProfileWizard();
  await performTrackedActions();

  expect(listReceivedEvents()).toEqual([]);
});

describe('after onboarding with the default choice', () => {
  beforeEach(async () => {
    await passIntroSteps();
    await fillProfileWizard();
    await pressControl('Налаштування', 'tab');
  });

  it('sends events', async () => {
    await performTrackedActions();

    expect(listReceivedEvents()).toEqual(['onboardingCompleted', 'fileImported', 'paywallOpened', 'payOpened']);
  });

  it('sends no more events once they are turned off in Settings', async () => {
    await toggleAnalytics();
    await performTrackedActions();

    expect(listReceivedEvents()).toEqual(['onboardingCompleted']);
  });

  it('stays off after a restart', async () => {
    await toggleAnalytics();
    screen.unmount();
    environment = await restartEnvironment(environment);
    await renderApp(environment);
    await performTrackedActions();

    expect(listReceivedEvents()).toEqual([]);
  });
});
