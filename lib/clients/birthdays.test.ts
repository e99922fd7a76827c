import { loadUpcomingBirthdays } from '@/lib/clients/birthdays';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

async function listBirthdays(birthDates: string[], today: string) {
  const workspace = await createWorkspace();
  for (const birthDate of birthDates) await addClient(workspace, { birthDate });
  const clients = await loadUpcomingBirthdays(workspace, { today, language: 'en' });
  return clients.map(({ birthday, age }) => [birthday, age]);
}

test('lists birthdays from today to 30 days ahead', async () => {
  const birthDates = ['1990-01-11', '1990-01-12', '1990-02-11', '1990-02-12', ''];
  expect(await listBirthdays(birthDates, '2027-01-12')).toEqual([
    ['2027-01-12', 37],
    ['2027-02-11', 37],
  ]);
});

test('continues into the next year', async () => {
  expect(await listBirthdays(['1990-01-02', '1990-12-30'], '2027-12-20')).toEqual([
    ['2027-12-30', 37],
    ['2028-01-02', 38],
  ]);
});

test.each([
  ['2027-02-10', '2027-02-28', 35],
  ['2028-02-10', '2028-02-29', 36],
])('on %s, a birth on 29 February is listed for %s', async (today, expectedDate, expectedAge) => {
  expect(await listBirthdays(['1992-02-29'], today)).toEqual([[expectedDate, expectedAge]]);
});
