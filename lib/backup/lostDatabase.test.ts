import { closeWorkspace } from '@/lib/workspace';
import { createPractice, dumpPhotos } from '@/tests/support/backups';
import { relaunch } from '@/tests/support/faults';

test.each([
  ['absent', null],
  ['empty', new Uint8Array()],
])(
  'a database that is %s beside photos fails every launch and keeps the photos',
  async (_, bytes) => {
    const workspace = await createPractice();
    const { services } = workspace;
    const expectedPhotos = dumpPhotos(services);
    await closeWorkspace(workspace);
    services.databaseDriver.replaceMain(bytes);

    await expect(relaunch(services)).rejects.toThrow('photoCount=3');
    await expect(relaunch(services)).rejects.toThrow('photoCount=3');

    expect(dumpPhotos(services)).toEqual(expectedPhotos);
  },
);
