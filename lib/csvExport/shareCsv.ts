import type { ShareAnchor } from '@/platform/documents';
import type { FileSystem } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';

export interface CsvFile {
  /** ASCII without spaces, because it becomes part of a URI. */
  name: string;
  text: string;
}

function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/csv-export`;
}

export function removeExportedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getExportDirectory(fileSystem));
}

/** An Android app may read the file after the sheet closes, so a later export or launch removes it. */
export async function shareCsv(
  { fileSystem, sharing }: Pick<Services, 'fileSystem' | 'sharing'>,
  { name, text }: CsvFile,
  anchor?: ShareAnchor,
): Promise<void> {
  const directory = getExportDirectory(fileSystem);
  const path = `${directory}/${name}`;
  await removeExportedFiles(fileSystem);
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeText(path, text);
  await sharing.shareFile(path, { mimeType: 'text/csv', anchor });
}
