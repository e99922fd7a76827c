import { unzipSync, zipSync } from 'fflate';

import { createBackup } from '@/lib/backup/createBackup';
import { classifyFailure } from '@/lib/backup/failures';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { stageBackup } from '@/lib/backup/stageBackup';
import { getPhotoDirectory } from '@/lib/storagePaths';
import { addClient, addFaceMap, addPhoto, addVisit } from '@/tests/support/records';
import { createWorkspace, dumpTables } from '@/tests/support/workspace';

/** Gives each name a client with an allergy, a visit, a face map and a photo. */
export async function addPractice(workspace, names = ['Marta Nowak', 'Ірина Ґудзь', 'Jörg Öhler']) {
  const clientIds = [];
  for (const fullName of names) {
    const allergies = [{ substance: 'Lidocaine', details: 'Swelling' }];
    const clientId = await addClient(workspace, { fullName, allergies });
    const visitId = await addVisit(workspace, { clientId, noteBefore: `"${fullName}'s"\nnote` });
    await addFaceMap(workspace, { visitId, marks: [{ x: 1 / 3, y: 0.1 + 0.2 }] });
    await addPhoto(workspace, { clientId, visitId, phase: 'before' });
    clientIds.push(clientId);
  }
  return clientIds;
}

export async function createPractice(names?, options?) {
  const workspace = await createWorkspace(options);
  await addPractice(workspace, names);
  return workspace;
}

/** Creates a backup and returns the bytes of its zip file. */
export async function exportArchive(workspace) {
  const { archivePath } = await createBackup(workspace);
  return workspace.services.fileSystem.readBytes(archivePath);
}

export function offerDocument({ documentPicker }, bytes, name = 'glowfile-backup.zip') {
  documentPicker.nextDocument = { name, bytes };
}

export function pickArchive(services, bytes, name?) {
  offerDocument(services, bytes, name);
  return services.documentPicker.pickDocument();
}

export async function stageArchive(services, bytes, name?) {
  return stageBackup(services, await pickArchive(services, bytes, name));
}

export async function restoreArchive(workspace, bytes, name?) {
  await restoreBackup(workspace, await stageArchive(workspace.services, bytes, name));
}

/** Resolves to the failure that a screen would show for `promise`, or null if it succeeds. */
export function getFailure(promise) {
  return promise.then(() => null, classifyFailure);
}

/** Zips the files again with `changes` applied; null removes an entry. */
export function editArchive(archive, changes) {
  const files = Object.entries({ ...unzipSync(archive), ...changes });
  return zipSync(Object.fromEntries(files.filter(([, content]) => content !== null)));
}

export function encodeText(text) {
  return Uint8Array.from(new TextEncoder().encode(text));
}

export function readManifest(archive) {
  return JSON.parse(new TextDecoder().decode(unzipSync(archive)['manifest.json']));
}

export function editManifest(archive, changes) {
  const text = JSON.stringify({ ...readManifest(archive), ...changes });
  return editArchive(archive, { 'manifest.json': encodeText(text) });
}

export function listPhotoEntries(archive) {
  return Object.keys(unzipSync(archive)).filter((path) => /^photos\/./.test(path));
}

/** The bytes of every file under `directory`, as hexadecimal text by relative path. */
export function dumpFiles({ entries }, directory) {
  return Object.fromEntries(
    [...entries]
      .filter(([path, content]) => content !== null && path.startsWith(`${directory}/`))
      .map(([path, content]) => [
        path.slice(directory.length + 1),
        Buffer.from(content).toString('hex'),
      ]),
  );
}

export function dumpPhotos({ fileSystem }) {
  return dumpFiles(fileSystem, getPhotoDirectory(fileSystem));
}

export function listCachedFiles({ fileSystem }) {
  return Object.keys(dumpFiles(fileSystem, fileSystem.cacheDirectory));
}

/** What a backup carries: every photo's bytes, and every table but the device's own two. */
export async function dumpRecords(workspace) {
  const tables = await dumpTables(workspace);
  delete tables.device_state;
  delete tables.entitlement_cache;
  return { tables, photos: dumpPhotos(workspace.services) };
}

export async function setFreeBytes(fileSystem, freeBytes) {
  fileSystem.capacityBytes += freeBytes - (await fileSystem.getFreeBytes());
}

/** Leaves the main database readable, with an index that disagrees with its table. */
export function damageIndex({ database }) {
  return database.runExclusive(async ({ executeQuery }) => {
    await executeQuery('create index damaged_index on clients (full_name)');
    await executeQuery('pragma writable_schema = on');
    await executeQuery(
      "update sqlite_schema set sql = replace(sql, 'full_name', 'id') where name = 'damaged_index'",
    );
    await executeQuery('pragma writable_schema = reset');
  });
}
