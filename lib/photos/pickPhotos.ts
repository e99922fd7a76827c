import { eq } from 'drizzle-orm';

import { clients, deviceState } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import {
  addPhotos,
  type AddPhotosProgress,
  type AddPhotosResult,
  type PhotoDestination,
} from '@/lib/photos/addPhotos';
import type { Workspace } from '@/lib/workspace';

const GALLERY_SELECTION_LIMIT = 20;

export type PhotoSource = 'camera' | 'gallery';

export type PickPhotosResult =
  ({ outcome: 'picked' } & AddPhotosResult) | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface RecoveredPick extends AddPhotosResult {
  clientName: string;
}

function setPendingDestination(
  workspace: Workspace,
  destination: PhotoDestination | null,
): Promise<void> {
  return writeUnrestricted(workspace, { topics: [] }, async (transaction) => {
    await transaction.update(deviceState).set({
      pendingPhotoClientId: destination?.clientId ?? null,
      pendingPhotoVisitId: destination?.visitId ?? null,
      pendingPhotoPhase: destination?.phase ?? null,
    });
  });
}

/** A failed write must not replace the result of the pick; it only causes a notice at launch. */
async function clearPendingDestination(workspace: Workspace): Promise<void> {
  await Promise.allSettled([setPendingDestination(workspace, null)]);
}

async function loadPendingPick(
  workspace: Workspace,
): Promise<{ destination: PhotoDestination; clientName: string } | null> {
  const [row] = await workspace.database.orm
    .select({
      clientId: clients.id,
      clientName: clients.fullName,
      visitId: deviceState.pendingPhotoVisitId,
      phase: deviceState.pendingPhotoPhase,
    })
    .from(deviceState)
    .innerJoin(clients, eq(clients.id, deviceState.pendingPhotoClientId));
  if (!row?.phase) return null;
  const { clientId, clientName, visitId, phase } = row;
  return { destination: { clientId, visitId, phase }, clientName };
}

/**
 * Opens the camera or the gallery and stores what the user picks. `destination` is persisted for
 * the duration, because Android may end the process while another app is in the foreground.
 */
export async function pickPhotos(
  workspace: Workspace,
  source: PhotoSource,
  destination: PhotoDestination,
  onProgress?: (progress: AddPhotosProgress) => void,
): Promise<PickPhotosResult> {
  const { photoPicker } = workspace.services;
  await setPendingDestination(workspace, destination);
  try {
    const pick = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromGallery(GALLERY_SELECTION_LIMIT));
    if (pick.outcome !== 'picked') return pick;
    const result = await addPhotos(workspace, destination, pick.uris, onProgress);
    return { outcome: 'picked', ...result };
  } finally {
    await clearPendingDestination(workspace);
  }
}

/**
 * Completes a `pickPhotos` call that the end of the process interrupted. Resolves to null when
 * there was none, and with a `savedCount` of 0 when the system kept no image.
 */
export async function recoverInterruptedPick(workspace: Workspace): Promise<RecoveredPick | null> {
  const pendingPick = await loadPendingPick(workspace);
  if (pendingPick === null) return null;
  const { destination, clientName } = pendingPick;
  try {
    const pick = await workspace.services.photoPicker.getInterruptedResult();
    if (pick?.outcome !== 'picked') return { clientName, savedCount: 0, errors: [] };
    return { clientName, ...(await addPhotos(workspace, destination, pick.uris)) };
  } catch (error) {
    return { clientName, savedCount: 0, errors: [error] };
  } finally {
    await clearPendingDestination(workspace);
  }
}
