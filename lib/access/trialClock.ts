import { lt } from 'drizzle-orm';

import { deviceState } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import type { Workspace } from '@/lib/workspace';

/**
 * Raises the stored clock maximum to the current time. It emits `access` even when the maximum
 * stays, because the mode also depends on the current time.
 */
export async function recordCurrentTime(workspace: Workspace): Promise<void> {
  const now = workspace.services.clock.getNow().toISOString();
  await writeUnrestricted(workspace, { topics: ['access'] }, async (transaction) => {
    await transaction
      .update(deviceState)
      .set({ latestSeenAt: now })
      .where(lt(deviceState.latestSeenAt, now));
  });
}
