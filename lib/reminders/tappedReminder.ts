import { eq } from 'drizzle-orm';

import { visits } from '@/lib/database/schema';
import { parseVisitId } from '@/lib/reminders/reminderIdentifier';
import type { Workspace } from '@/lib/workspace';

/** Null if the visit has been deleted since the reminder was delivered. */
export async function findRemindedVisitId(
  { database }: Workspace,
  identifier: string,
): Promise<string | null> {
  const [visit] = await database.orm
    .select({ id: visits.id })
    .from(visits)
    .where(eq(visits.id, parseVisitId(identifier)));
  return visit?.id ?? null;
}
