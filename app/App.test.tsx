import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { launchApp, openSection, press, setWindowSize, TABLET } from '@/tests/support/app';
import { createWorkspace } from '@/tests/support/workspace';

test('opens on Schedule', async () => {
  await launchApp(await createWorkspace());

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('uses the first supported language of the device', async () => {
  await launchApp(await createWorkspace({ locale: { languageCodes: ['fr', 'pl', 'en'] } }));

  expect(screen.getByRole('tab', { name: 'Grafik' })).toBeOnTheScreen();
});

test('keeps the selected section when the layout becomes wide', async () => {
  await launchApp(await createWorkspace());
  await openSection('Income');

  setWindowSize(TABLET);

  expect(screen.getByRole('tab', { name: 'Income' })).toBeSelected();
});

test('a modal measures its own safe area on iOS, where the root view is detached', async () => {
  await launchApp(await createWorkspace());
  await openSection('Clients');

  await press('Add first client');

  const [, ...screenProviders] = screen.UNSAFE_getAllByType(SafeAreaProvider);
  const hasOwnProvider = screenProviders.some((provider) =>
    within(provider).queryByLabelText('Full name'),
  );
  expect(hasOwnProvider).toBe(Platform.OS === 'ios');
});

test('a screen that throws is replaced by a message, and Try again brings the app back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await launchApp(await createWorkspace());
  const getNow = jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date(NaN));

  await openSection('Income');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getNow.mockRestore();
  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  consoleError.mockRestore();
});
