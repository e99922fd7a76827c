// SCAFFOLD
/** For Schedule: the dismissible prompt. Has no outer margin. */
export function BackupPrompt(): null {
  return null;
}
