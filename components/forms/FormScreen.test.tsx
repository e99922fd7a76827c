import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { clients } from '@/lib/database/schema';
import { flushUpdates, launchApp, openSection, press, typeText } from '@/tests/support/app';
import { createWorkspace } from '@/tests/support/workspace';

async function openFilledForm() {
  const workspace = await launchApp(await createWorkspace());
  await openSection('Clients');
  await press('Add first client');
  await typeText('Full name', 'Nina Example');
  return workspace;
}

function executeSql({ database }, sql) {
  return database.runExclusive((connection) => connection.executeQuery(sql));
}

test('a failed write shows a message and keeps the typed text', async () => {
  await executeSql(await openFilledForm(), 'pragma query_only = on');

  await press('Save client');

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nina Example')).toBeOnTheScreen();
});

test('the form saves after a failed write', async () => {
  const workspace = await openFilledForm();
  await executeSql(workspace, 'pragma query_only = on');
  await press('Save client');
  await executeSql(workspace, 'pragma query_only = off');

  await press('Save client');

  expect(await workspace.database.orm.$count(clients)).toBe(1);
});

test('a second tap on Save is ignored', async () => {
  const workspace = await openFilledForm();
  const saveButton = screen.getByRole('button', { name: 'Save client' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await workspace.database.orm.$count(clients)).toBe(1);
});

test('an error is announced on iOS, which has no live regions', async () => {
  await openFilledForm();
  await typeText('Full name', '');

  await press('Save client');

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? [expect.stringMatching(/^Full name: ./)] : [],
  );
});
