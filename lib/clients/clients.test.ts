import { buildClientInput } from '@/lib/clients/clientInput';
import { loadClientPage } from '@/lib/clients/clientList';
import { createClient, deleteClient, loadClient, updateClient } from '@/lib/clients/clients';
import { photos } from '@/lib/database/schema';
import { resolvePhotoPath } from '@/lib/storagePaths';
import {
  addClient,
  addFaceMap,
  addPhoto,
  addVisit,
  buildClientValues,
} from '@/tests/support/records';
import {
  createTrialWorkspace,
  createWorkspace,
  dumpTables,
  enterReadOnlyMode,
} from '@/tests/support/workspace';

const FULL_INPUT = {
  fullName: "Anna'); drop table clients; --",
  phone: '+49 151 5550 182',
  email: 'anna@example.com',
  birthDate: '1991-03-01',
  skinType: 'sensitive',
  skinCondition: 'Dry cheeks',
  contraindications: 'Isotretinoin',
  notes: 'First line\nSecond line',
  allergies: [
    { substance: 'Lidocaine', details: 'swelling' },
    { substance: 'Latex', details: '' },
  ],
};

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
});

async function addClientWithRecords(): Promise<string> {
  const clientId = await addClient(workspace, FULL_INPUT);
  const visitId = await addVisit(workspace, { clientId });
  await addFaceMap(workspace, { visitId });
  await addPhoto(workspace, { clientId, visitId, phase: 'after' });
  return clientId;
}

async function getOnlyPhotoPath(): Promise<string> {
  const [photo] = await workspace.database.orm.select().from(photos);
  return resolvePhotoPath(workspace.services.fileSystem, photo.filePath);
}

describe('createClient', () => {
  test('stores every field as it was entered', async () => {
    const clientId = await createClient(workspace, buildClientValues(FULL_INPUT));
    expect(buildClientInput(await loadClient(workspace, clientId))).toEqual(FULL_INPUT);
  });

  test('refuses the sixth client of a trial', async () => {
    const trialWorkspace = await createTrialWorkspace();
    for (let index = 0; index < 5; index += 1) await addClient(trialWorkspace);
    await expect(createClient(trialWorkspace, buildClientValues())).rejects.toMatchObject({
      reason: 'clientLimit',
    });
  });
});

describe('updateClient', () => {
  test('replaces the allergies', async () => {
    const clientId = await addClient(workspace, FULL_INPUT);
    const allergies = [{ substance: 'Nickel', details: 'rash' }];
    await updateClient(workspace, clientId, buildClientValues({ allergies }));
    expect((await loadClient(workspace, clientId)).allergies).toMatchObject(allergies);
  });

  test('makes the client searchable by the new name', async () => {
    const clientId = await addClient(workspace);
    await updateClient(workspace, clientId, buildClientValues({ fullName: 'Marta Wójcik' }));
    const { items } = await loadClientPage(workspace, { searchText: 'wojcik', language: 'en' });
    expect(items).toMatchObject([{ id: clientId }]);
  });

  test('rejects for a deleted client', async () => {
    await expect(updateClient(workspace, 'missing', buildClientValues())).rejects.toMatchObject({
      messageKey: 'errors.recordMissing',
    });
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a birth date that is saved twice in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const clientId = await createClient(workspace, buildClientValues(FULL_INPUT));
      const input = buildClientInput(await loadClient(workspace, clientId));
      await updateClient(workspace, clientId, buildClientValues(input));
      expect((await loadClient(workspace, clientId)).birthDate).toBe('1991-03-01');
    },
  );
});

describe('deleteClient', () => {
  test("removes all of the client's rows and nobody else's", async () => {
    await addClientWithRecords();
    const { device_state: _deviceState, ...expectedTables } = await dumpTables(workspace);
    await deleteClient(workspace, await addClientWithRecords());
    expect(await dumpTables(workspace)).toMatchObject(expectedTables);
  });

  test('removes the photo files', async () => {
    const clientId = await addClientWithRecords();
    const photoPath = await getOnlyPhotoPath();
    await deleteClient(workspace, clientId);
    expect(await workspace.services.fileSystem.exists(photoPath)).toBe(false);
  });

  test('keeps the photo files when the write is denied', async () => {
    const clientId = await addClientWithRecords();
    await enterReadOnlyMode(workspace);
    await expect(deleteClient(workspace, clientId)).rejects.toMatchObject({ reason: 'readOnly' });
    expect(await workspace.services.fileSystem.exists(await getOnlyPhotoPath())).toBe(true);
  });
});
