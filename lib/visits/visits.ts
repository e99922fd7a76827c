import { eq } from 'drizzle-orm';

import type { VisitStatus } from '@/constants/enums';
import type { Orm } from '@/lib/database/database';
import { clients, photos, procedures, visits, type Visit } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError } from '@/lib/errors';
import type { VisitValues } from '@/lib/visits/visitSchema';
import type { Workspace } from '@/lib/workspace';

export type NoteField = 'noteBefore' | 'noteAfter';
export type StatusColumns = Pick<Visit, 'status' | 'completedAt'>;

async function requireVisit(transaction: Orm, visitId: string): Promise<Visit> {
  const [visit] = await transaction.select().from(visits).where(eq(visits.id, visitId));
  if (!visit) throw createMissingRecordError('visits', visitId);
  return visit;
}

async function assertClientExists(transaction: Orm, clientId: string): Promise<void> {
  const clientCount = await transaction.$count(clients, eq(clients.id, clientId));
  if (clientCount === 0) throw createMissingRecordError('clients', clientId);
}

async function requireProcedureName(transaction: Orm, procedureId: string): Promise<string> {
  const [procedure] = await transaction
    .select({ name: procedures.name })
    .from(procedures)
    .where(eq(procedures.id, procedureId));
  if (!procedure) throw createMissingRecordError('procedures', procedureId);
  return procedure.name;
}

/** Books a planned visit and returns its id. */
export function createVisit(workspace: Workspace, values: VisitValues): Promise<string> {
  return writeRecords(workspace, { topics: ['visits'] }, async (transaction) => {
    await assertClientExists(transaction, values.clientId);
    const procedureNameSnapshot = await requireProcedureName(transaction, values.procedureId);
    const id = workspace.services.device.generateUuid();
    await transaction
      .insert(visits)
      .values({ ...values, id, procedureNameSnapshot, status: 'planned' });
    return id;
  });
}

/** The name snapshot changes only with the procedure. The visit's photos follow its client. */
export function updateVisit(
  workspace: Workspace,
  visitId: string,
  values: VisitValues,
): Promise<void> {
  return writeRecords(workspace, { topics: ['visits', 'photos'] }, async (transaction) => {
    const visit = await requireVisit(transaction, visitId);
    const { clientId, procedureId } = values;
    if (clientId !== visit.clientId) {
      await assertClientExists(transaction, clientId);
      await transaction.update(photos).set({ clientId }).where(eq(photos.visitId, visitId));
    }
    const procedureNameSnapshot =
      procedureId === visit.procedureId
        ? visit.procedureNameSnapshot
        : await requireProcedureName(transaction, procedureId);
    await transaction
      .update(visits)
      .set({ ...values, procedureNameSnapshot })
      .where(eq(visits.id, visitId));
  });
}

/** Returns the replaced columns, which `restoreVisitStatus` takes to undo the change. */
export function setVisitStatus(
  workspace: Workspace,
  visitId: string,
  status: VisitStatus,
): Promise<StatusColumns> {
  return writeRecords(workspace, { topics: ['visits'] }, async (transaction) => {
    const visit = await requireVisit(transaction, visitId);
    const now = workspace.services.clock.getNow().toISOString();
    const completedAt = status === 'completed' ? (visit.completedAt ?? now) : null;
    await transaction.update(visits).set({ status, completedAt }).where(eq(visits.id, visitId));
    return { status: visit.status, completedAt: visit.completedAt };
  });
}

export function restoreVisitStatus(
  workspace: Workspace,
  visitId: string,
  columns: StatusColumns,
): Promise<void> {
  return writeRecords(workspace, { topics: ['visits'] }, async (transaction) => {
    await requireVisit(transaction, visitId);
    await transaction.update(visits).set(columns).where(eq(visits.id, visitId));
  });
}

export function updateVisitNote(
  workspace: Workspace,
  visitId: string,
  field: NoteField,
  note: string | null,
): Promise<void> {
  return writeRecords(workspace, { topics: ['visits'] }, async (transaction) => {
    await requireVisit(transaction, visitId);
    await transaction
      .update(visits)
      .set({ [field]: note })
      .where(eq(visits.id, visitId));
  });
}

/** Foreign keys delete the visit's face maps and leave its photos on the client. */
export function deleteVisit(workspace: Workspace, visitId: string): Promise<void> {
  return writeRecords(
    workspace,
    { topics: ['visits', 'faceMaps', 'photos'] },
    async (transaction) => {
      await transaction.delete(visits).where(eq(visits.id, visitId));
    },
  );
}
