import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/lib/database/schema';
import { loadSettings } from '@/lib/settings/settings';
import { closeWorkspace, openWorkspace, type Workspace } from '@/lib/workspace';
import type { Services } from '@/platform/services';
import { createTaskQueue } from '@/utils/taskQueue';

type Launch =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; workspace: Workspace; settings: Settings };

/** Orders opening and closing, so that a remount never overlaps two connections. */
const enqueueLaunchTask = createTaskQueue();

async function launchWorkspace(services: Services): Promise<Launch> {
  let workspace: Workspace | undefined;
  try {
    workspace = await openWorkspace(services);
    return { status: 'open', workspace, settings: await loadSettings(workspace) };
  } catch (error) {
    // A failed close must not replace `error`, or the splash screen would never end.
    if (workspace) await Promise.allSettled([closeWorkspace(workspace)]);
    return { status: 'failed', error };
  }
}

interface LaunchControl {
  launch: Launch;
  retryLaunch: () => void;
  /** Closes a database that opened but proved damaged, and fails the launch with `error`. */
  failLaunch: (error: unknown) => void;
}

/** Opens the database for the lifetime of the component. */
export function useLaunch(): LaunchControl {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const [attempt, setAttempt] = useState<{ outcome?: Launch }>({});

  useEffect(() => {
    const pendingLaunch = enqueueLaunchTask(
      async () => attempt.outcome ?? launchWorkspace(services),
    );
    void pendingLaunch.then(setLaunch);
    return () => {
      void enqueueLaunchTask(async () => {
        const result = await pendingLaunch;
        if (result.status === 'open') await closeWorkspace(result.workspace);
      });
    };
  }, [services, attempt]);

  function restartLaunch(outcome?: Launch): void {
    setLaunch({ status: 'opening' });
    setAttempt({ outcome });
  }

  return {
    launch,
    retryLaunch: () => restartLaunch(),
    failLaunch: (error) => restartLaunch({ status: 'failed', error }),
  };
}
