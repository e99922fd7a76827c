import { act, screen } from '@testing-library/react-native';

import { flushUpdates, launchApp, openSection, press } from '@/tests/support/app';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

const PRICES_BY_START = {
  '2025-06-02T10:00': 500_00,
  '2027-01-05T10:00': 100_00,
  '2027-01-11T10:00': 50_00,
  '2027-01-12T07:00': 80_00,
};

let workspace;

function findTotal(amountText) {
  return screen.findByLabelText(`Total: ${amountText}`);
}

beforeEach(async () => {
  const preparedWorkspace = await createWorkspace({ now: '2027-01-12T08:00' });
  for (const [startAt, priceMinor] of Object.entries(PRICES_BY_START)) {
    await addVisit(preparedWorkspace, { startAt, priceMinor, status: 'completed' });
  }
  workspace = await launchApp(preparedWorkspace);
  await openSection('Income');
});

test.each([
  ['Today', '€80'],
  ['Month', '€230'],
])('%s shows a total of %s', async (periodName, expectedText) => {
  await press(periodName, 'radio');

  expect(await findTotal(expectedText)).toBeOnTheScreen();
});

test('the previous period is last week', async () => {
  await press('Previous period');

  expect(await findTotal('€100')).toBeOnTheScreen();
});

test('a period without completed visits says so', async () => {
  await press('Next period');

  expect(await screen.findByText('No completed visits in this period')).toBeOnTheScreen();
});

test('the change against the previous period is shown', async () => {
  expect(await screen.findByLabelText('30% more than the previous period')).toHaveTextContent(
    /30%/,
  );
});

test('a week in progress names the days of last week that it is compared with', async () => {
  expect(await screen.findByText('4 Jan – 5 Jan')).toBeOnTheScreen();
});

test('the chart has a text with the income of each day', async () => {
  expect(
    await screen.findByLabelText(/^Income by day\. Mon,? 11 Jan: €50; Tue,? 12 Jan: €80$/),
  ).toBeOnTheScreen();
});

test('the breakdown lists each procedure with its count and total', async () => {
  expect(await screen.findByLabelText('Chemical peel, 2 visits, €130')).toBeOnTheScreen();
});

test('two days tapped in reverse order select the range between them', async () => {
  await press('Custom', 'radio');

  await press(/ 11 January 2027/, 'radio');
  await press(/ 5 January 2027/, 'radio');
  await press('OK');

  expect(await findTotal('€150')).toBeOnTheScreen();
});

test('cancelling the calendar keeps the period', async () => {
  await press('Custom', 'radio');

  await press('Cancel');

  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('All time covers every completed visit', async () => {
  await press('Custom', 'radio');

  await press('All time');

  expect(await findTotal('€730')).toBeOnTheScreen();
});

test('Today moves on at midnight', async () => {
  await press('Today', 'radio');

  act(() => workspace.services.clock.setNow(toInstant('2027-01-13T00:00')));
  await flushUpdates();

  expect(await screen.findByText(/^Wed,? 13 Jan$/)).toBeOnTheScreen();
});
