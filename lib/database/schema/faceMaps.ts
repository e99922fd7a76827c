import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { AMOUNT_UNITS, FACE_MAP_PHASES } from '@/constants/enums';
import { buildEnumCheck, buildRangeCheck } from '@/lib/database/schema/constraints';
import { visits } from '@/lib/database/schema/visits';

export const faceMaps = sqliteTable(
  'face_maps',
  {
    id: text('id').primaryKey(),
    visitId: text('visit_id')
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    phase: text('phase', { enum: FACE_MAP_PHASES }).notNull(),
  },
  (table) => [
    uniqueIndex('face_maps_visit_phase').on(table.visitId, table.phase),
    check('face_maps_phase', buildEnumCheck(table.phase, FACE_MAP_PHASES)),
  ],
);

export const faceMarks = sqliteTable(
  'face_marks',
  {
    id: text('id').primaryKey(),
    faceMapId: text('face_map_id')
      .notNull()
      .references(() => faceMaps.id, { onDelete: 'cascade' }),
    orderIndex: integer('order_index').notNull(),
    x: real('x').notNull(),
    y: real('y').notNull(),
    zone: text('zone').notNull(),
    color: text('color').notNull(),
    note: text('note'),
    product: text('product'),
    /** Thousandths of `amountUnit`, so that totals are exact. */
    amountThousandths: integer('amount_thousandths'),
    amountUnit: text('amount_unit', { enum: AMOUNT_UNITS }),
    lotNumber: text('lot_number'),
    /** `buildLotKey(lotNumber)`. */
    lotKey: text('lot_key'),
  },
  (table) => [
    index('face_marks_map').on(table.faceMapId, table.orderIndex),
    index('face_marks_lot').on(table.lotKey, table.faceMapId),
    index('face_marks_product').on(table.product),
    check('face_marks_x', buildRangeCheck(table.x, 0, 1)),
    check('face_marks_y', buildRangeCheck(table.y, 0, 1)),
    check('face_marks_amount', sql`${table.amountThousandths} > 0`),
    check('face_marks_unit', buildEnumCheck(table.amountUnit, AMOUNT_UNITS)),
    check(
      'face_marks_amount_has_unit',
      sql`(${table.amountThousandths} is null) = (${table.amountUnit} is null)`,
    ),
  ],
);

export type FaceMark = typeof faceMarks.$inferSelect;
