import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press, typeText } from '@/tests/support/app';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

beforeEach(async () => {
  const workspace = await createWorkspace();
  await addVisit(workspace, {
    procedureName: 'Chemical peel',
    priceMinor: 60_00,
    status: 'completed',
  });
  await launchApp(workspace);

  await openSection('Procedures');
  await press(/^Chemical peel, /);
  await typeText('Price', '75');
  await press('Save procedure');
  await screen.findByRole('button', { name: /^Chemical peel, .*€75$/ });
});

test('a completed visit still shows 60 after its procedure’s price changes to 75', async () => {
  await openSection('Schedule');
  await press(/^10:00.*Marta Nowak/);

  expect(await screen.findByText('Price')).toBeOnTheScreen();
  expect(screen.getByText('€60')).toBeOnTheScreen();
});

test('the income is unchanged after the procedure’s price changes', async () => {
  await openSection('Income');

  expect(await screen.findByLabelText('Total: €60')).toBeOnTheScreen();
});
