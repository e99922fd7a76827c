import { photos } from '@/lib/database/schema';
import { pickPhotos } from '@/lib/photos/pickPhotos';
import { getPhotoDirectory } from '@/lib/storagePaths';

export function listPhotoRows({ database }) {
  return database.orm.select().from(photos);
}

function listFileNames(fileSystem, directory) {
  return [...fileSystem.entries]
    .filter(([path, content]) => content !== null && path.startsWith(`${directory}/`))
    .map(([path]) => path.slice(directory.length + 1));
}

export function listPhotoFileNames({ services: { fileSystem } }) {
  return listFileNames(fileSystem, getPhotoDirectory(fileSystem));
}

export function listTemporaryFileNames({ services: { fileSystem } }) {
  return listFileNames(fileSystem, fileSystem.cacheDirectory);
}

/** Opens a camera that never returns, which leaves the state of a process that Android ended. */
export function abandonCamera(workspace, destination) {
  return new Promise<void>((resolve) => {
    jest.spyOn(workspace.services.photoPicker, 'takePhoto').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    void pickPhotos(workspace, 'camera', destination);
  });
}
