import { inArray, isNotNull, sql } from 'drizzle-orm';

import { visits } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import { deriveReminders } from '@/lib/reminders/deriveReminders';
import { IDENTIFIER_PREFIX, parseVisitId } from '@/lib/reminders/reminderIdentifier';
import { configureReminderChannel } from '@/lib/reminders/reminderPermission';
import type { Workspace } from '@/lib/workspace';
import type { NotificationRequest } from '@/platform/notifications';
import { MS_PER_MINUTE } from '@/utils/localDate';
import { createTaskQueue } from '@/utils/taskQueue';

/** A request that came due this recently is not cancelled: the system is about to deliver it. */
const DELIVERY_WINDOW_MS = MS_PER_MINUTE;

/** The device has one list of pending requests, so one reconciliation runs at a time. */
const enqueueReconciliation = createTaskQueue();

function subtractRequests(
  requests: NotificationRequest[],
  removedRequests: NotificationRequest[],
): NotificationRequest[] {
  return requests.filter(
    ({ identifier, text, triggerAtMs }) =>
      !removedRequests.some(
        (removed) =>
          removed.identifier === identifier &&
          removed.text === text &&
          removed.triggerAtMs === triggerAtMs,
      ),
  );
}

function isBeingDelivered({ triggerAtMs }: NotificationRequest, nowMs: number): boolean {
  return triggerAtMs <= nowMs && nowMs - triggerAtMs < DELIVERY_WINDOW_MS;
}

/** Makes `visits.notification_id` non-null for exactly the visits of `pendingRequests`. */
async function storeNotificationIds(
  workspace: Workspace,
  pendingRequests: NotificationRequest[],
): Promise<void> {
  const rows = await workspace.database.orm
    .select({ notificationId: visits.notificationId })
    .from(visits)
    .where(isNotNull(visits.notificationId));
  const storedIds = rows.flatMap(({ notificationId }) => notificationId ?? []);
  const pendingIds = pendingRequests.map(({ identifier }) => identifier);
  const staleIds = storedIds.filter((id) => !pendingIds.includes(id));
  const newIds = pendingIds.filter((id) => !storedIds.includes(id));
  if (staleIds.length === 0 && newIds.length === 0) return;

  // No screen shows the column, so no query reloads and no further reconciliation starts.
  await writeUnrestricted(workspace, { topics: [] }, async (transaction) => {
    if (staleIds.length > 0) {
      await transaction
        .update(visits)
        .set({ notificationId: null })
        .where(inArray(visits.notificationId, staleIds));
    }
    if (newIds.length > 0) {
      await transaction
        .update(visits)
        .set({ notificationId: sql`${IDENTIFIER_PREFIX} || ${visits.id}` })
        .where(inArray(visits.id, newIds.map(parseVisitId)));
    }
  });
}

async function applyDifferences(workspace: Workspace): Promise<void> {
  const { notifications, clock } = workspace.services;
  const isPermitted = (await notifications.getPermission()) === 'granted';
  if (isPermitted) await configureReminderChannel(workspace);
  const pendingRequests = await notifications.listPending();
  const expectedRequests = await deriveReminders(workspace);
  const nowMs = clock.getNow().getTime();

  const obsoleteRequests = subtractRequests(pendingRequests, expectedRequests).filter(
    (request) => !isBeingDelivered(request, nowMs),
  );
  // iOS can reject a request while notifications are not permitted.
  const missingRequests = isPermitted ? subtractRequests(expectedRequests, pendingRequests) : [];

  // Cancelling comes first, which keeps the count below the system's limit.
  const results = [
    ...(await Promise.allSettled(
      obsoleteRequests.map(({ identifier }) => notifications.cancel(identifier)),
    )),
    ...(await Promise.allSettled(
      missingRequests.map((request) => notifications.schedule(request)),
    )),
  ];
  const hasChanges = results.length > 0;
  await storeNotificationIds(
    workspace,
    hasChanges ? await notifications.listPending() : pendingRequests,
  );

  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0]) {
    throw new Error(`Reminder changes failed: failureCount=${failures.length}`, {
      cause: failures[0].reason,
    });
  }
}

/**
 * Makes the device's pending requests equal to the derived set, changing only those that differ.
 * It never prompts for permission. If one change fails, it applies the others and then rejects.
 */
export function reconcileReminders(workspace: Workspace): Promise<void> {
  return enqueueReconciliation(() => applyDifferences(workspace));
}
