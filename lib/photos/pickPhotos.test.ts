import { deviceState } from '@/lib/database/schema';
import { pickPhotos, recoverInterruptedPick } from '@/lib/photos/pickPhotos';
import { abandonCamera, listPhotoRows } from '@/tests/support/photos';
import { addClient, addVisit, createJpegBytes } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let photoPicker;
let destination;

beforeEach(async () => {
  workspace = await createWorkspace();
  photoPicker = workspace.services.photoPicker;
  const clientId = await addClient(workspace);
  destination = { clientId, visitId: await addVisit(workspace, { clientId }), phase: 'before' };
});

describe('pickPhotos', () => {
  test('stores every image of a gallery selection', async () => {
    photoPicker.nextImages = [createJpegBytes('a'), createJpegBytes('b')];

    await pickPhotos(workspace, 'gallery', destination);

    expect(await listPhotoRows(workspace)).toMatchObject([destination, destination]);
  });

  test('reports a denied camera permission', async () => {
    photoPicker.isPermissionDenied = true;

    expect(await pickPhotos(workspace, 'camera', destination)).toEqual({ outcome: 'denied' });
  });

  test('a cancelled pick is not a change that needs a backup', async () => {
    await pickPhotos(workspace, 'camera', destination);

    const [state] = await workspace.database.orm.select().from(deviceState);
    expect(state.firstChangeSinceBackupAt).toBeNull();
  });
});

describe('recoverInterruptedPick', () => {
  test('finds nothing after a completed pick', async () => {
    photoPicker.nextImages = [createJpegBytes()];
    await pickPhotos(workspace, 'camera', destination);

    expect(await recoverInterruptedPick(workspace)).toBeNull();
  });

  test('finds nothing after a pick that failed', async () => {
    jest.spyOn(photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));
    await expect(pickPhotos(workspace, 'camera', destination)).rejects.toThrow('No camera');

    expect(await recoverInterruptedPick(workspace)).toBeNull();
  });

  test('adds the photo that Android kept to its visit, with its tag', async () => {
    await abandonCamera(workspace, destination);
    photoPicker.interruptedImages = [createJpegBytes()];

    expect(await recoverInterruptedPick(workspace)).toMatchObject({ savedCount: 1, errors: [] });
    expect(await listPhotoRows(workspace)).toMatchObject([destination]);
  });

  test('reports a lost photo only once', async () => {
    await abandonCamera(workspace, destination);

    expect(await recoverInterruptedPick(workspace)).toMatchObject({ savedCount: 0, errors: [] });
    expect(await recoverInterruptedPick(workspace)).toBeNull();
  });

  test('reports a kept photo that cannot be read as not saved', async () => {
    const error = new Error('Failed to read a file');
    await abandonCamera(workspace, destination);
    jest.spyOn(photoPicker, 'getInterruptedResult').mockRejectedValue(error);

    expect(await recoverInterruptedPick(workspace)).toMatchObject({
      savedCount: 0,
      errors: [error],
    });
  });
});
