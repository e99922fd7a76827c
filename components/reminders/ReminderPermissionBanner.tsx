// SCAFFOLD
/** For Settings: shown while notifications are denied. */
export function ReminderPermissionBanner(): null {
  return null;
}
