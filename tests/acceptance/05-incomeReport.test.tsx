import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

test('this week’s income is the sum of its two completed visits', async () => {
  const workspace = await createWorkspace({ now: '2027-01-14T18:00' });
  await addVisit(workspace, {
    startAt: '2027-01-11T10:00',
    priceMinor: 50_00,
    status: 'completed',
  });
  await addVisit(workspace, {
    startAt: '2027-01-12T10:00',
    priceMinor: 80_00,
    status: 'completed',
  });
  await addVisit(workspace, {
    startAt: '2027-01-13T10:00',
    priceMinor: 30_00,
    status: 'cancelled',
  });
  await launchApp(workspace);

  await openSection('Income');
  await press('Week', 'radio');

  expect(await screen.findByLabelText('Total: €130')).toHaveTextContent('€130');
  expect(screen.getByText('2 completed visits')).toBeOnTheScreen();
});
