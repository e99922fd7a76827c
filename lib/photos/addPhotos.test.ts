import { AccessDeniedError } from '@/lib/access/access';
import { getErrorMessageKey } from '@/lib/errors';
import { addPhotos } from '@/lib/photos/addPhotos';
import { removeOrphanPhotoFiles } from '@/lib/photos/photoFiles';
import { getRecordsDirectory, resolvePhotoPath } from '@/lib/storagePaths';
import { listPhotoFileNames, listPhotoRows, listTemporaryFileNames } from '@/tests/support/photos';
import { addClient, addVisit, createJpegBytes } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const UNREADABLE_BYTES = new TextEncoder().encode('not an image');

let workspace;
let destination;

beforeEach(async () => {
  workspace = await createWorkspace();
  const clientId = await addClient(workspace);
  destination = { clientId, visitId: await addVisit(workspace, { clientId }), phase: 'after' };
});

async function addImages(images, onProgress?) {
  const { photoPicker } = workspace.services;
  photoPicker.nextImages = images;
  const { uris } = await photoPicker.pickFromGallery(images.length);
  return addPhotos(workspace, destination, uris, onProgress);
}

function listMessageKeys({ errors }) {
  return errors.map((error) => getErrorMessageKey(error, 'photos.saveFailed'));
}

test('a photo is stored under a relative path and linked to its client and visit', async () => {
  const { fileSystem } = workspace.services;

  await addImages([createJpegBytes('cheek')]);

  const [row] = await listPhotoRows(workspace);
  expect(row).toMatchObject({ ...destination, filePath: `records/photos/${row.id}.jpg` });
  expect(await fileSystem.readBytes(resolvePhotoPath(fileSystem, row.filePath))).toEqual(
    createJpegBytes('cheek'),
  );
});

test('images are limited to 2048 px on the long edge', async () => {
  const encodeJpeg = jest.spyOn(workspace.services.imageProcessor, 'encodeJpeg');

  await addImages([createJpegBytes()]);

  expect(encodeJpeg).toHaveBeenCalledWith(expect.any(String), 2048);
});

test('the directory of a new photo is excluded from cloud backup', async () => {
  const { fileSystem } = workspace.services;

  await addImages([createJpegBytes()]);

  expect(fileSystem.cloudExcludedPaths).toContain(getRecordsDirectory(fileSystem));
});

test('progress is reported before each image', async () => {
  const onProgress = jest.fn();

  await addImages([createJpegBytes('a'), createJpegBytes('b')], onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { processedCount: 0, totalCount: 2 },
    { processedCount: 1, totalCount: 2 },
  ]);
});

test('an unreadable image does not stop the others', async () => {
  const result = await addImages([createJpegBytes('a'), UNREADABLE_BYTES, createJpegBytes('c')]);

  expect(result.savedCount).toBe(2);
  expect(listMessageKeys(result)).toEqual(['photos.unreadable']);
  expect(await listPhotoRows(workspace)).toHaveLength(2);
});

test('temporary copies are removed for saved and for failed images', async () => {
  await addImages([createJpegBytes(), UNREADABLE_BYTES]);

  expect(listTemporaryFileNames(workspace)).toEqual([]);
});

test('a temporary copy that cannot be removed does not fail a saved photo', async () => {
  jest.spyOn(workspace.services.fileSystem, 'releaseUri').mockRejectedValue(new Error('EBUSY'));

  expect(await addImages([createJpegBytes()])).toEqual({ savedCount: 1, errors: [] });
});

test('a disk that fills after the first photo keeps that photo', async () => {
  jest
    .spyOn(workspace.services.fileSystem, 'getFreeBytes')
    .mockResolvedValueOnce(1e9)
    .mockResolvedValue(1e6);

  const result = await addImages([createJpegBytes('a'), createJpegBytes('b')]);

  expect(listMessageKeys(result)).toEqual(['errors.storageFull']);
  expect(listPhotoFileNames(workspace)).toHaveLength(1);
});

test('an encoder that runs out of space reports storage, not an unreadable image', async () => {
  jest
    .spyOn(workspace.services.imageProcessor, 'encodeJpeg')
    .mockRejectedValue(new Error('ENOSPC (No space left on device)'));

  expect(listMessageKeys(await addImages([createJpegBytes()]))).toEqual(['errors.storageFull']);
});

test('read-only mode rejects and leaves no file', async () => {
  await enterReadOnlyMode(workspace);

  await expect(addImages([createJpegBytes()])).rejects.toThrow(AccessDeniedError);
  expect([...listPhotoFileNames(workspace), ...listTemporaryFileNames(workspace)]).toEqual([]);
});

test('a write that is denied after the file was stored leaves no file', async () => {
  jest.spyOn(workspace.services.fileSystem, 'getFreeBytes').mockImplementation(async () => {
    await enterReadOnlyMode(workspace);
    return 1e9;
  });

  const { errors } = await addImages([createJpegBytes()]);

  expect(errors).toEqual([expect.any(AccessDeniedError)]);
  expect(listPhotoFileNames(workspace)).toEqual([]);
});

test('a photo for a deleted client is reported and leaves no file', async () => {
  destination = { clientId: 'deleted', visitId: null, phase: 'other' };

  expect(listMessageKeys(await addImages([createJpegBytes()]))).toEqual(['errors.recordMissing']);
  expect(listPhotoFileNames(workspace)).toEqual([]);
});

test('a photo for a deleted visit stays with the client', async () => {
  destination.visitId = 'deleted';

  await addImages([createJpegBytes()]);

  expect(await listPhotoRows(workspace)).toMatchObject([{ ...destination, visitId: null }]);
});

test('a photo follows a visit that was moved to another client', async () => {
  const clientId = await addClient(workspace, { fullName: 'Lea Brandt' });
  destination.visitId = await addVisit(workspace, { clientId });

  await addImages([createJpegBytes()]);

  expect(await listPhotoRows(workspace)).toMatchObject([{ ...destination, clientId }]);
});

test('an orphan removal that starts between the file and its row keeps the photo', async () => {
  const { fileSystem } = workspace.services;
  const { copyFromUri } = fileSystem;
  const pendingRemovals = [];
  jest.spyOn(fileSystem, 'copyFromUri').mockImplementation(async (sourceUri, targetPath) => {
    await copyFromUri(sourceUri, targetPath);
    pendingRemovals.push(workspace.enqueuePhotoTask(() => removeOrphanPhotoFiles(workspace)));
  });

  await addImages([createJpegBytes()]);
  await Promise.all(pendingRemovals);

  expect(listPhotoFileNames(workspace)).toHaveLength(1);
});
