import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SKIN_TYPES } from '@/constants/enums';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { buildEnumCheck, buildRangeCheck } from '@/lib/database/schema/constraints';

export const clients = sqliteTable(
  'clients',
  {
    id: text('id').primaryKey(),
    fullName: text('full_name').notNull(),
    phone: text('phone'),
    email: text('email'),
    birthDate: text('birth_date'),
    skinType: text('skin_type', { enum: SKIN_TYPES }),
    skinCondition: text('skin_condition'),
    contraindications: text('contraindications'),
    notes: text('notes'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    // Derived in TypeScript by `buildClientColumns`, because SQLite folds only ASCII.
    searchKey: text('search_key').notNull(),
    phoneDigits: text('phone_digits'),
    sortKeyEn: text('sort_key_en').notNull(),
    sortKeyPl: text('sort_key_pl').notNull(),
    sortKeyUk: text('sort_key_uk').notNull(),
  },
  (table) => [
    // The search keys are included, so that a search reads only the rows that match.
    index('clients_sort_en').on(table.sortKeyEn, table.id, table.searchKey, table.phoneDigits),
    index('clients_sort_pl').on(table.sortKeyPl, table.id, table.searchKey, table.phoneDigits),
    index('clients_sort_uk').on(table.sortKeyUk, table.id, table.searchKey, table.phoneDigits),
    check('clients_name', buildRangeCheck(sql`length(${table.fullName})`, 1, MAX_NAME_LENGTH)),
    check('clients_skin_type', buildEnumCheck(table.skinType, SKIN_TYPES)),
    check('clients_birth_date', sql`${table.birthDate} is date(${table.birthDate})`),
  ],
);

export const allergies = sqliteTable(
  'allergies',
  {
    id: text('id').primaryKey(),
    clientId: text('client_id')
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    orderIndex: integer('order_index').notNull(),
    substance: text('substance').notNull(),
    details: text('details'),
  },
  (table) => [
    index('allergies_client').on(table.clientId, table.orderIndex),
    check('allergies_substance', sql`length(${table.substance}) > 0`),
  ],
);

export type Client = typeof clients.$inferSelect;
export type Allergy = typeof allergies.$inferSelect;
