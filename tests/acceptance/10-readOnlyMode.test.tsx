import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import { addClient } from '@/tests/support/records';
import { createTrialWorkspace, dumpTables, enterReadOnlyMode } from '@/tests/support/workspace';

async function openClientAfterTrial() {
  const preparedWorkspace = await createTrialWorkspace();
  await addClient(preparedWorkspace, { fullName: 'Marta Nowak', contraindications: 'Pregnancy' });
  await enterReadOnlyMode(preparedWorkspace);
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Clients');
  await press(/^Marta Nowak/);
  return workspace;
}

test('after the trial, a client is still visible', async () => {
  await openClientAfterTrial();

  expect(await screen.findByText(/Pregnancy/)).toBeOnTheScreen();
});

test('after the trial, Edit shows the Paywall and changes nothing', async () => {
  const workspace = await openClientAfterTrial();
  const tables = await dumpTables(workspace);

  await press('Edit client');

  expect(await screen.findByText(/Glowfile is read-only for now/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
  expect(await dumpTables(workspace)).toEqual(tables);
});
