import { fireEvent, screen } from '@testing-library/react-native';

import { loadKnownClients } from '@/lib/clientImport/importClients';
import { shareCsv } from '@/lib/csvExport/shareCsv';
import { flushUpdates, launchApp, openSection, press, selectMenuItem } from '@/tests/support/app';
import { encodeLines, readClientListFixture } from '@/tests/support/clientLists';
import { addClient, addVisit } from '@/tests/support/records';
import {
  createTrialWorkspace,
  createWorkspace,
  enterReadOnlyMode,
} from '@/tests/support/workspace';

const SEVEN_CLIENTS = ['Name', 'Ada', 'Bea', 'Cora', 'Dora', 'Eva', 'Fay', 'Gia'];

/** Launches the app and picks a file. Returns the workspace of the running app. */
async function pickFile(preparedWorkspace, bytes) {
  const workspace = await launchApp(preparedWorkspace);
  workspace.services.documentPicker.nextDocument = bytes && { name: 'clients.csv', bytes };
  await openSection('Settings');
  await press('Import clients');
  await press('Choose file');
  return workspace;
}

async function listClientNames(workspace) {
  return (await loadKnownClients(workspace)).map(({ fullName }) => fullName).sort();
}

describe('import', () => {
  test('a deselected row is not imported', async () => {
    const workspace = await pickFile(await createWorkspace(), readClientListFixture('clients.csv'));
    await press(/^Jörg Öhler/, 'checkbox');
    await press('Import 2 clients');
    expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
    expect(await listClientNames(workspace)).toEqual(['Marta Nowak', 'Ірина Ґудзь']);
  });

  test('a double tap on Import adds each client once', async () => {
    const workspace = await pickFile(await createWorkspace(), encodeLines(['Name', 'Ada']));
    const button = await screen.findByRole('button', { name: 'Import 1 client' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(await listClientNames(workspace)).toEqual(['Ada']);
  });

  test('cancelling the picker stays on the first step', async () => {
    await pickFile(await createWorkspace(), null);
    expect(screen.getByText('Bring your client list')).toBeOnTheScreen();
  });

  test('invalid bytes lead to the encoding selector, and the right choice to the names', async () => {
    await pickFile(await createWorkspace(), readClientListFixture('excel-uk-windows-1251.csv'));
    expect(await screen.findByText(/not UTF-8 text/)).toBeOnTheScreen();
    await selectMenuItem('Encoding: UTF-8', 'Windows-1251 (Ukrainian)');
    expect(await screen.findByText('Євгенія Коваль')).toBeOnTheScreen();
  });

  test('the columns that are left out are listed', async () => {
    await pickFile(await createWorkspace(), encodeLines(['Name,City,Points', 'Ada,Bonn,3']));
    expect(await screen.findByText('Left out: City, Points')).toBeOnTheScreen();
  });

  test('a column can be mapped to allergies', async () => {
    const bytes = encodeLines(['Name,Careful', 'Ada,Latex']);
    const workspace = await pickFile(await createWorkspace(), bytes);
    await press('Columns: 1 of 2');
    await selectMenuItem('Careful: Leave out', 'Allergies');
    await screen.findByRole('checkbox', { name: /Latex/ });
    await press('Import 1 client');
    expect(await loadKnownClients(workspace)).toMatchObject([
      { allergies: [{ substance: 'Latex' }] },
    ]);
  });

  test('ambiguous dates hold the import until their order is chosen', async () => {
    const bytes = encodeLines(['Name,Birthday', 'Ada,03/04/1990']);
    const workspace = await pickFile(await createWorkspace(), bytes);
    expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeDisabled();
    await press(/^(4 March|March 4)$/, 'radio');
    await screen.findByRole('checkbox', { name: /Mar/ });
    await press('Import 1 client');
    expect(await loadKnownClients(workspace)).toMatchObject([{ birthDate: '1990-03-04' }]);
  });

  test('the review names an allergy that only a skipped duplicate has', async () => {
    const workspace = await createWorkspace();
    await addClient(workspace, { fullName: 'Ada' });
    await pickFile(workspace, encodeLines(['Name,Allergies', 'Ada,Latex']));
    await press(/^1 skipped duplicate has an allergy/);
    expect(await screen.findByText('Not on that client’s record: Latex')).toBeOnTheScreen();
  });

  test('a rejected row is shown with its number', async () => {
    await pickFile(await createWorkspace(), encodeLines(['Name,Phone', 'Ada,', ',600111222']));
    await press('Rejected 1', 'radio');
    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the review', async () => {
    const workspace = await pickFile(await createWorkspace(), encodeLines(['Name', 'Ada']));
    await workspace.database.runExclusive(({ executeQuery }) =>
      executeQuery('pragma query_only = on'),
    );
    await press('Import 1 client');
    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 client' })).toBeEnabled();
  });

  test('a trial imports the clients that the user selects up to its limit', async () => {
    const workspace = await pickFile(await createTrialWorkspace(), encodeLines(SEVEN_CLIENTS));
    await press(/^Ada/, 'checkbox');
    await press(/^Gia/, 'checkbox');
    await press('Import 5 clients');
    expect(await listClientNames(workspace)).toEqual(['Bea', 'Cora', 'Dora', 'Eva', 'Gia']);
  });

  test('subscribing from the review selects the whole list', async () => {
    await pickFile(await createTrialWorkspace(), encodeLines(SEVEN_CLIENTS));
    await press(/^The free trial has room for 5/);
    await press('Subscribe');
    await press('Continue');
    expect(await screen.findByRole('button', { name: 'Import 7 clients' })).toBeEnabled();
  });
});

describe('export', () => {
  test('clients are exported from Settings in read-only mode', async () => {
    const workspace = await createWorkspace();
    await addClient(workspace);
    await enterReadOnlyMode(workspace);
    await launchApp(workspace);
    await openSection('Settings');
    await press('Export clients');
    const [{ bytes }] = workspace.services.sharing.sharedFiles;
    expect(new TextDecoder().decode(bytes)).toContain('Marta Nowak');
  });

  test('visits are exported from Income in read-only mode', async () => {
    const workspace = await createWorkspace();
    await addVisit(workspace, { status: 'completed', startAt: '2027-01-27T07:00' });
    await enterReadOnlyMode(workspace);
    await launchApp(workspace);
    await openSection('Income');
    await press('Export visits as CSV');
    const [{ bytes }] = workspace.services.sharing.sharedFiles;
    expect(new TextDecoder().decode(bytes)).toContain('2027-01-27,07:00,Marta Nowak');
  });

  test('an export to a full disk says so', async () => {
    const workspace = await createWorkspace();
    await addClient(workspace);
    await launchApp(workspace);
    workspace.services.fileSystem.capacityBytes = 0;
    await openSection('Settings');
    await press('Export clients');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  test('a launch removes the file of an earlier export', async () => {
    const workspace = await createWorkspace();
    await shareCsv(workspace.services, { name: 'clients.csv', text: 'Marta' });
    await launchApp(workspace);
    const paths = [...workspace.services.fileSystem.entries.keys()];
    expect(paths.filter((path) => path.endsWith('.csv'))).toEqual([]);
  });
});
