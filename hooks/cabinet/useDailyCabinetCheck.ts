export function useDailyCabinetCheck(): void {}
