import * as v from 'valibot';

import type { FaceMapPhase, PhotoPhase } from '@/constants/enums';
import { MARK_COLORS } from '@/constants/faceMaps';
import { getItem } from '@/dev/scenarios/random';
import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { insertClients } from '@/lib/clients/clientRows';
import {
  createClientSchema,
  EMPTY_CLIENT_INPUT,
  type ClientInput,
} from '@/lib/clients/clientSchema';
import { insertRows, type Orm } from '@/lib/database/database';
import {
  faceMaps,
  faceMarks,
  photos,
  procedures,
  visits,
  type FaceMark,
} from '@/lib/database/schema';
import { buildLotKey } from '@/lib/faceMaps/lotKey';
import { suggestZone } from '@/lib/faceMaps/zones';
import { buildPhotoFilePath, getPhotoDirectory, resolvePhotoPath } from '@/lib/storagePaths';
import type { Services } from '@/platform/services';
import {
  toInstant,
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/utils/localDate';

export type ScenarioServices = Services & { fileSystem: MemoryFileSystem };
export type VisitRow = typeof visits.$inferInsert;
export type MarkSketch = Pick<FaceMark, 'x' | 'y'> &
  Partial<Pick<FaceMark, 'note' | 'product' | 'amountThousandths' | 'amountUnit' | 'lotNumber'>> & {
    colorIndex: number;
  };

/** Collects invented rows and inserts them in bulk, without the access check. */
export interface RecordBuilder {
  today: LocalDate;
  now: LocalDateTime;
  addClients: (inputs: Partial<ClientInput>[]) => Promise<string[]>;
  /** `procedureIndex` is a position in the seeded catalogue. A past visit is completed by default. */
  addVisit: (
    clientId: string,
    procedureIndex: number,
    startAt: LocalDateTime,
    columns?: Partial<VisitRow>,
  ) => VisitRow;
  addFaceMap: (visit: VisitRow, phase: FaceMapPhase, marks: MarkSketch[]) => void;
  addPhoto: (
    clientId: string,
    visit: VisitRow | null,
    phase: PhotoPhase,
    bytes: Uint8Array,
  ) => Promise<void>;
  insertCollectedRows: () => Promise<void>;
}

export async function createRecordBuilder(
  transaction: Orm,
  services: ScenarioServices,
): Promise<RecordBuilder> {
  const { clock, device, fileSystem } = services;
  const today = toLocalDate(clock.getNow());
  const now = toLocalDateTime(clock.getNow());
  const catalogue = await transaction.select().from(procedures);
  const visitRows: VisitRow[] = [];
  const mapRows: (typeof faceMaps.$inferInsert)[] = [];
  const markRows: (typeof faceMarks.$inferInsert)[] = [];
  const photoRows: (typeof photos.$inferInsert)[] = [];
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));

  return {
    today,
    now,
    addClients(inputs) {
      const schema = createClientSchema(today);
      return insertClients(
        transaction,
        services,
        inputs.map((input) => v.parse(schema, { ...EMPTY_CLIENT_INPUT, ...input })),
      );
    },
    addVisit(clientId, procedureIndex, startAt, columns = {}) {
      const procedure = getItem(catalogue, procedureIndex);
      const status = columns.status ?? (startAt < now ? 'completed' : 'planned');
      const visit: VisitRow = {
        id: device.generateUuid(),
        clientId,
        procedureId: procedure.id,
        procedureNameSnapshot: procedure.name,
        startAt,
        durationMin: procedure.durationMin,
        priceMinor: procedure.priceMinor,
        status,
        completedAt: status === 'completed' ? toInstant(startAt).toISOString() : null,
        reminderOffsetMin: 60,
        ...columns,
      };
      visitRows.push(visit);
      return visit;
    },
    addFaceMap(visit, phase, marks) {
      const faceMapId = device.generateUuid();
      mapRows.push({ id: faceMapId, visitId: visit.id, phase });
      marks.forEach(({ colorIndex, ...mark }, orderIndex) =>
        markRows.push({
          ...mark,
          id: device.generateUuid(),
          faceMapId,
          orderIndex,
          zone: suggestZone(mark.x, mark.y),
          color: getItem(MARK_COLORS, colorIndex),
          lotKey: mark.lotNumber && buildLotKey(mark.lotNumber),
        }),
      );
    },
    async addPhoto(clientId, visit, phase, bytes) {
      const id = device.generateUuid();
      const filePath = buildPhotoFilePath(`${id}.jpg`);
      await fileSystem.writeBytes(resolvePhotoPath(fileSystem, filePath), bytes);
      const takenAtMs = toInstant(visit?.startAt ?? now).getTime() + photoRows.length;
      photoRows.push({
        id,
        clientId,
        visitId: visit?.id,
        phase,
        filePath,
        takenAt: new Date(takenAtMs).toISOString(),
      });
    },
    async insertCollectedRows() {
      await insertRows(transaction, visits, visitRows);
      await insertRows(transaction, faceMaps, mapRows);
      await insertRows(transaction, faceMarks, markRows);
      await insertRows(transaction, photos, photoRows);
    },
  };
}
