import { useEffect, useReducer } from 'react';
import { getServerTime } from '@/domain/register/timeLimits';
import type { CashRegister } from '@/domain/register/types';
import { useDependencies } from '../useDependencies';

const REFRESH_INTERVAL_MS = 15_000;

/** The time on the fiscal server's clock, refreshed often enough for a countdown in minutes. */
export function useServerTime(register: CashRegister): number {
  const { clock } = useDependencies();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return getServerTime(register, clock.getNow());
}
