import { screen } from '@testing-library/react-native';

import { launchApp, openSection, setWindowSize, TABLET } from '@/tests/support/app';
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
