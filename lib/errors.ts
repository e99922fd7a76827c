import type { MessageKey } from '@/lib/i18n';

/** An expected failure. `message` is for developers; `messageKey` is what the user reads. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly messageKey: MessageKey,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

export function createMissingRecordError(tableName: string, id: string): UserFacingError {
  return new UserFacingError(`No row in ${tableName} has id=${id}`, 'errors.recordMissing');
}

/** The messages of `error` and its chain of causes, outermost first. */
export function listErrorMessages(error: unknown): string[] {
  if (!(error instanceof Error)) return [String(error)];
  return [error.message, ...(error.cause === undefined ? [] : listErrorMessages(error.cause))];
}

/** Matches SQLite, POSIX and iOS. Only the root cause is read: outer messages quote user text. */
export function isStorageFullError(error: unknown): boolean {
  const rootMessage = listErrorMessages(error).at(-1) ?? '';
  return /disk is full|ENOSPC|no space left|enough space|out of space/i.test(rootMessage);
}

export function getErrorMessageKey(error: unknown, defaultKey: MessageKey): MessageKey {
  if (error instanceof UserFacingError) return error.messageKey;
  return isStorageFullError(error) ? 'errors.storageFull' : defaultKey;
}
