export function useAutomaticSync(): void {}
