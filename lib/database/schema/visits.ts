import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { VISIT_STATUSES, type ReminderOffsetMin } from '@/constants/enums';
import { MAX_DURATION_MIN, MAX_PRICE_MINOR, MIN_DURATION_MIN } from '@/constants/limits';
import { clients } from '@/lib/database/schema/clients';
import { buildEnumCheck, buildRangeCheck } from '@/lib/database/schema/constraints';
import { procedures } from '@/lib/database/schema/procedures';

export const visits = sqliteTable(
  'visits',
  {
    id: text('id').primaryKey(),
    clientId: text('client_id')
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    procedureId: text('procedure_id')
      .notNull()
      .references(() => procedures.id),
    procedureNameSnapshot: text('procedure_name_snapshot').notNull(),
    /** Wall-clock `LocalDateTime`; it never passes through UTC. */
    startAt: text('start_at').notNull(),
    durationMin: integer('duration_min').notNull(),
    priceMinor: integer('price_minor').notNull(),
    noteBefore: text('note_before'),
    noteAfter: text('note_after'),
    status: text('status', { enum: VISIT_STATUSES }).notNull(),
    completedAt: text('completed_at'),
    reminderOffsetMin: integer('reminder_offset_min').$type<Exclude<ReminderOffsetMin, 0>>(),
    notificationId: text('notification_id'),
  },
  (table) => [
    index('visits_start').on(table.startAt),
    index('visits_status_start').on(table.status, table.startAt),
    index('visits_client_start').on(table.clientId, table.startAt),
    index('visits_client_status_start').on(table.clientId, table.status, table.startAt),
    index('visits_procedure_start').on(table.procedureId, table.startAt),
    index('visits_reminder_start').on(table.reminderOffsetMin, table.status, table.startAt),
    index('visits_notification')
      .on(table.notificationId)
      .where(sql`${table.notificationId} is not null`),
    check('visits_start_at', sql`${table.startAt} is strftime('%Y-%m-%dT%H:%M', ${table.startAt})`),
    check(
      'visits_duration',
      buildRangeCheck(table.durationMin, MIN_DURATION_MIN, MAX_DURATION_MIN),
    ),
    check('visits_price', buildRangeCheck(table.priceMinor, 0, MAX_PRICE_MINOR)),
    check('visits_status', buildEnumCheck(table.status, VISIT_STATUSES)),
    check(
      'visits_completed_at',
      sql`(${table.status} = 'completed') = (${table.completedAt} is not null)`,
    ),
    check('visits_reminder', sql`${table.reminderOffsetMin} > 0`),
  ],
);

export type Visit = typeof visits.$inferSelect;
