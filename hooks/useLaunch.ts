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
    if (workspace) await closeWorkspace(workspace);
    return { status: 'failed', error };
  }
}

/** Opens the database for the lifetime of the component. The second element tries again. */
export function useLaunch(): [Launch, () => void] {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingLaunch = enqueueLaunchTask(() => launchWorkspace(services));
    void pendingLaunch.then(setLaunch);
    return () => {
      void enqueueLaunchTask(async () => {
        const result = await pendingLaunch;
        if (result.status === 'open') await closeWorkspace(result.workspace);
      });
    };
  }, [services, attemptCount]);

  function retryLaunch(): void {
    setLaunch({ status: 'opening' });
    setAttemptCount((count) => count + 1);
  }

  return [launch, retryLaunch];
}
