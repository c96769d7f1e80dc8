import type { AppDependencies } from '../dependencies';

export function hasPaidAccess({ accountState }: AppDependencies): boolean {
  return accountState.entitlement.tier !== 'free';
}

/** Runs at start-up, before the first screen. */
export async function loadCachedEntitlement(_dependencies: AppDependencies): Promise<void> {}
