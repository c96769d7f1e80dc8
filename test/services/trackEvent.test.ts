import { setImmediate as flushPromises } from 'node:timers/promises';
import { TEST_LOGIN } from '@/dev/account/testLogins';
import { signInWithPassword } from '@/services/account/signIn';
import { trackEvent } from '@/services/analytics/trackEvent';
import { updateSettings } from '@/services/settings';
import { createTestEnvironment } from '../support/environment';

let dependencies;
let network;

beforeEach(async () => {
  ({ dependencies, network } = await createTestEnvironment());
});

it('sends nothing before the onboarding choice', () => {
  trackEvent(dependencies, 'payOpened');

  expect(network.requests).toEqual([]);
});

it('sends only the name and the flag, even for a signed-in user', async () => {
  updateSettings(dependencies, { analyticsOn: true });
  await signInWithPassword(dependencies, TEST_LOGIN);
  trackEvent(dependencies, 'payOpened');

  expect(network.requests.map(({ url, headers, body }) => ({ url, headers, body }))).toEqual([
    {
      url: 'https://functions.example/recordUsageEvent',
      headers: { 'Content-Type': 'application/json' },
      body: '{"name":"payOpened","analyticsOn":true}',
    },
  ]);
});

it('drops an event silently when offline', async () => {
  const logError = jest.spyOn(dependencies, 'logError');
  updateSettings(dependencies, { analyticsOn: true });
  network.setOffline(true);

  trackEvent(dependencies, 'payOpened');
  await flushPromises();

  expect(logError).not.toHaveBeenCalled();
});
