import { readFileSync } from 'node:fs';

import { allergies, clients, faceMarks, photos, settings, visits } from '@/lib/database/schema';
import { resolvePhotoPath } from '@/lib/storagePaths';
import { restoreArchive } from '@/tests/support/backups';
import { createJpegBytes } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

// Users hold files like this one. If a change breaks these tests, fix the code, not the fixture.
const FIXTURE_PATH = `${__dirname}/../../tests/fixtures/backup-v1.zip`;

let workspace;

beforeAll(async () => {
  workspace = await createWorkspace();
  await restoreArchive(workspace, Uint8Array.from(readFileSync(FIXTURE_PATH)));
});

function selectRows(table) {
  return workspace.database.orm.select().from(table).orderBy(table.id);
}

test('restores the clients', async () => {
  expect(await selectRows(clients)).toMatchObject([
    {
      fullName: 'Łucja Wójcik',
      phone: '+48 600 111 222',
      birthDate: '1992-02-29',
      contraindications: 'Isotretinoin until March',
    },
    { fullName: 'Ірина Ґудзь' },
  ]);
});

test('restores the allergies', async () => {
  expect(await selectRows(allergies)).toMatchObject([
    { substance: 'Lidocaine', details: 'Swelling within minutes' },
  ]);
});

test('restores the visits', async () => {
  expect(await selectRows(visits)).toMatchObject([
    {
      startAt: '2027-01-05T10:00',
      status: 'completed',
      priceMinor: 24_990,
      noteAfter: 'Mild redness',
    },
    { startAt: '2027-01-20T14:30', status: 'planned', reminderOffsetMin: 60 },
  ]);
});

test('restores the face marks', async () => {
  expect(await selectRows(faceMarks)).toMatchObject([
    { x: 0.5, y: 0.25, zone: 'forehead', amountThousandths: 500, lotNumber: 'AB-123' },
  ]);
});

test('restores the bytes of both photos', async () => {
  const { fileSystem } = workspace.services;
  const rows = await selectRows(photos);

  const files = await Promise.all(
    rows.map((row) => fileSystem.readBytes(resolvePhotoPath(fileSystem, row.filePath))),
  );

  expect(files).toEqual([createJpegBytes(rows[0].id), createJpegBytes(rows[1].id)]);
});

test('restores the settings', async () => {
  expect(await selectRows(settings)).toMatchObject([{ theme: 'rose', currency: 'PLN' }]);
});
