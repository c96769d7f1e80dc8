import { randomUUID } from 'node:crypto';
import { FUNCTIONS_EMULATOR_URL } from '../emulators';
import type { FakeSubscription } from '../fakeSubscription';
import { postJson } from '../postJson';
import { createFakeAppStore } from './fakeAppStore';
import { createFakeGooglePlay, createPlayCredentials } from './fakeGooglePlay';
import { startJsonServer, type Reply } from './jsonServer';
import { startMailServer, type MailMessage } from './mailServer';
import { writeEmulatorSettings } from './writeEmulatorSettings';

/** Starts what the functions talk to, points the emulator at it, and resolves to the URL of the HTTP server. */
export async function startFakeServices(onMail?: (message: MailMessage) => void): Promise<string> {
  const messages: MailMessage[] = [];
  const subscriptions = new Map<string, FakeSubscription>();
  const acknowledgedIds: string[] = [];
  const stores = {
    appStore: createFakeAppStore(subscriptions),
    googlePlay: createFakeGooglePlay(subscriptions, acknowledgedIds),
  };

  /** A change to a known subscription is answered after the functions have handled its notification. */
  async function saveSubscription(subscription: FakeSubscription): Promise<Reply> {
    const store = stores[subscription.store];
    const isKnown = subscriptions.has(subscription.id);
    subscriptions.set(subscription.id, subscription);
    if (isKnown) {
      const url = `${FUNCTIONS_EMULATOR_URL}/${store.notificationFunctionName}`;
      const { ok, status } = await postJson(url, store.createNotification(subscription));
      if (!ok) throw new Error(`${store.notificationFunctionName} replied with status=${status}`);
    }
    return { body: { receipt: store.createReceipt(subscription) } };
  }

  const smtpUrl = await startMailServer((message) => {
    messages.push(message);
    onMail?.(message);
  });
  const serverUrl = await startJsonServer([
    ...stores.appStore.routes,
    ...stores.googlePlay.routes,
    { pattern: /^POST \/control\/subscriptions$/, handleRequest: ({ body }) => saveSubscription(JSON.parse(body)) },
    { pattern: /^GET \/control\/acknowledgements$/, handleRequest: () => ({ body: acknowledgedIds }) },
    { pattern: /^GET \/control\/mail$/, handleRequest: () => ({ body: messages }) },
  ]);

  const settings = {
    ...stores.appStore.getSettings(serverUrl),
    ...stores.googlePlay.getSettings(serverUrl),
    MAIL_FROM: 'Lichba <no-reply@lichba.example>',
    SMTP_URL: smtpUrl,
    SIGN_IN_HASH_KEY: randomUUID(),
  };
  writeEmulatorSettings(settings, createPlayCredentials(serverUrl));
  return serverUrl;
}
