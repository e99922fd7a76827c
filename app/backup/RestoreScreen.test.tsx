import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import {
  createPractice,
  dumpRecords,
  exportArchive,
  listCachedFiles,
  offerDocument,
} from '@/tests/support/backups';
import { suspendMethod } from '@/tests/support/suspendMethod';
import {
  createTrialWorkspace,
  createWorkspace,
  enterReadOnlyMode,
} from '@/tests/support/workspace';

const buildNames = (count) => Array.from({ length: count }, (_, index) => `Client ${index}`);

async function pickFile(preparedWorkspace, bytes) {
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Settings');
  offerDocument(workspace.services, bytes);
  await press('Restore from file');
  return workspace;
}

const exportOldArchive = async () =>
  exportArchive(await createPractice(buildNames(2), { now: '2026-01-12T08:00' }));

test('a year-old backup with 2 clients over 40 shows its date and both counts', async () => {
  await pickFile(await createPractice(buildNames(40)), await exportOldArchive());

  expect(await screen.findByText('12 January 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clients: 2 in the backup, 40 on this device')).toBeOnTheScreen();
  expect(screen.getByText(/more records than the backup/)).toBeOnTheScreen();
});

test('says when the app will be read-only afterwards', async () => {
  await pickFile(await createTrialWorkspace(), await exportOldArchive());

  expect(await screen.findByText(/will be read-only afterwards/)).toBeOnTheScreen();
});

test('continues after backing up the current data', async () => {
  const { services } = await pickFile(await createPractice(), await exportOldArchive());

  await press('Back up first');
  await press('Done');
  await press('Replace data');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toHaveLength(1);
});

test('closing the confirmation changes nothing and removes staging', async () => {
  const workspace = await pickFile(await createPractice(), await exportOldArchive());
  const expectedRecords = await dumpRecords(workspace);
  await screen.findByRole('button', { name: 'Replace data' });

  await press('Close');

  expect(await dumpRecords(workspace)).toEqual(expectedRecords);
  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('closing during the check removes staging when the check ends', async () => {
  const workspace = await createPractice();
  const resume = suspendMethod(workspace.services.archiver, 'extractEntries');
  await pickFile(workspace, await exportOldArchive());
  await screen.findByRole('progressbar', { name: 'Unpacking' });

  await press('Close');
  await resume();

  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('cannot be closed while it replaces the data', async () => {
  const { services } = await pickFile(await createPractice(), await exportOldArchive());
  await screen.findByRole('button', { name: 'Replace data' });
  const resume = suspendMethod(services.fileSystem, 'move');

  await press('Replace data');

  expect(screen.getByText('Restoring your records')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  await resume();
});

test('applies the backup’s language without a restart', async () => {
  const source = await createWorkspace({ locale: { languageCodes: ['de'] } });
  await pickFile(await createWorkspace(), await exportArchive(source));

  await press('Restore');

  expect(await screen.findByText('Ihre Daten sind zurück')).toBeOnTheScreen();
});

test('closes a client that was open', async () => {
  const { services } = await launchApp(await createPractice(['Lea Brandt']));
  await openSection('Clients');
  await press(/^Lea Brandt/);
  await openSection('Settings');
  offerDocument(services, await exportOldArchive());

  await press('Restore from file');
  await press('Replace data');
  await press('Done');
  await openSection('Clients');

  expect(screen.getByRole('button', { name: /^Client 0/ })).toBeOnTheScreen();
});

test('a bad file shows the standard message and its cause', async () => {
  await pickFile(await createPractice(), new Uint8Array());

  expect(
    await screen.findByText('Backup file is damaged or from a newer version'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
});

test('read-only mode opens the Paywall in place of the picker', async () => {
  const workspace = await createPractice();
  await enterReadOnlyMode(workspace);

  await pickFile(workspace, await exportOldArchive());

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('a database that opened but has damaged pages leads to the recovery screen', async () => {
  const workspace = await createPractice();
  const [[rootPage, pageBytes]] = await workspace.database.runExclusive(({ executeQuery }) =>
    executeQuery(
      "select rootpage, page_size from sqlite_schema, pragma_page_size where name = 'face_marks'",
    ),
  );
  const { databaseDriver } = workspace.services;
  databaseDriver.replaceMain(
    databaseDriver.exportMain().fill(0xff, (rootPage - 1) * pageBytes, rootPage * pageBytes),
  );
  await pickFile(workspace, await exportOldArchive());

  await press('Replace data');

  expect(await screen.findByText('Your records did not open')).toBeOnTheScreen();
});
