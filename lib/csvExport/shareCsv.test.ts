import { createNodeServices } from '@/dev/standIns/nodeServices';
import { shareCsv } from '@/lib/csvExport/shareCsv';

test('the file is shared as CSV', async () => {
  const services = await createNodeServices();
  await shareCsv(services, { name: 'clients.csv', text: 'A' });
  expect(services.sharing.sharedFiles).toEqual([
    { name: 'clients.csv', mimeType: 'text/csv', bytes: new TextEncoder().encode('A') },
  ]);
});

test('an export removes the file of the previous one', async () => {
  const services = await createNodeServices();
  await shareCsv(services, { name: 'first.csv', text: 'A' });
  await shareCsv(services, { name: 'second.csv', text: 'B' });
  const csvPaths = [...services.fileSystem.entries.keys()].filter((path) => path.endsWith('.csv'));
  expect(csvPaths).toEqual([expect.stringMatching(/second\.csv$/)]);
});
