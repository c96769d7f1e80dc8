import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/account/contract';
import { AppError } from '@/domain/errors';
import type { ErrorCode } from '@/locales/types';
import type { AccountClient, AccountUser } from '@/services/account/dependencies';
import type { DevContext } from '../devContext';
import { isSubscriptionActive, type FakeSubscription, type PublishSubscription } from './fakeSubscription';
import { TEST_LOGIN, TEST_SIGN_IN_CODE } from './testLogins';

const USER_KEY = 'account.user';
const PASSWORDS_KEY = 'account.passwords';
const SUBSCRIPTION_KEY = 'account.serverSubscription';

function refuseRequest(code: ErrorCode): never {
  throw new AppError(code, `account stand-in: refused with code=${code}`);
}

/** Firebase and the store's server in memory, for runs without the emulators. The uid doubles as the account token. */
export function createAccountClientStandIn({ network, storage }: DevContext) {
  const getUser = () => storage.readValue<AccountUser | undefined>(USER_KEY, undefined);
  const getUid = () => getUser()?.uid ?? refuseRequest('account.errors.sessionEnded');
  const getSubscription = () => storage.readValue<FakeSubscription | undefined>(SUBSCRIPTION_KEY, undefined);
  const getPasswords = () => storage.readValue(PASSWORDS_KEY, { [TEST_LOGIN.email]: TEST_LOGIN.password });

  function requireNetwork<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
    return async (...args: Args) =>
      network.isOffline() ? refuseRequest('account.errors.unreachable') : handler(...args);
  }

  function saveUser(email: string): AccountUser {
    const user = { uid: `uid-${email}`, email };
    storage.writeValue(USER_KEY, user);
    return user;
  }

  function getEntitlement(uid: string): Entitlement {
    const subscription = getSubscription();
    if (subscription?.accountToken !== uid || !isSubscriptionActive(subscription)) return FREE_ENTITLEMENT;
    return { tier: subscription.status === 'trial' ? 'trial' : 'paid', until: subscription.expiresAt };
  }

  const client: AccountClient = {
    getCurrentUser: async () => getUser(),
    signOut: async () => storage.writeValue(USER_KEY, undefined),
    signUp: requireNetwork(({ email, password }) => {
      if (email in getPasswords()) refuseRequest('account.errors.signUpRefused');
      storage.writeValue(PASSWORDS_KEY, { ...getPasswords(), [email]: password });
      return saveUser(email);
    }),
    signInWithPassword: requireNetwork(({ email, password }) =>
      getPasswords()[email] === password ? saveUser(email) : refuseRequest('account.errors.wrongCredentials'),
    ),
    sendPasswordReset: requireNetwork(() => {}),
    requestSignInCode: requireNetwork(() => ({ resendDelaySeconds: 60 })),
    signInWithCode: requireNetwork((email, code) =>
      code === TEST_SIGN_IN_CODE ? saveUser(email) : refuseRequest('account.errors.wrongCode'),
    ),
    deleteAccount: requireNetwork(() => {
      const otherPasswords = Object.entries(getPasswords()).filter(([email]) => email !== getUser()?.email);
      storage.writeValue(PASSWORDS_KEY, Object.fromEntries(otherPasswords));
    }),
    fetchEntitlement: requireNetwork(getEntitlement),
    fetchAccountToken: requireNetwork(getUid),
    verifyPurchase: requireNetwork(() =>
      getSubscription()?.accountToken === getUid()
        ? getEntitlement(getUid())
        : refuseRequest('account.errors.foreignPurchase'),
    ),
  };

  const publishSubscription: PublishSubscription = async (subscription) => {
    storage.writeValue(SUBSCRIPTION_KEY, subscription);
    return subscription.id;
  };

  return { client, publishSubscription };
}
