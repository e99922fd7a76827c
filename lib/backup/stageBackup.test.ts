import { unzipSync, zipSync } from 'fflate';
import initSqlJs from 'sql.js';

import { MAX_ARCHIVE_BYTES } from '@/lib/backup/archiveLayout';
import { FREE_SPACE_MARGIN_BYTES } from '@/lib/freeSpace';
import { discardStagedBackup, stageBackup } from '@/lib/backup/stageBackup';
import { SCHEMA_VERSION } from '@/lib/database/migrate';
import {
  createPractice,
  dumpRecords,
  editArchive,
  editManifest,
  encodeText,
  exportArchive,
  getFailure,
  listCachedFiles,
  listPhotoEntries,
  pickArchive,
  restoreArchive,
  setFreeBytes,
  stageArchive,
} from '@/tests/support/backups';
import { createJpegBytes } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const PAGE_BYTES = 4096;

let archive;
let sourceRecords;
let sqlJs;

beforeAll(async () => {
  const source = await createPractice();
  archive = await exportArchive(source);
  sourceRecords = await dumpRecords(source);
  sqlJs = await initSqlJs();
});

function editDatabase(sql) {
  const database = new sqlJs.Database(unzipSync(archive)['db.sqlite']);
  database.exec(sql);
  return editArchive(archive, { 'db.sqlite': database.export() });
}

function overwriteDatabasePages() {
  const bytes = unzipSync(archive)['db.sqlite'].fill(0xff, 2 * PAGE_BYTES, 6 * PAGE_BYTES);
  return editArchive(archive, { 'db.sqlite': bytes });
}

function flipPhotoBit() {
  const files = unzipSync(archive);
  const storedArchive = zipSync(files, { level: 0 });
  const photoOffset = Buffer.from(storedArchive).indexOf(files[listPhotoEntries(archive)[0]]);
  storedArchive[photoOffset + 4] ^= 1;
  return storedArchive;
}

function encloseFiles(directoryName) {
  const files = Object.entries(unzipSync(archive));
  return Object.fromEntries(files.map(([path, content]) => [`${directoryName}/${path}`, content]));
}

const addEntry = (path) => editArchive(archive, { [path]: createJpegBytes() });
const removeEntry = (path) => editArchive(archive, { [path]: null });
const replaceEntry = (path, text) => editArchive(archive, { [path]: encodeText(text) });
const setPhotoPath = (path) =>
  editDatabase(`update photos set file_path = '${path}' where rowid = 1`);

