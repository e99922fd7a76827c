import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { standInControls } from '@/dev/standIns/controls';
import { createDatabase } from '@/lib/database/database';
import { closeWorkspace } from '@/lib/workspace';

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

/** Three rounds outlast the 32 ms timer that the tab navigator sets after each transition. */
const FLUSH_ROUND_MS = 16;

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Lets pending reads, writes and the renders that follow them finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, FLUSH_ROUND_MS)));
  }
}

/** Renders the whole app on `services`, as a launch does. */
export async function renderApp(services, size = PHONE) {
  setWindowSize(size);
  render(<App services={{ ...services, controls: standInControls }} />);
  await flushUpdates();
}

/**
 * Launches the app on the data that a test prepared in `workspace`. The app's connection replaces
 * the test's own, so the returned workspace reads the database through the app's connection.
 */
export async function launchApp(workspace, size = PHONE) {
  await closeWorkspace(workspace);
  const { services } = workspace;
  const openMain = jest.spyOn(services.databaseDriver, 'openMain');
  await renderApp(services, size);
  await screen.findAllByRole('tab');
  const connection = await openMain.mock.results.at(-1).value;
  openMain.mockRestore();
  return { ...workspace, database: createDatabase(connection) };
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export function openSection(name) {
  return press(name, 'tab');
}

export async function selectMenuItem(menuName, itemName) {
  await press(menuName);
  await press(itemName, 'menuitem');
}
