import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MAX_DURATION_MIN, MAX_PRICE_MINOR, MIN_DURATION_MIN } from '@/constants/limits';
import { buildRangeCheck } from '@/lib/database/schema/constraints';

export const procedures = sqliteTable(
  'procedures',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    /** `buildUniquenessKey(name)`. */
    nameKey: text('name_key').notNull(),
    durationMin: integer('duration_min').notNull(),
    priceMinor: integer('price_minor').notNull(),
    repeatDays: integer('repeat_days'),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    seeded: integer('seeded', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('procedures_active_name')
      .on(table.nameKey)
      .where(sql`${table.archived} = 0`),
    check(
      'procedures_duration',
      buildRangeCheck(table.durationMin, MIN_DURATION_MIN, MAX_DURATION_MIN),
    ),
    check('procedures_price', buildRangeCheck(table.priceMinor, 0, MAX_PRICE_MINOR)),
    check('procedures_repeat', sql`${table.repeatDays} > 0`),
  ],
);

export type Procedure = typeof procedures.$inferSelect;
