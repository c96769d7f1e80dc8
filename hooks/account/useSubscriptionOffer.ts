import { useEffect, useState } from 'react';
import type { SubscriptionOffer } from '@/services/account/dependencies';
import { useDependencies } from '../useDependencies';

/** Both `offer` and `error` are undefined while the store is being asked. */
export function useSubscriptionOffer() {
  const { storeBilling } = useDependencies();
  const [result, setResult] = useState<{ offer?: SubscriptionOffer; error?: unknown }>();

  useEffect(() => {
    if (result) return;
    storeBilling.getSubscriptionOffer().then(
      (offer) => setResult({ offer }),
      (error: unknown) => setResult({ error }),
    );
  }, [storeBilling, result]);

  return { ...result, reloadOffer: () => setResult(undefined) };
}
