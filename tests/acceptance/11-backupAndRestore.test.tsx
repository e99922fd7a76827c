import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import { createPractice, dumpRecords, offerDocument } from '@/tests/support/backups';
import { createTrialWorkspace } from '@/tests/support/workspace';

test('a backup restored on a fresh install has identical tables and photo bytes', async () => {
  const oldDevice = await launchApp(await createPractice());
  await openSection('Settings');
  await press('Create backup');
  await screen.findByText('Backup created');
  const [{ name, bytes }] = oldDevice.services.sharing.sharedFiles;
  const expectedRecords = await dumpRecords(oldDevice);
  screen.unmount();

  const newDevice = await launchApp(await createTrialWorkspace());
  offerDocument(newDevice.services, bytes, name);
  await openSection('Settings');
  await press('Restore from file');
  await press('Restore');
  await screen.findByText('Backup restored');

  expect(Object.keys(expectedRecords.photos)).toHaveLength(3);
  expect(await dumpRecords(newDevice)).toEqual(expectedRecords);
});
