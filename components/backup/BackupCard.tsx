// SCAFFOLD
/** For Settings: the featured card with the last backup, Create backup and Restore from file. */
export function BackupCard(): null {
  return null;
}
