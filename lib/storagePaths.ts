import type { FileSystem } from '@/platform/fileSystem';

/** Holds only `photos/`, so that a backup can zip it without copying photos. */
const RECORDS_DIRECTORY_NAME = 'records';
const PHOTO_DIRECTORY_NAME = 'photos';

export function getRecordsDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/${RECORDS_DIRECTORY_NAME}`;
}

export function getPhotoDirectory(fileSystem: FileSystem): string {
  return `${getRecordsDirectory(fileSystem)}/${PHOTO_DIRECTORY_NAME}`;
}

/** The value of `photos.filePath`. It is relative because the iOS container path can change. */
export function buildPhotoFilePath(fileName: string): string {
  return `${RECORDS_DIRECTORY_NAME}/${PHOTO_DIRECTORY_NAME}/${fileName}`;
}

export function resolvePhotoPath(fileSystem: FileSystem, filePath: string): string {
  return `${fileSystem.documentDirectory}/${filePath}`;
}
