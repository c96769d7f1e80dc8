export function usePullToRefresh(): { isRefreshing: boolean; onRefresh: () => void } | undefined {
  return undefined;
}
