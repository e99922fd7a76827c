import { zipSync } from 'fflate';

import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from '@/lib/backup/archiveLayout';
import { getFailure, stageArchive } from '@/tests/support/backups';
import { createWorkspace } from '@/tests/support/workspace';

const buildEntry = (path, sizeBytes) => ({ path, sizeBytes, isDirectory: false });

test.each([
  ['size', () => [buildEntry('manifest.json', 1), buildEntry('db.sqlite', MAX_ARCHIVE_BYTES)]],
  [
    'entry count',
    () => Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => buildEntry(`${index}`, 1)),
  ],
])('an archive whose declared %s is past the limit is not extracted', async (_, buildEntries) => {
  const { services } = await createWorkspace();
  jest.spyOn(services.archiver, 'listEntries').mockResolvedValue(buildEntries());
  const extractEntries = jest.spyOn(services.archiver, 'extractEntries');

  const failure = await getFailure(stageArchive(services, zipSync({})));

  expect(failure).toEqual({ kind: 'badFile', defect: 'oversizedArchive' });
  expect(extractEntries).not.toHaveBeenCalled();
});
