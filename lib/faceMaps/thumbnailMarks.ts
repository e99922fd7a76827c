import { eq, inArray } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { faceMaps, faceMarks, type FaceMark } from '@/lib/database/schema';
import { groupByKey } from '@/utils/arrays';

export type ThumbnailMark = Pick<FaceMark, 'x' | 'y' | 'color'>;

/** One statement. For each visit that has marks: its After map, or else its Before map. */
export async function loadThumbnailMarks(
  orm: Orm,
  visitIds: string[],
): Promise<Map<string, ThumbnailMark[]>> {
  const rows = await orm
    .select({
      visitId: faceMaps.visitId,
      phase: faceMaps.phase,
      mark: { x: faceMarks.x, y: faceMarks.y, color: faceMarks.color },
    })
    .from(faceMaps)
    .innerJoin(faceMarks, eq(faceMarks.faceMapId, faceMaps.id))
    .where(inArray(faceMaps.visitId, visitIds))
    .orderBy(faceMarks.orderIndex);

  const marksByVisitId = new Map<string, ThumbnailMark[]>();
  for (const [visitId, visitRows] of groupByKey(rows, (row) => row.visitId)) {
    const afterRows = visitRows.filter((row) => row.phase === 'after');
    const latestRows = afterRows.length > 0 ? afterRows : visitRows;
    marksByVisitId.set(
      visitId,
      latestRows.map((row) => row.mark),
    );
  }
  return marksByVisitId;
}
