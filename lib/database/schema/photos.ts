import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PHOTO_PHASES } from '@/constants/enums';
import { clients } from '@/lib/database/schema/clients';
import { buildEnumCheck } from '@/lib/database/schema/constraints';
import { visits } from '@/lib/database/schema/visits';

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    clientId: text('client_id')
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    visitId: text('visit_id').references(() => visits.id, { onDelete: 'set null' }),
    phase: text('phase', { enum: PHOTO_PHASES }).notNull(),
    /** Relative to the document directory; see `lib/storagePaths.ts`. */
    filePath: text('file_path').notNull().unique(),
    takenAt: text('taken_at').notNull(),
  },
  (table) => [
    index('photos_client').on(table.clientId, table.takenAt),
    index('photos_visit').on(table.visitId),
    check('photos_phase', buildEnumCheck(table.phase, PHOTO_PHASES)),
  ],
);

export type Photo = typeof photos.$inferSelect;
