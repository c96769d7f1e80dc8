export function usePendingFilings(): void {}
