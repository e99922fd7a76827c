import { eq } from 'drizzle-orm';

import { assertWriteAccess } from '@/lib/access/access';
import type { Orm } from '@/lib/database/database';
import { clients, photos, visits, type Photo } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError, isStorageFullError, UserFacingError } from '@/lib/errors';
import { getMissingBytes } from '@/lib/freeSpace';
import { preparePhotoDirectory, removePhotoFiles } from '@/lib/photos/photoFiles';
import { buildPhotoFilePath, resolvePhotoPath } from '@/lib/storagePaths';
import type { Workspace } from '@/lib/workspace';
import type { FileSystem } from '@/platform/fileSystem';
import type { ImageProcessor } from '@/platform/photos';

const MAX_LONG_EDGE_PX = 2048;

export type PhotoDestination = Pick<Photo, 'clientId' | 'visitId' | 'phase'>;

export interface AddPhotosProgress {
  processedCount: number;
  totalCount: number;
}

export interface AddPhotosResult {
  savedCount: number;
  /** One for each image that was not saved, in the order of the images. */
  errors: unknown[];
}

/** Android's encoder ignores a failed write, so a full disk has to be detected before encoding. */
async function assertFreeSpace(fileSystem: FileSystem): Promise<void> {
  const missingBytes = await getMissingBytes(fileSystem, 0);
  if (missingBytes > 0) {
    throw new UserFacingError(
      `Insufficient storage for a photo: missingBytes=${missingBytes}`,
      'errors.storageFull',
    );
  }
}

async function encodeImage(imageProcessor: ImageProcessor, sourceUri: string): Promise<string> {
  try {
    return await imageProcessor.encodeJpeg(sourceUri, MAX_LONG_EDGE_PX);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new UserFacingError(`Cannot encode sourceUri=${sourceUri}`, 'photos.unreadable', {
      cause: error,
    });
  }
}

/** A failed release must not report a saved photo as lost; the next launch removes the file. */
async function releaseUris(fileSystem: FileSystem, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileSystem.releaseUri(uri)));
}

/** The visit may have been moved to another client, or deleted, since the picker opened. */
async function resolveDestination(
  transaction: Orm,
  destination: PhotoDestination,
): Promise<PhotoDestination> {
  const { clientId, visitId } = destination;
  if (visitId !== null) {
    const [visit] = await transaction
      .select({ clientId: visits.clientId })
      .from(visits)
      .where(eq(visits.id, visitId));
    if (visit) return { ...destination, clientId: visit.clientId };
  }
  if ((await transaction.$count(clients, eq(clients.id, clientId))) === 0) {
    throw createMissingRecordError('clients', clientId);
  }
  return { ...destination, visitId: null };
}

async function addPhoto(
  workspace: Workspace,
  destination: PhotoDestination,
  sourceUri: string,
): Promise<void> {
  const { clock, device, fileSystem, imageProcessor } = workspace.services;
  const id = device.generateUuid();
  const filePath = buildPhotoFilePath(`${id}.jpg`);

  await assertFreeSpace(fileSystem);
  const encodedUri = await encodeImage(imageProcessor, sourceUri);
  try {
    await preparePhotoDirectory(fileSystem);
    await fileSystem.copyFromUri(encodedUri, resolvePhotoPath(fileSystem, filePath));
    await writeRecords(workspace, { topics: ['photos'] }, async (transaction) => {
      await transaction.insert(photos).values({
        ...(await resolveDestination(transaction, destination)),
        id,
        filePath,
        takenAt: clock.getNow().toISOString(),
      });
    });
  } catch (error) {
    await removePhotoFiles(workspace, [filePath]);
    throw error;
  } finally {
    await releaseUris(fileSystem, [encodedUri]);
  }
}

/**
 * Stores each image of `sourceUris` as a photo, and releases all of them. An image that fails does
 * not stop the others. It rejects only when writing is denied from the start.
 */
export async function addPhotos(
  workspace: Workspace,
  destination: PhotoDestination,
  sourceUris: string[],
  onProgress?: (progress: AddPhotosProgress) => void,
): Promise<AddPhotosResult> {
  const errors: unknown[] = [];
  try {
    await assertWriteAccess(workspace);
    // Sequential, because each image is decoded at its full size.
    for (const [processedCount, sourceUri] of sourceUris.entries()) {
      onProgress?.({ processedCount, totalCount: sourceUris.length });
      await workspace
        .enqueuePhotoTask(() => addPhoto(workspace, destination, sourceUri))
        .catch((error: unknown) => errors.push(error));
    }
  } finally {
    await releaseUris(workspace.services.fileSystem, sourceUris);
  }
  return { savedCount: sourceUris.length - errors.length, errors };
}
