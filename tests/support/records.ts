import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import { insertClients } from '@/lib/clients/clientRows';
import { createClientSchema, EMPTY_CLIENT_INPUT } from '@/lib/clients/clientSchema';
import { insertRows } from '@/lib/database/database';
import { faceMaps, faceMarks, photos, procedures, visits } from '@/lib/database/schema';
import { buildLotKey } from '@/lib/faceMaps/lotKey';
import { buildPhotoFilePath, getPhotoDirectory, resolvePhotoPath } from '@/lib/storagePaths';
import { toLocalDate } from '@/utils/localDate';

// These insert rows directly, without the access check or a change event, and return the new id.

export function buildClientValues(input = {}, today = '2027-01-12') {
  return v.parse(createClientSchema(today), {
    ...EMPTY_CLIENT_INPUT,
    fullName: 'Marta Nowak',
    ...input,
  });
}

export async function addClient({ database, services }, input = {}) {
  const values = buildClientValues(input, toLocalDate(services.clock.getNow()));
  const [clientId] = await insertClients(database.orm, services, [values]);
  return clientId;
}

export async function findProcedure({ database }, name = 'Chemical peel') {
  const [procedure] = await database.orm.select().from(procedures).where(eq(procedures.name, name));
  return procedure;
}

/** `procedureName` is a seeded name in the workspace's language; the default is the sixth. */
export async function addVisit(
  workspace,
  { procedureName, ...columns }: Record<string, unknown> = {},
) {
  const { database, services } = workspace;
  const procedure = procedureName
    ? await findProcedure(workspace, procedureName)
    : (await database.orm.select().from(procedures))[5];
  const id = services.device.generateUuid();
  await database.orm.insert(visits).values({
    id,
    clientId: columns.clientId ?? (await addClient(workspace)),
    procedureId: procedure.id,
    procedureNameSnapshot: procedure.name,
    startAt: '2027-01-12T10:00',
    durationMin: procedure.durationMin,
    priceMinor: procedure.priceMinor,
    status: 'planned',
    completedAt: columns.status === 'completed' ? services.clock.getNow().toISOString() : null,
    ...columns,
  });
  return id;
}

export async function addFaceMap(
  { database, services },
  { visitId, phase = 'before', marks = [{}] },
) {
  const id = services.device.generateUuid();
  await database.orm.insert(faceMaps).values({ id, visitId, phase });
  const rows = marks.map((mark, orderIndex) => ({
    id: services.device.generateUuid(),
    faceMapId: id,
    orderIndex,
    x: 0.5,
    y: 0.25,
    zone: 'forehead',
    color: '#FF9500',
    lotKey: mark.lotNumber ? buildLotKey(mark.lotNumber) : null,
    ...mark,
  }));
  await insertRows(database.orm, faceMarks, rows);
  return id;
}

/** Bytes that start with the JPEG signature and differ for each `label`. */
export function createJpegBytes(label = 'photo') {
  return Uint8Array.from([0xff, 0xd8, 0xff, ...new TextEncoder().encode(label), 0xff, 0xd9]);
}

export async function addPhoto({ database, services }, columns) {
  const { fileSystem, device, clock } = services;
  const id = device.generateUuid();
  const filePath = buildPhotoFilePath(`${id}.jpg`);
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));
  await fileSystem.writeBytes(resolvePhotoPath(fileSystem, filePath), createJpegBytes(id));
  await database.orm
    .insert(photos)
    .values({ id, filePath, phase: 'other', takenAt: clock.getNow().toISOString(), ...columns });
  return id;
}
