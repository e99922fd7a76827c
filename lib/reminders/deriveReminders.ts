import { and, eq, gt } from 'drizzle-orm';

import { REMINDER_OFFSETS_MIN, type ReminderOffsetMin } from '@/constants/enums';
import type { Orm } from '@/lib/database/database';
import { clients, visits } from '@/lib/database/schema';
import { createFormats } from '@/lib/formats';
import { getI18n } from '@/lib/i18n';
import { buildReminderIdentifier } from '@/lib/reminders/reminderIdentifier';
import { getReminderInstant } from '@/lib/reminders/reminderTime';
import { loadSettings } from '@/lib/settings/settings';
import type { Workspace } from '@/lib/workspace';
import type { NotificationRequest } from '@/platform/notifications';
import { MS_PER_MINUTE, toLocalDateTime, type LocalDateTime } from '@/utils/localDate';

/** iOS keeps at most 64 pending requests for an app. */
const MAX_PENDING_REMINDERS = 60;

interface RemindedVisit {
  id: string;
  startAt: LocalDateTime;
  clientName: string;
  procedureName: string;
  triggerAtMs: number;
}

/** For one `offsetMin`, the order of `startAt` is the order of the triggers, so an index serves it. */
async function loadNextVisitsWithOffset(
  orm: Orm,
  offsetMin: Exclude<ReminderOffsetMin, 0>,
  nowMs: number,
): Promise<RemindedVisit[]> {
  const rows = await orm
    .select({
      id: visits.id,
      startAt: visits.startAt,
      clientName: clients.fullName,
      procedureName: visits.procedureNameSnapshot,
    })
    .from(visits)
    .innerJoin(clients, eq(clients.id, visits.clientId))
    .where(
      and(
        eq(visits.reminderOffsetMin, offsetMin),
        eq(visits.status, 'planned'),
        gt(visits.startAt, toLocalDateTime(new Date(nowMs + offsetMin * MS_PER_MINUTE))),
      ),
    )
    .orderBy(visits.startAt, visits.id)
    .limit(MAX_PENDING_REMINDERS);
  return (
    rows
      .map((row) => ({ ...row, triggerAtMs: getReminderInstant(row.startAt, offsetMin).getTime() }))
      // In the hour that repeats when daylight saving ends, a later `startAt` can be in the past.
      .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
  );
}

function compareByTrigger(first: RemindedVisit, second: RemindedVisit): number {
  return first.triggerAtMs - second.triggerAtMs || (first.id < second.id ? -1 : 1);
}

/** One pass, unlike i18next, which would also replace a `{{time}}` inside a client's name. */
function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(
    /\{\{(\w+)\}\}/g,
    (placeholder, name: string) => values[name] ?? placeholder,
  );
}

/** The requests that the device should hold: the earliest future reminders of planned visits. */
export async function deriveReminders(workspace: Workspace): Promise<NotificationRequest[]> {
  const { clock, device } = workspace.services;
  const nowMs = clock.getNow().getTime();
  const visitsByOffset = await Promise.all(
    REMINDER_OFFSETS_MIN.filter((offsetMin) => offsetMin !== 0).map((offsetMin) =>
      loadNextVisitsWithOffset(workspace.database.orm, offsetMin, nowMs),
    ),
  );
  const nextVisits = visitsByOffset.flat().sort(compareByTrigger).slice(0, MAX_PENDING_REMINDERS);

  const settings = await loadSettings(workspace);
  const { formatTime } = createFormats(settings, device.getLocale());
  const template = getI18n(settings.language).t('reminders.text', { skipInterpolation: true });
  return nextVisits.map(({ id, startAt, clientName, procedureName, triggerAtMs }) => ({
    identifier: buildReminderIdentifier(id),
    text: fillTemplate(template, {
      client: clientName,
      procedure: procedureName,
      time: formatTime(startAt),
    }),
    triggerAtMs,
  }));
}
