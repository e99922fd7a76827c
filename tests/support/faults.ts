import { removeBackupLeftovers } from '@/lib/backup/maintenance';
import { removeOrphanPhotoFiles } from '@/lib/photos/photoFiles';
import { openWorkspace } from '@/lib/workspace';

const SYNCHRONOUS_METHODS = ['toUri'];
const CONNECTION_FACTORIES = ['openMain', 'openFile'];

/**
 * Wraps the file, archive, image and database calls of `services`. After `arm`, the call at
 * `faultIndex` rejects (`fail`), or it and all later calls never settle, as in a killed process.
 */
function createFaultInjector(services, mode, faultIndex) {
  let callCount = null;
  let reportKill;
  const killPromise = new Promise((resolve) => (reportKill = resolve));

  function wrapMethod(name, method) {
    return async (...callArguments) => {
      const callIndex = callCount === null ? -1 : callCount++;
      if (callIndex === faultIndex) injector.faultedCall = `${name} ${callArguments[0] ?? ''}`;
      if (mode === 'fail' && callIndex === faultIndex) throw new Error(`Injected fault in ${name}`);
      if (mode === 'kill' && callIndex >= faultIndex)
        return new Promise(() => reportKill('killed'));
      const result = await method(...callArguments);
      return CONNECTION_FACTORIES.includes(name) ? wrapObject(result) : result;
    };
  }

  function wrapObject(target) {
    return Object.fromEntries(
      Object.entries(target).map(([name, value]) => {
        const isWrapped = typeof value === 'function' && !SYNCHRONOUS_METHODS.includes(name);
        return [name, isWrapped ? wrapMethod(name, value) : value];
      }),
    );
  }

  const injector = {
    faultedCall: null,
    killPromise,
    arm: () => (callCount = 0),
    services: {
      ...services,
      archiver: wrapObject(services.archiver),
      databaseDriver: wrapObject(services.databaseDriver),
      fileSystem: wrapObject(services.fileSystem),
      imageProcessor: wrapObject(services.imageProcessor),
    },
  };
  return injector;
}

/** Opens the database and runs the launch's clean-up, as the next process would. */
export async function relaunch(services) {
  const workspace = { ...(await openWorkspace(services)), services };
  await removeBackupLeftovers(workspace);
  await workspace.enqueuePhotoTask(() => removeOrphanPhotoFiles(workspace));
  return workspace;
}

/**
 * Runs an operation once for each call that it makes, with a fault in that call, and returns what
 * `inspect` found after each run.
 *
 * - `createDevice()` returns a fresh `{ services }` and anything else that the others need.
 * - `prepare(services, device)` runs without faults and returns the operation.
 * - `inspect(device)` runs afterwards, on the device's own services.
 */
export async function runWithEachFault(mode, { createDevice, prepare, inspect }) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = await createDevice();
    const injector = createFaultInjector(device.services, mode, faultIndex);
    const runOperation = await prepare(injector.services, device);
    injector.arm();
    const outcome = await Promise.race([
      runOperation().then(
        () => 'resolved',
        () => 'rejected',
      ),
      injector.killPromise,
    ]);
    if (injector.faultedCall === null) return runs;
    runs.push({ call: injector.faultedCall, outcome, ...(await inspect(device)) });
  }
}
