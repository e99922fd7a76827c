import { deleteDatabaseAsync } from 'expo-sqlite';
import * as v from 'valibot';

import { THEME_NAMES } from '@/constants/palettes';
import { createPreviewServices, type PreviewServices } from '@/dev/preview/previewServices';
import {
  isScenarioName,
  SCENARIOS,
  seedScenario,
  type ScenarioName,
} from '@/dev/scenarios/seedScenario';
import { settings } from '@/lib/database/schema';
import { closeWorkspace, openWorkspace } from '@/lib/workspace';
import { toInstant, toLocalDate } from '@/utils/localDate';

declare global {
  interface Window {
    /** The running preview's services, for the console and for end-to-end tests. */
    glowfile: PreviewServices;
  }
}

const MAIN_STORAGE_NAME = 'glowfile';
/** All scenarios share one database, because the browser build of SQLite holds only six files. */
const SCENARIO_STORAGE_NAME = 'glowfile-scenario';
const SCENARIO_SIGNATURE_KEY = 'glowfile-scenario-signature';
const TAB_LOCK_TIMEOUT_MS = 2000;

/** The browser build of SQLite serves one tab. The lock is held until this page closes. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    const holdLock = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request(MAIN_STORAGE_NAME, { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => resolve(false));
  });
}

/** The store account and the notification permission outlive a reload, as they outlive a launch. */
function persistSystemState({ billing, notifications }: PreviewServices, storageKey: string): void {
  const storedState = localStorage.getItem(storageKey);
  if (storedState !== null)
    [billing.entitlement, notifications.permission] = JSON.parse(storedState);
  window.addEventListener('pagehide', () => {
    localStorage.setItem(
      storageKey,
      JSON.stringify([billing.entitlement, notifications.permission]),
    );
  });
}

async function resetScenario(
  services: PreviewServices,
  name: ScenarioName,
  parameters: URLSearchParams,
): Promise<void> {
  const { fileSystem, databaseDriver } = services;
  for (const directory of [fileSystem.documentDirectory, fileSystem.cacheDirectory]) {
    await fileSystem.remove(directory);
    await fileSystem.makeDirectory(directory);
  }
  await (await databaseDriver.openMain()).close();
  await deleteDatabaseAsync(`${SCENARIO_STORAGE_NAME}.db`);

  const workspace = { ...(await openWorkspace(services)), services };
  await seedScenario(workspace, SCENARIOS[name], Number(parameters.get('seed') ?? 1));
  const theme = v.parse(v.picklist(THEME_NAMES), parameters.get('theme') ?? 'light');
  await workspace.database.orm.update(settings).set({ theme });
  if (name === 'damaged-database') {
    await workspace.database.runExclusive((connection) =>
      connection.executeQuery('drop table settings'),
    );
  }
  await closeWorkspace(workspace);
  if (name !== 'empty') services.notifications.permission = 'granted';
}

/** Seeds the scenario again when its URL or the date has changed; a reload keeps its edits. */
async function prepareScenario(
  services: PreviewServices,
  name: ScenarioName,
  parameters: URLSearchParams,
): Promise<void> {
  const signature = `${parameters} ${toLocalDate(services.clock.getNow())}`;
  if (localStorage.getItem(SCENARIO_SIGNATURE_KEY) === signature) return;
  localStorage.removeItem(SCENARIO_SIGNATURE_KEY);
  localStorage.removeItem(SCENARIO_STORAGE_NAME);
  await resetScenario(services, name, parameters);
  localStorage.setItem(SCENARIO_SIGNATURE_KEY, signature);
}

/** Reads the URL parameters `scenario`, `now`, and with a scenario `theme` and `seed`. */
export async function startPreview(
  parameters: URLSearchParams,
): Promise<{ services: PreviewServices } | { refusal: string }> {
  const scenarioName = parameters.get('scenario');
  if (scenarioName !== null && !isScenarioName(scenarioName)) {
    return {
      refusal: `Unknown scenario "${scenarioName}". Use one of: ${Object.keys(SCENARIOS).join(', ')}.`,
    };
  }
  if (!(await acquireTabLock())) {
    return {
      refusal: 'The Glowfile preview is open in another tab. Close that tab, then reload this one.',
    };
  }

  const storageName = scenarioName === null ? MAIN_STORAGE_NAME : SCENARIO_STORAGE_NAME;
  const services = await createPreviewServices(storageName);
  const now = parameters.get('now');
  if (now !== null) services.clock.setNow(toInstant(now));
  if (scenarioName !== null) await prepareScenario(services, scenarioName, parameters);
  persistSystemState(services, storageName);
  window.glowfile = services;
  return { services };
}
