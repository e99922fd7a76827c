// SCAFFOLD
export function useAccessSync(): void {}
