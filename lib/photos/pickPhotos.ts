import { deviceState } from '@/lib/database/schema';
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

async function loadPendingDestination(workspace: Workspace): Promise<PhotoDestination | null> {
  const [state] = await workspace.database.orm.select().from(deviceState);
  if (!state?.pendingPhotoClientId || !state.pendingPhotoPhase) return null;
  return {
    clientId: state.pendingPhotoClientId,
    visitId: state.pendingPhotoVisitId,
    phase: state.pendingPhotoPhase,
  };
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
export async function recoverInterruptedPick(
  workspace: Workspace,
): Promise<AddPhotosResult | null> {
  const destination = await loadPendingDestination(workspace);
  if (destination === null) return null;
  try {
    const pick = await workspace.services.photoPicker.getInterruptedResult();
    if (pick?.outcome !== 'picked') return { savedCount: 0, errors: [] };
    return await addPhotos(workspace, destination, pick.uris);
  } catch (error) {
    return { savedCount: 0, errors: [error] };
  } finally {
    await clearPendingDestination(workspace);
  }
}
