import { screen } from '@testing-library/react-native';

import { clients } from '@/lib/database/schema';
import { launchApp, openSection, press } from '@/tests/support/app';
import { addClient } from '@/tests/support/records';
import { createTrialWorkspace } from '@/tests/support/workspace';

async function pressAddInTrial(clientCount) {
  const preparedWorkspace = await createTrialWorkspace();
  for (let index = 0; index < clientCount; index += 1) await addClient(preparedWorkspace);
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Clients');
  await press('Add client');
  return workspace;
}

test('in a trial with 5 clients, "+" shows the Paywall and creates no client', async () => {
  const workspace = await pressAddInTrial(5);

  expect(await screen.findByText(/The free trial holds 5 clients/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
  expect(await workspace.database.orm.$count(clients)).toBe(5);
});

test('in a trial with 4 clients, "+" opens the form', async () => {
  await pressAddInTrial(4);

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});
