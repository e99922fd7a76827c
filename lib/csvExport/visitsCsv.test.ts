import { buildVisitsCsv } from '@/lib/csvExport/visitsCsv';
import { updateAppearance } from '@/lib/settings/settings';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function exportRows(workspace) {
  const { text } = await buildVisitsCsv(workspace, JANUARY);
  return text.split('\r\n').slice(1, -1);
}

test.each([
  ['en', '2027-01-12,10:00,Marta Nowak,Peel,45,1250.05,EUR'],
  ['uk', '2027-01-12;10:00;Marta Nowak;Peel;45;1250,05;EUR'],
  ['pl', '2027-01-12;10:00;Marta Nowak;Peel;45;1250,05;EUR'],
  ['de', '2027-01-12;10:00;Marta Nowak;Peel;45;1250,05;EUR'],
])('a visit in %s has the delimiter and decimal mark of its Excel', async (language, row) => {
  const workspace = await createWorkspace({ locale: { currencyCode: 'EUR' } });
  await updateAppearance(workspace, { language });
  await addVisit(workspace, {
    status: 'completed',
    procedureNameSnapshot: 'Peel',
    durationMin: 45,
    priceMinor: 125_005,
  });
  expect(await exportRows(workspace)).toEqual([row]);
});

test('only the completed visits of the period are exported, in order', async () => {
  const workspace = await createWorkspace();
  for (const [startAt, status] of [
    ['2027-01-31T23:45', 'completed'],
    ['2027-01-01T00:00', 'completed'],
    ['2027-02-01T00:00', 'completed'],
    ['2027-01-10T10:00', 'planned'],
    ['2027-01-11T10:00', 'cancelled'],
  ]) {
    await addVisit(workspace, { startAt, status });
  }
  const dates = (await exportRows(workspace)).map((row) => row.split(',')[0]);
  expect(dates).toEqual(['2027-01-01', '2027-01-31']);
});

test('a free visit is exported as zero', async () => {
  const workspace = await createWorkspace();
  await addVisit(workspace, { status: 'completed', priceMinor: 0 });
  expect(await exportRows(workspace)).toEqual([expect.stringContaining(',0.00,')]);
});

test('names that look like formulas stay text', async () => {
  const workspace = await createWorkspace();
  const clientId = await addClient(workspace, { fullName: '=A1' });
  await addVisit(workspace, { clientId, status: 'completed', procedureNameSnapshot: '+Mask' });
  expect(await exportRows(workspace)).toEqual([expect.stringContaining(",'=A1,'+Mask,")]);
});

test('a period without completed visits gets a message in place of an empty file', async () => {
  await expect(buildVisitsCsv(await createWorkspace(), JANUARY)).rejects.toMatchObject({
    messageKey: 'csvExport.noVisits',
  });
});
