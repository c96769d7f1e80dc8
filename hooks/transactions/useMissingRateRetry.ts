export function useMissingRateRetry(): void {}
