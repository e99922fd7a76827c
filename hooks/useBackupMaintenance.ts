// SCAFFOLD
export function useBackupMaintenance(): void {}
