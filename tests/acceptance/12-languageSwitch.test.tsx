import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press, selectMenuItem } from '@/tests/support/app';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

beforeEach(async () => {
  const workspace = await createWorkspace({ now: '2027-03-09T08:00' });
  await addVisit(workspace, {
    startAt: '2027-03-08T10:00',
    priceMinor: 1_250_50,
    status: 'completed',
  });
  await launchApp(workspace);
  // Mounts Income in English, so that the switch has to update an existing screen.
  await openSection('Income');

  await openSection('Settings');
  await selectMenuItem('Language: English', 'Deutsch');
});

test('the section names are German without a restart', () => {
  const tabNames = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

  expect(tabNames).toEqual(['Termine', 'Kunden', 'Leistungen', 'Umsatz', 'Einstellungen']);
});

test('the labels of Settings are German', () => {
  expect(screen.getByRole('button', { name: 'Sprache: Deutsch' })).toBeOnTheScreen();
});

test('the dates of the schedule are German', async () => {
  await openSection('Termine');

  expect(await screen.findByRole('radio', { name: 'Dienstag, 9. März 2027' })).toBeChecked();
});

test('the dates and amounts of the income report are German', async () => {
  await openSection('Umsatz');

  expect(await screen.findByText('8. März – 14. März')).toBeOnTheScreen();
  expect(screen.getByLabelText('Summe: 1.250,50 €')).toBeOnTheScreen();
});

test('the calendar of a custom income period is German', async () => {
  await openSection('Umsatz');
  await press('Von–bis', 'radio');

  expect(await screen.findByText('März 2027')).toBeOnTheScreen();
});
