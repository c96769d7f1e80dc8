import { create } from 'zustand';
import { checkCabinet } from '@/services/cabinet/snapshot';
import type { AppDependencies } from '@/services/dependencies';
import { logUnexpectedError } from '@/services/logUnexpectedError';

interface CabinetCheckState {
  isRunning?: boolean;
  failure?: { error: unknown; failedAt: Date };
}

/** By profile id. */
export const useCabinetStore = create<Record<string, CabinetCheckState | undefined>>(() => ({}));

/** `checkCabinet` whose progress and failure the screens can show. It never rejects. */
export async function runCabinetCheck(dependencies: AppDependencies, profileId: string): Promise<void> {
  if (useCabinetStore.getState()[profileId]?.isRunning) return;
  const setState = (state: CabinetCheckState) => useCabinetStore.setState({ [profileId]: state });

  setState({ isRunning: true });
  try {
    await checkCabinet(dependencies, profileId);
    setState({});
  } catch (error) {
    setState({ failure: { error, failedAt: dependencies.clock.getNow() } });
    logUnexpectedError(dependencies, error);
  }
}
