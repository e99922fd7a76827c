import { screen } from '@testing-library/react-native';

import { SCHEMA_VERSION } from '@/lib/database/migrate';
import { closeWorkspace } from '@/lib/workspace';
import { press, renderApp } from '@/tests/support/app';
import { createPractice, encodeText, exportArchive, offerDocument } from '@/tests/support/backups';
import { createWorkspace } from '@/tests/support/workspace';

async function launchDamagedDevice() {
  const workspace = await createPractice(['Lea Brandt']);
  await closeWorkspace(workspace);
  const { services } = workspace;
  const intactBytes = services.databaseDriver.exportMain();
  services.databaseDriver.replaceMain(encodeText('damaged'.repeat(1000)));
  await renderApp(services);
  await screen.findByText('Your records did not open');
  return { services, intactBytes };
}

test('Try again opens a database that has become readable', async () => {
  const { services, intactBytes } = await launchDamagedDevice();
  services.databaseDriver.replaceMain(intactBytes);

  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});

test('restores from a file and opens the app', async () => {
  const { services } = await launchDamagedDevice();
  offerDocument(services, await exportArchive(await createPractice(['Anna Schneider'])));

  await press('Restore from file');
  await press('Restore');
  await press('Done');

  expect(await screen.findByText('Anna Schneider')).toBeOnTheScreen();
});

test('closing a refused file returns to the recovery screen', async () => {
  const { services } = await launchDamagedDevice();
  offerDocument(services, new Uint8Array());
  await press('Restore from file');

  await press('Close');

  expect(screen.getByText('Your records did not open')).toBeOnTheScreen();
});

test('a newer schema asks for an update', async () => {
  const workspace = await createWorkspace();
  await workspace.database.runExclusive(({ executeQuery }) =>
    executeQuery(`pragma user_version = ${SCHEMA_VERSION + 1}`),
  );
  await closeWorkspace(workspace);

  await renderApp(workspace.services);

  expect(await screen.findByText('Update Glowfile')).toBeOnTheScreen();
});

test('appears when the settings cannot be read and closing the database fails too', async () => {
  const workspace = await createWorkspace();
  await closeWorkspace(workspace);
  const { databaseDriver } = workspace.services;
  const connection = await databaseDriver.openMain();
  const rejectCall = () => Promise.reject(new Error('disk I/O error'));
  jest.spyOn(databaseDriver, 'openMain').mockResolvedValue({
    ...connection,
    executeQuery: (sql, parameters) =>
      /^select .*"theme"/.test(sql) ? rejectCall() : connection.executeQuery(sql, parameters),
    close: rejectCall,
  });

  await renderApp(workspace.services);

  expect(screen.getByText('Your records did not open')).toBeOnTheScreen();
});
