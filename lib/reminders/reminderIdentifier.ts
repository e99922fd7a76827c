export const IDENTIFIER_PREFIX = 'visit-';

export function buildReminderIdentifier(visitId: string): string {
  return IDENTIFIER_PREFIX + visitId;
}

/** The inverse of `buildReminderIdentifier`. */
export function parseVisitId(identifier: string): string {
  return identifier.slice(IDENTIFIER_PREFIX.length);
}
