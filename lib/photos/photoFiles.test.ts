import { removeOrphanPhotoFiles } from '@/lib/photos/photoFiles';
import { getPhotoDirectory } from '@/lib/storagePaths';
import { closeWorkspace } from '@/lib/workspace';
import { listPhotoFileNames } from '@/tests/support/photos';
import { addClient, addPhoto } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

test('orphan removal removes files and directories without a row, and keeps photos', async () => {
  const workspace = await createWorkspace();
  const { fileSystem } = workspace.services;
  const photoDirectory = getPhotoDirectory(fileSystem);
  const photoId = await addPhoto(workspace, { clientId: await addClient(workspace) });
  await fileSystem.writeText(`${photoDirectory}/orphan.jpg`, 'orphan');
  await fileSystem.makeDirectory(`${photoDirectory}/nested`);

  await removeOrphanPhotoFiles(workspace);

  expect(await fileSystem.listDirectory(photoDirectory)).toMatchObject([
    { name: `${photoId}.jpg` },
  ]);
});

test('orphan removal accepts an absent photo directory', async () => {
  await expect(removeOrphanPhotoFiles(await createWorkspace())).resolves.toBeUndefined();
});

test('orphan removal removes nothing when the rows cannot be read', async () => {
  const workspace = await createWorkspace();
  await addPhoto(workspace, { clientId: await addClient(workspace) });
  await closeWorkspace(workspace);

  await expect(removeOrphanPhotoFiles(workspace)).rejects.toThrow();
  expect(listPhotoFileNames(workspace)).toHaveLength(1);
});
