import { and, desc, eq, lt, ne } from 'drizzle-orm';

import { FACE_MAP_PHASES, type FaceMapPhase } from '@/constants/enums';
import { MAX_MARKS_PER_MAP } from '@/constants/faceMaps';
import { insertRows, type Orm } from '@/lib/database/database';
import { faceMaps, faceMarks, visits, type Visit } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError, UserFacingError } from '@/lib/errors';
import { buildLotKey } from '@/lib/faceMaps/lotKey';
import type { MarkValues } from '@/lib/faceMaps/markSchema';
import type { Workspace } from '@/lib/workspace';
import type { LocalDateTime } from '@/utils/localDate';

/** The marks of both maps of a visit. A mark's number is its index plus one. */
export type FaceMaps<Mark = MarkValues> = Record<FaceMapPhase, Mark[]>;

export interface PreviousFaceMap {
  startAt: LocalDateTime;
  marks: MarkValues[];
}

export interface FaceMapEditorData {
  maps: FaceMaps;
  previousMap: PreviousFaceMap | null;
}

export async function loadFaceMaps({ database }: Workspace, visitId: string): Promise<FaceMaps> {
  const rows = await database.orm
    .select({
      phase: faceMaps.phase,
      mark: {
        x: faceMarks.x,
        y: faceMarks.y,
        zone: faceMarks.zone,
        color: faceMarks.color,
        note: faceMarks.note,
        product: faceMarks.product,
        amountThousandths: faceMarks.amountThousandths,
        amountUnit: faceMarks.amountUnit,
        lotNumber: faceMarks.lotNumber,
      },
    })
    .from(faceMaps)
    .innerJoin(faceMarks, eq(faceMarks.faceMapId, faceMaps.id))
    .where(eq(faceMaps.visitId, visitId))
    .orderBy(faceMarks.orderIndex);

  const maps: FaceMaps = { before: [], after: [] };
  for (const { phase, mark } of rows) maps[phase].push(mark);
  return maps;
}

/** The After map, or else the Before map, of the client's last charted visit before `visit`. */
async function loadPreviousFaceMap(
  workspace: Workspace,
  visit: Pick<Visit, 'clientId' | 'startAt'>,
): Promise<PreviousFaceMap | null> {
  const [previousVisit] = await workspace.database.orm
    .select({ id: visits.id, startAt: visits.startAt })
    .from(visits)
    .innerJoin(faceMaps, eq(faceMaps.visitId, visits.id))
    .where(
      and(
        eq(visits.clientId, visit.clientId),
        lt(visits.startAt, visit.startAt),
        ne(visits.status, 'cancelled'),
      ),
    )
    .orderBy(desc(visits.startAt))
    .limit(1);
  if (!previousVisit) return null;

  const { before, after } = await loadFaceMaps(workspace, previousVisit.id);
  return { startAt: previousVisit.startAt, marks: after.length > 0 ? after : before };
}

/** Resolves to null when the visit does not exist. */
export async function loadFaceMapEditorData(
  workspace: Workspace,
  visitId: string,
): Promise<FaceMapEditorData | null> {
  const [visit] = await workspace.database.orm
    .select({ clientId: visits.clientId, startAt: visits.startAt })
    .from(visits)
    .where(eq(visits.id, visitId));
  if (!visit) return null;
  return {
    maps: await loadFaceMaps(workspace, visitId),
    previousMap: await loadPreviousFaceMap(workspace, visit),
  };
}

async function insertFaceMap(
  { services }: Workspace,
  transaction: Orm,
  { visitId, phase, marks }: { visitId: string; phase: FaceMapPhase; marks: MarkValues[] },
): Promise<void> {
  if (marks.length > MAX_MARKS_PER_MAP) {
    throw new UserFacingError(
      `marks.length=${marks.length} exceeds MAX_MARKS_PER_MAP=${MAX_MARKS_PER_MAP}`,
      'faceMaps.markLimitReached',
    );
  }
  const faceMapId = services.device.generateUuid();
  await transaction.insert(faceMaps).values({ id: faceMapId, visitId, phase });
  const rows = marks.map((mark, orderIndex) => ({
    ...mark,
    id: services.device.generateUuid(),
    faceMapId,
    orderIndex,
    lotKey: mark.lotNumber ? buildLotKey(mark.lotNumber) : null,
  }));
  await insertRows(transaction, faceMarks, rows);
}

/** Replaces both maps of the visit in one transaction. A map without marks has no row. */
export function saveFaceMaps(workspace: Workspace, visitId: string, maps: FaceMaps): Promise<void> {
  return writeRecords(workspace, { topics: ['faceMaps'] }, async (transaction) => {
    const visitCount = await transaction.$count(visits, eq(visits.id, visitId));
    if (visitCount === 0) throw createMissingRecordError('visits', visitId);

    await transaction.delete(faceMaps).where(eq(faceMaps.visitId, visitId));
    for (const phase of FACE_MAP_PHASES) {
      const marks = maps[phase];
      if (marks.length > 0) await insertFaceMap(workspace, transaction, { visitId, phase, marks });
    }
  });
}
