import { useEffect } from 'react';
import { getKyivDate } from '@/domain/dates';
import { getEntitlement } from '@/services/account/entitlement';
import { confirmPurchase, refreshSubscription } from '@/services/account/subscription';
import { getAccountUser } from '@/services/account/session';
import type { AppDependencies } from '@/services/dependencies';
import { runInBackground } from '@/services/runInBackground';
import { useDataQuery } from '../useDataQuery';
import { useDependencies } from '../useDependencies';
import { useForegroundTask } from '../useForegroundTask';
import { useToday } from '../useToday';

async function refreshAfterRender(dependencies: AppDependencies): Promise<void> {
  if (!getAccountUser(dependencies)) return;
  // Evaluating the Firebase SDK blocks the thread, so the screen is drawn first.
  await dependencies.clock.sleep(0);
  await refreshSubscription(dependencies);
}

/** When the paid period ends with the app open, updates the screens and looks for a renewal. */
function useExpiryRefresh(): void {
  const dependencies = useDependencies();
  const entitlement = useDataQuery(getEntitlement);
  const today = useToday();

  useEffect(() => {
    if (entitlement.tier === 'free' || getKyivDate(new Date(entitlement.until)) !== today) return;
    const remainingMs = Date.parse(entitlement.until) - dependencies.clock.getNow().getTime();
    const timer = setTimeout(() => {
      runInBackground(dependencies, refreshSubscription(dependencies).finally(dependencies.dataChanges.notify));
    }, remainingMs);
    return () => clearTimeout(timer);
  }, [dependencies, entitlement, today]);
}

/** Keeps the entitlement current: on launch and resume, when the store reports a payment, and when it runs out. */
export function useAccountSession(): void {
  const dependencies = useDependencies();
  useForegroundTask(refreshAfterRender);
  useExpiryRefresh();

  useEffect(
    () =>
      dependencies.storeBilling.subscribeToPurchases((purchase) =>
        runInBackground(dependencies, confirmPurchase(dependencies, purchase)),
      ),
    [dependencies],
  );
}
