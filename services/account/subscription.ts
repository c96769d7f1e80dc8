import { AppError, hasErrorCode } from '@/domain/errors';
import { trackEvent } from '../analytics/trackEvent';
import type { AppDependencies } from '../dependencies';
import { callAccountServer } from './callAccountServer';
import type { StorePurchase } from './dependencies';
import { hasPaidAccess, refreshEntitlement } from './entitlement';
import { getAccountUser, saveSession } from './session';

type SubscriptionOutcome = 'active' | 'pending' | 'cancelled';

/** Has the server verify `purchase`. Until it has, the purchase stays unfinished and the store reports it again. */
export async function confirmPurchase(dependencies: AppDependencies, purchase: StorePurchase): Promise<void> {
  const { storeBilling } = dependencies;
  const user = getAccountUser(dependencies);
  if (!user) return;

  await callAccountServer(dependencies, async (client) => {
    const entitlement = await client.verifyPurchase({ store: storeBilling.store, receipt: purchase.receipt });
    if (getAccountUser(dependencies)?.uid === user.uid) await saveSession(dependencies, { user, entitlement });
    await storeBilling.finishPurchase(purchase.id);
  });
}

/** The user has paid by now, so a connection failure must not read as "buy again". */
async function confirmNewPurchase(dependencies: AppDependencies, purchase: StorePurchase): Promise<void> {
  try {
    await confirmPurchase(dependencies, purchase);
  } catch (cause) {
    if (!hasErrorCode(cause, 'account.errors.unreachable', 'account.errors.timeout')) throw cause;
    throw new AppError('account.errors.verificationDelayed', 'confirmNewPurchase: server unreachable', { cause });
  }
}

export async function restoreSubscription(dependencies: AppDependencies): Promise<void> {
  await refreshEntitlement(dependencies);
  if (hasPaidAccess(dependencies)) return;

  for (const purchase of await dependencies.storeBilling.restorePurchases()) {
    await confirmPurchase(dependencies, purchase);
  }
  if (!hasPaidAccess(dependencies)) {
    throw new AppError('account.errors.nothingToRestore', 'restoreSubscription: no active purchase');
  }
}

export async function startSubscription(dependencies: AppDependencies): Promise<SubscriptionOutcome> {
  // The account may have subscribed in the other store, which this one would not notice.
  await refreshEntitlement(dependencies);
  if (hasPaidAccess(dependencies)) return 'active';

  const accountToken = await callAccountServer(dependencies, (client) => client.fetchAccountToken());
  const result = await dependencies.storeBilling.purchaseSubscription(accountToken);
  switch (result.status) {
    case 'purchased':
      trackEvent(dependencies, 'subscriptionStarted');
      await confirmNewPurchase(dependencies, result.purchase);
      return hasPaidAccess(dependencies) ? 'active' : 'pending';
    case 'alreadyOwned':
      await restoreSubscription(dependencies);
      return 'active';
    default:
      return result.status;
  }
}

/** Runs on launch, resume and sign-in. For a signed-out user it loads no SDK and sends nothing. */
export async function refreshSubscription(dependencies: AppDependencies): Promise<void> {
  if (!getAccountUser(dependencies)) return;
  await refreshEntitlement(dependencies);

  // Recovers a purchase that was interrupted, or a renewal whose notification the server missed.
  for (const purchase of await dependencies.storeBilling.getActivePurchases()) {
    if (!purchase.isFinished || !hasPaidAccess(dependencies)) await confirmPurchase(dependencies, purchase);
  }
}
