import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';
import { useBankConnections } from './useBankConnections';
import { useStartSync } from './useStartSync';

/** The spinner only acknowledges the gesture. A sync can take minutes and shows its own progress. */
const SPINNER_DURATION_MS = 1000;

/** The `refresh` property of a screen. Undefined when no bank is connected. */
export function usePullToRefresh(): { isRefreshing: boolean; onRefresh: () => void } | undefined {
  const { clock } = useDependencies();
  const connections = useBankConnections();
  const startSync = useStartSync();
  const { run, isRunning } = useAction(async () => {
    for (const connection of connections) startSync(connection.id);
    await clock.sleep(SPINNER_DURATION_MS);
  });

  return connections.length > 0 ? { isRefreshing: isRunning, onRefresh: run } : undefined;
}