test.each([
  ['an empty file', 'emptyFile', () => new Uint8Array()],
  ['a file that is not a zip', 'unreadableArchive', () => encodeText('Name,Phone\n'.repeat(20))],
  ['a truncated zip', 'unreadableArchive', () => archive.slice(0, archive.length - 100)],
  ['a zip without entries', 'missingManifest', () => zipSync({})],
  ['a missing manifest', 'missingManifest', () => removeEntry('manifest.json')],
  [
    'two enclosed backups',
    'missingManifest',
    () => zipSync({ ...encloseFiles('a'), ...encloseFiles('b') }),
  ],
  ['a manifest that is not JSON', 'invalidManifest', () => replaceEntry('manifest.json', '{')],
  [
    'another app’s manifest',
    'invalidManifest',
    () => replaceEntry('manifest.json', '{"name":"x"}'),
  ],
  ['an invalid date', 'invalidManifest', () => editManifest(archive, { createdAt: 'yesterday' })],
  ['version 0', 'invalidManifest', () => editManifest(archive, { schemaVersion: 0 })],
  [
    'a newer version',
    'newerVersion',
    () => editManifest(archive, { schemaVersion: SCHEMA_VERSION + 1, clientCount: null }),
  ],
  ['a wrong client count', 'countMismatch', () => editManifest(archive, { clientCount: 4 })],
  ['a wrong photo count', 'countMismatch', () => editManifest(archive, { photoCount: 2 })],
  ['a missing database', 'damagedDatabase', () => removeEntry('db.sqlite')],
  ['a database that is text', 'damagedDatabase', () => replaceEntry('db.sqlite', 'x'.repeat(5000))],
  ['overwritten database pages', 'damagedDatabase', overwriteDatabasePages],
  [
    'a database version unlike the manifest’s',
    'damagedDatabase',
    () => editDatabase('pragma user_version = 99'),
  ],
  ['a missing table', 'damagedDatabase', () => editDatabase('drop table allergies')],
  [
    'a missing column',
    'damagedDatabase',
    () => editDatabase('alter table visits drop column note_after'),
  ],
  [
    'a visit without its client',
    'damagedDatabase',
    () => editDatabase('delete from clients where rowid = 1'),
  ],
  [
    'a value outside its constraint',
    'damagedDatabase',
    () => editDatabase('pragma ignore_check_constraints = on; update visits set price_minor = -1'),
  ],
  ['no settings row', 'damagedDatabase', () => editDatabase('delete from settings')],
  [
    'an invalid trial start',
    'damagedDatabase',
    () => editDatabase("update settings set trial_started_at = 'never'"),
  ],
  ['a missing photo', 'missingPhoto', () => removeEntry(listPhotoEntries(archive)[0])],
  ['a photo that fails its checksum', 'corruptEntry', flipPhotoBit],
  ['an entry above the photo directory', 'unsafePath', () => addEntry('photos/../../a.jpg')],
  ['an absolute entry', 'unsafePath', () => addEntry('/a.jpg')],
  ['an entry with backslashes', 'unsafePath', () => addEntry('photos\\..\\a.jpg')],
  ['a stored path in another directory', 'unsafePath', () => setPhotoPath('SQLite/glowfile.db')],
  ['a stored path with dot segments', 'unsafePath', () => setPhotoPath('records/photos/../a.jpg')],
  ['a stored path that is the parent', 'unsafePath', () => setPhotoPath('records/photos/..')],
])('%s is refused as %s, with data unchanged and staging removed', async (_, defect, buildFile) => {
  const workspace = await createPractice(['Lea Brandt']);
  const expectedRecords = await dumpRecords(workspace);

  const failure = await getFailure(restoreArchive(workspace, buildFile()));

  expect(failure).toEqual({ kind: 'badFile', defect });
  expect(await dumpRecords(workspace)).toEqual(expectedRecords);
  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('a file past the size limit is not copied', async () => {
  const { services } = await createWorkspace();
  const document = { ...(await pickArchive(services, archive)), sizeBytes: MAX_ARCHIVE_BYTES + 1 };
  const copyFromUri = jest.spyOn(services.fileSystem, 'copyFromUri');

  const failure = await getFailure(stageBackup(services, document));

  expect(failure).toEqual({ kind: 'badFile', defect: 'oversizedArchive' });
  expect(copyFromUri).not.toHaveBeenCalled();
});

test('an archive that would not fit when extracted reports the missing space', async () => {
  const { services } = await createWorkspace();
  await setFreeBytes(services.fileSystem, FREE_SPACE_MARGIN_BYTES + 2 * archive.length);

  const failure = await getFailure(stageArchive(services, archive));

  const extractedBytes = Object.values(unzipSync(archive)).reduce(
    (sum, file) => sum + file.length,
    0,
  );
  expect(failure).toEqual({ kind: 'storageFull', missingBytes: extractedBytes });
});

test('a disk that fills on the second of three photos is reported, with data unchanged', async () => {
  const workspace = await createPractice(['Lea Brandt']);
  const expectedRecords = await dumpRecords(workspace);
  const { fileSystem } = workspace.services;
  const { writeBytes } = fileSystem;
  fileSystem.writeBytes = async (path, bytes) => {
    if (path.endsWith(listPhotoEntries(archive)[1])) await setFreeBytes(fileSystem, 0);
    await writeBytes(path, bytes);
  };

  const failure = await getFailure(restoreArchive(workspace, archive));

  expect(failure).toEqual({ kind: 'storageFull', missingBytes: null });
  expect(await dumpRecords(workspace)).toEqual(expectedRecords);
  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('a photo that extraction left short is refused', async () => {
  const { services } = await createWorkspace();
  const { writeBytes } = services.fileSystem;
  services.fileSystem.writeBytes = (path, bytes) =>
    writeBytes(path, path.endsWith('.jpg') ? bytes.slice(1) : bytes);

  expect(await getFailure(stageArchive(services, archive))).toEqual({
    kind: 'badFile',
    defect: 'corruptEntry',
  });
});

test.each([
  ['renamed', () => archive],
  [
    'zipped again by Finder',
    () =>
      zipSync({
        ...encloseFiles('glowfile-backup 2'),
        'glowfile-backup 2/.DS_Store': encodeText('x'),
        'glowfile-backup 2/photos/.DS_Store': encodeText('x'),
        '__MACOSX/glowfile-backup 2/._manifest.json': encodeText('x'),
      }),
  ],
  [
    'zipped again by Explorer',
    () =>
      zipSync({
        ...encloseFiles('Копія (100%)'),
        'Копія (100%)/photos/Thumbs.db': encodeText('x'),
      }),
  ],
])('a backup that was %s restores like the original', async (_, buildFile) => {
  const workspace = await createWorkspace();

  await restoreArchive(workspace, buildFile(), 'Meine Kartei.bak');

  expect(await dumpRecords(workspace)).toEqual(sourceRecords);
});

test('extraction names three paths however many photos there are', async () => {
  const { services } = await createWorkspace();
  const extractEntries = jest.spyOn(services.archiver, 'extractEntries');

  await stageArchive(services, archive);

  expect(extractEntries.mock.calls[0][2]).toEqual(['manifest.json', 'db.sqlite', 'photos']);
});

test('discarding a staged backup removes its files', async () => {
  const { services } = await createWorkspace();

  await discardStagedBackup(services, await stageArchive(services, archive));

  expect(listCachedFiles(services)).toEqual([]);
});
