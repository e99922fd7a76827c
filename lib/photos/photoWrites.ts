import { and, eq } from 'drizzle-orm';

import type { PhotoPhase } from '@/constants/enums';
import type { Orm } from '@/lib/database/database';
import { photos, visits, type Photo } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError } from '@/lib/errors';
import { removePhotoFiles } from '@/lib/photos/photoFiles';
import type { Workspace } from '@/lib/workspace';

async function requirePhoto(transaction: Orm, photoId: string): Promise<Photo> {
  const [photo] = await transaction.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) throw createMissingRecordError('photos', photoId);
  return photo;
}

export function retagPhoto(
  workspace: Workspace,
  photoId: string,
  phase: PhotoPhase,
): Promise<void> {
  return writeRecords(workspace, { topics: ['photos'] }, async (transaction) => {
    await requirePhoto(transaction, photoId);
    await transaction.update(photos).set({ phase }).where(eq(photos.id, photoId));
  });
}

/** `visitId` is a visit of the photo's client, or null to keep the photo on the client only. */
export function movePhoto(
  workspace: Workspace,
  photoId: string,
  visitId: string | null,
): Promise<void> {
  return writeRecords(workspace, { topics: ['photos'] }, async (transaction) => {
    const { clientId } = await requirePhoto(transaction, photoId);
    if (visitId !== null) {
      const isClientVisit = and(eq(visits.id, visitId), eq(visits.clientId, clientId));
      if ((await transaction.$count(visits, isClientVisit)) === 0) {
        throw createMissingRecordError('visits', visitId);
      }
    }
    await transaction.update(photos).set({ visitId }).where(eq(photos.id, photoId));
  });
}

export function deletePhoto(workspace: Workspace, photoId: string): Promise<void> {
  return workspace.enqueuePhotoTask(async () => {
    const filePath = await writeRecords(workspace, { topics: ['photos'] }, async (transaction) => {
      const photo = await requirePhoto(transaction, photoId);
      await transaction.delete(photos).where(eq(photos.id, photoId));
      return photo.filePath;
    });
    await removePhotoFiles(workspace, [filePath]);
  });
}
