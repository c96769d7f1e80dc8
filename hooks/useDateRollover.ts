import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getToday } from '@/services/getToday';
import { useDependencies } from './useDependencies';

const CHECK_INTERVAL_MS = 30_000;

/** Refreshes every query when the Kyiv date changes, since statuses and countdowns depend on it. */
export function useDateRollover(): void {
  const dependencies = useDependencies();

  useEffect(() => {
    let displayedDate = getToday(dependencies);
    function checkDate() {
      const today = getToday(dependencies);
      if (today === displayedDate) return;
      displayedDate = today;
      dependencies.dataChanges.notify();
    }

    const timer = setInterval(checkDate, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dependencies]);
}
