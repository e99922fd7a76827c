import { screen } from '@testing-library/react-native';

import { createClient } from '@/lib/clients/clients';
import { launchApp, openSection, press } from '@/tests/support/app';
import { createPractice, damageIndex, setFreeBytes } from '@/tests/support/backups';
import { buildClientValues } from '@/tests/support/records';
import { suspendMethod } from '@/tests/support/suspendMethod';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

async function openSettings(preparedWorkspace) {
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Settings');
  return workspace;
}

describe('Backup', () => {
  test('Settings shows the date and size afterwards, in read-only mode too', async () => {
    const workspace = await createPractice();
    await enterReadOnlyMode(workspace);
    await openSettings(workspace);

    await press('Create backup');
    await press('Done');

    expect(await screen.findByText('Last created 27 Jan 2027, 0.1 MB')).toBeOnTheScreen();
  });

  test('cannot be closed while it runs', async () => {
    const { services } = await openSettings(await createPractice());
    const resume = suspendMethod(services.archiver, 'zipDirectory');

    await press('Create backup');
    await screen.findByRole('progressbar', { name: 'Packing records and photos' });

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    await resume();
  });

  test('a failure shares nothing', async () => {
    const { services } = await openSettings(await createPractice());
    jest.spyOn(services.archiver, 'zipDirectory').mockResolvedValue(undefined);

    await press('Create backup');

    expect(await screen.findByText('The backup was not created')).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('damaged records are named, with what to do', async () => {
    await damageIndex(await openSettings(await createPractice()));

    await press('Create backup');

    expect(await screen.findByText(/Keep your earlier backups/)).toBeOnTheScreen();
  });

  test('succeeds on a retry after space is freed', async () => {
    const { services } = await openSettings(await createPractice());
    await setFreeBytes(services.fileSystem, 0);
    await press('Create backup');
    await screen.findByText('Not enough storage');

    await setFreeBytes(services.fileSystem, 1_000_000_000);
    await press('Try again');

    expect(await screen.findByText('Backup created')).toBeOnTheScreen();
  });

  test('the file can be shared again after the share sheet failed', async () => {
    const { services } = await openSettings(await createPractice());
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
    await press('Create backup');
    await screen.findByText('The file was not sent');

    await press('OK');
    await press('Save or send');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('the prompt on Schedule', () => {
  const PROMPT_NAME = 'Time to create a backup';

  async function launchWithOldChange() {
    const workspace = await createWorkspace({ now: '2026-12-20T08:00' });
    await createClient(workspace, buildClientValues());
    workspace.services.clock.setNow(toInstant('2027-01-12T08:00'));
    await launchApp(workspace);
    await screen.findByRole('button', { name: PROMPT_NAME });
  }

  test('creates a backup and then disappears', async () => {
    await launchWithOldChange();

    await press(PROMPT_NAME);
    await press('Done');

    expect(screen.queryByRole('button', { name: PROMPT_NAME })).toBeNull();
  });

  test('can be dismissed', async () => {
    await launchWithOldChange();

    await press('Remind me later');

    expect(screen.queryByRole('button', { name: PROMPT_NAME })).toBeNull();
  });
});
