import { screen } from '@testing-library/react-native';

import { launchApp, openSection, typeText } from '@/tests/support/app';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

test('searching "600111" lists the client with the phone "+48 600 111 222"', async () => {
  const workspace = await createWorkspace();
  await addClient(workspace, { fullName: 'Marta Nowak', phone: '+48 600 111 222' });
  await addClient(workspace, { fullName: 'Zofia Wójcik', phone: '+48 512 555 016' });
  await launchApp(workspace);
  await openSection('Clients');
  await screen.findByText('Zofia Wójcik');

  await typeText('Name, phone, e-mail or lot', '600111');

  expect(screen.getByText('Marta Nowak')).toBeOnTheScreen();
  expect(screen.queryByText('Zofia Wójcik')).toBeNull();
});
