import { useEffect, useState } from 'react';
import type { TransactionFilter } from '@/domain/transactions/types';
import { listTransactionsByMonth, type TransactionMonths } from '@/services/transactions/listTransactionsByMonth';
import { useActiveProfile } from '../useActiveProfile';
import { useDataQuery } from '../useDataQuery';

/**
 * The newest `rowLimit` rows that match `filter`, which must not change while the caller is mounted. A long search
 * continues between frames, so that typing is never blocked.
 */
export function useTransactionMonths(filter: TransactionFilter, rowLimit: number): TransactionMonths {
  const firstResult = useDataQuery(listTransactionsByMonth, useActiveProfile().id, filter, rowLimit);
  const [finalResult, setFinalResult] = useState<TransactionMonths>();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function handleResult(result: TransactionMonths) {
      const { continueSearch } = result;
      if (continueSearch) timeoutId = setTimeout(() => handleResult(continueSearch()), 0);
      else setFinalResult(result);
    }

    if (firstResult.continueSearch) handleResult(firstResult);
    return () => clearTimeout(timeoutId);
  }, [firstResult]);

  // While a search repeats after an edit, its previous result keeps the scroll position.
  return firstResult.continueSearch ? (finalResult ?? firstResult) : firstResult;
}
