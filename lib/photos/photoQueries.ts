import { desc, eq, sql, type SQL } from 'drizzle-orm';

import { PHOTO_PHASES } from '@/constants/enums';
import { photos, visits, type Photo, type Visit } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { groupByKey } from '@/utils/arrays';
import { getDatePart, toLocalDateTime, type LocalDateTime } from '@/utils/localDate';

export interface PhotoItem extends Pick<Photo, 'id' | 'visitId' | 'phase' | 'filePath'> {
  /** The start of the photo's visit or, without a visit, the time at which it was added. */
  dateTime: LocalDateTime;
  /** Null for a photo without a visit. */
  procedureName: string | null;
}

/** The photos of one visit, or those of one day that have no visit. */
export interface PhotoGroup extends Pick<PhotoItem, 'visitId' | 'dateTime' | 'procedureName'> {
  key: string;
  /** By phase, then in the order in which they were added. */
  photos: PhotoItem[];
}

export type VisitOption = Pick<Visit, 'id' | 'startAt' | 'status' | 'procedureNameSnapshot'>;

async function listPhotos(workspace: Workspace, condition: SQL): Promise<PhotoItem[]> {
  const rows = await workspace.database.orm
    .select({
      id: photos.id,
      visitId: photos.visitId,
      phase: photos.phase,
      filePath: photos.filePath,
      takenAt: photos.takenAt,
      startAt: visits.startAt,
      procedureName: visits.procedureNameSnapshot,
    })
    .from(photos)
    .leftJoin(visits, eq(visits.id, photos.visitId))
    .where(condition)
    .orderBy(photos.takenAt, sql`${photos}.rowid`);
  const items = rows.map(({ takenAt, startAt, ...row }) => ({
    ...row,
    dateTime: startAt ?? toLocalDateTime(new Date(takenAt)),
  }));
  return PHOTO_PHASES.flatMap((phase) => items.filter((item) => item.phase === phase));
}

function compareNewestFirst(first: PhotoGroup, second: PhotoGroup): number {
  // The key breaks ties, so that the order is the same on every engine.
  return first.dateTime + first.key < second.dateTime + second.key ? 1 : -1;
}

export function listVisitPhotos(workspace: Workspace, visitId: string): Promise<PhotoItem[]> {
  return listPhotos(workspace, eq(photos.visitId, visitId));
}

/** Newest group first. */
export async function listClientPhotoGroups(
  workspace: Workspace,
  clientId: string,
): Promise<PhotoGroup[]> {
  const items = await listPhotos(workspace, eq(photos.clientId, clientId));
  const groups = groupByKey(items, (item) => item.visitId ?? getDatePart(item.dateTime));
  return [...groups]
    .map(([key, groupPhotos]) => {
      const { visitId, dateTime, procedureName } = groupPhotos[0]!;
      return { key, visitId, dateTime, procedureName, photos: groupPhotos };
    })
    .sort(compareNewestFirst);
}

/** The visits to which a photo of the client can move, newest first. */
export function listVisitOptions(workspace: Workspace, clientId: string): Promise<VisitOption[]> {
  return workspace.database.orm
    .select({
      id: visits.id,
      startAt: visits.startAt,
      status: visits.status,
      procedureNameSnapshot: visits.procedureNameSnapshot,
    })
    .from(visits)
    .where(eq(visits.clientId, clientId))
    .orderBy(desc(visits.startAt));
}
