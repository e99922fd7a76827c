// SCAFFOLD
export function useReminderSync(): void {}
