import { screen } from '@testing-library/react-native';

import appConfig from '@/app.json';
import { loadSettings } from '@/lib/settings/settings';
import { launchApp, openSection, press, selectMenuItem } from '@/tests/support/app';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

async function openSettings(prepareRecords?) {
  const preparedWorkspace = await createWorkspace();
  await prepareRecords?.(preparedWorkspace);
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Settings');
  return workspace;
}

function findPaywall() {
  return screen.findByRole('button', { name: 'Restore purchases' });
}

test('the dark theme also darkens native controls', async () => {
  const workspace = await openSettings();

  await press('Dark', 'radio');

  expect(workspace.services.device.colorScheme).toBe('dark');
});

test('another currency changes the symbol and converts nothing', async () => {
  await openSettings();

  await selectMenuItem('Currency: EUR (€)', 'GBP (£)');
  await openSection('Procedures');

  expect(await screen.findByRole('button', { name: /^Chemical peel, .*£90$/ })).toBeOnTheScreen();
});

test('the default reminder is stored', async () => {
  const workspace = await openSettings();

  await selectMenuItem('Default reminder: 1 h before', '1 day before');

  expect(await loadSettings(workspace)).toMatchObject({ defaultReminderMin: 1440 });
});

test('About and privacy shows the version', async () => {
  await openSettings();

  await press('About and privacy');

  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});

describe('in read-only mode', () => {
  test('the theme can change', async () => {
    await openSettings(enterReadOnlyMode);

    await press('Rose', 'radio');

    expect(screen.getByRole('radio', { name: 'Rose' })).toBeChecked();
  });

  test('the language can change', async () => {
    await openSettings(enterReadOnlyMode);

    await selectMenuItem('Language: English', 'Polski');

    expect(screen.getByRole('tab', { name: 'Ustawienia' })).toBeOnTheScreen();
  });

  test('changing the currency opens the Paywall', async () => {
    await openSettings(enterReadOnlyMode);

    await selectMenuItem('Currency: EUR (€)', 'GBP (£)');

    expect(await findPaywall()).toBeOnTheScreen();
  });

  test('Import clients opens the Paywall', async () => {
    await openSettings(enterReadOnlyMode);

    await press('Import clients');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});
