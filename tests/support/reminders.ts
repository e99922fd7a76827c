import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { toLocalDateTime } from '@/utils/localDate';

/** As `createWorkspace`, on a device that permits notifications. */
export async function createNotifyingWorkspace(options?) {
  const workspace = await createWorkspace(options);
  workspace.services.notifications.permission = 'granted';
  return workspace;
}

/** By default, today at 10:00 with a reminder at 09:00. */
export function addRemindedVisit(workspace, columns = {}) {
  return addVisit(workspace, { reminderOffsetMin: 60, ...columns });
}

/** The device's pending requests, earliest first, with `triggerAt` in the current time zone. */
export function listPendingReminders({ services }) {
  return [...services.notifications.pendingRequests.values()]
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .map((request) => ({ ...request, triggerAt: toLocalDateTime(new Date(request.triggerAtMs)) }));
}
