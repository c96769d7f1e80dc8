export function useOfflineUpload(): void {}
