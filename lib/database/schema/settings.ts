import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  LANGUAGES,
  PHOTO_PHASES,
  PLAN_IDS,
  REMINDER_OFFSETS_MIN,
  type ReminderOffsetMin,
} from '@/constants/enums';
import { THEME_NAMES } from '@/constants/palettes';
import { buildEnumCheck } from '@/lib/database/schema/constraints';

// Each table in this file has exactly one row, which the first launch inserts.

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    language: text('language', { enum: LANGUAGES }).notNull(),
    theme: text('theme', { enum: THEME_NAMES }).notNull(),
    /** ISO 4217 code. */
    currency: text('currency').notNull(),
    defaultReminderMin: integer('default_reminder_min').$type<ReminderOffsetMin>().notNull(),
    trialStartedAt: text('trial_started_at').notNull(),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_language', buildEnumCheck(table.language, LANGUAGES)),
    check('settings_theme', buildEnumCheck(table.theme, THEME_NAMES)),
    check('settings_reminder', buildEnumCheck(table.defaultReminderMin, REMINDER_OFFSETS_MIN)),
  ],
);

export const entitlementCache = sqliteTable(
  'entitlement_cache',
  {
    id: integer('id').primaryKey(),
    active: integer('active', { mode: 'boolean' }).notNull(),
    plan: text('plan', { enum: PLAN_IDS }),
    expiresAt: text('expires_at'),
    lastCheckedAt: text('last_checked_at'),
  },
  (table) => [
    check('entitlement_single_row', sql`${table.id} = 1`),
    check('entitlement_plan', buildEnumCheck(table.plan, PLAN_IDS)),
  ],
);

/** State of this installation, as opposed to the practitioner's records. */
export const deviceState = sqliteTable(
  'device_state',
  {
    id: integer('id').primaryKey(),
    /** The latest instant that the app has seen; it governs the trial only. */
    latestSeenAt: text('latest_seen_at').notNull(),
    lastBackupAt: text('last_backup_at'),
    lastBackupBytes: integer('last_backup_bytes'),
    /** The earliest change to records that no backup contains. */
    firstChangeSinceBackupAt: text('first_change_since_backup_at'),
    backupPromptDismissedAt: text('backup_prompt_dismissed_at'),
    /** The destination of a photo pick in progress, kept in case Android ends the process. */
    pendingPhotoClientId: text('pending_photo_client_id'),
    pendingPhotoVisitId: text('pending_photo_visit_id'),
    pendingPhotoPhase: text('pending_photo_phase', { enum: PHOTO_PHASES }),
  },
  (table) => [check('device_state_single_row', sql`${table.id} = 1`)],
);

export type Settings = typeof settings.$inferSelect;
