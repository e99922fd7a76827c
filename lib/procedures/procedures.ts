import { and, eq, ne } from 'drizzle-orm';

import type { Language } from '@/constants/enums';
import type { Orm } from '@/lib/database/database';
import { procedures, visits, type Procedure } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError, UserFacingError } from '@/lib/errors';
import type { MessageKey } from '@/lib/i18n';
import type { ProcedureValues } from '@/lib/procedures/procedureSchema';
import type { Workspace } from '@/lib/workspace';
import { buildSearchKey, buildUniquenessKey } from '@/utils/text';

/** Both lists are in alphabetical order. */
export interface Catalog {
  active: Procedure[];
  archived: Procedure[];
}

const WRITE_OPTIONS = { topics: ['procedures'] } as const;

async function selectProcedure(orm: Orm, procedureId: string): Promise<Procedure | null> {
  const [procedure] = await orm.select().from(procedures).where(eq(procedures.id, procedureId));
  return procedure ?? null;
}

async function requireProcedure(orm: Orm, procedureId: string): Promise<Procedure> {
  const procedure = await selectProcedure(orm, procedureId);
  if (!procedure) throw createMissingRecordError('procedures', procedureId);
  return procedure;
}

async function hasVisits(orm: Orm, procedureId: string): Promise<boolean> {
  const rows = await orm
    .select({ procedureId: visits.procedureId })
    .from(visits)
    .where(eq(visits.procedureId, procedureId))
    .limit(1);
  return rows.length > 0;
}

async function assertUniqueName(
  orm: Orm,
  { id, nameKey }: Pick<Procedure, 'id' | 'nameKey'>,
  messageKey: MessageKey,
): Promise<void> {
  const duplicateCount = await orm.$count(
    procedures,
    and(eq(procedures.nameKey, nameKey), eq(procedures.archived, false), ne(procedures.id, id)),
  );
  if (duplicateCount > 0) {
    throw new UserFacingError(`An active procedure already has nameKey=${nameKey}`, messageKey);
  }
}

export async function loadCatalog(workspace: Workspace, language: Language): Promise<Catalog> {
  const rows = await workspace.database.orm.select().from(procedures);
  const collator = new Intl.Collator(language);
  rows.sort((first, second) => collator.compare(first.name, second.name));
  return {
    active: rows.filter((procedure) => !procedure.archived),
    archived: rows.filter((procedure) => procedure.archived),
  };
}

/** Also finds an archived procedure. */
export function loadProcedure(
  workspace: Workspace,
  procedureId: string,
): Promise<Procedure | null> {
  return selectProcedure(workspace.database.orm, procedureId);
}

/** Keeps the procedures whose name contains every word of `query`, in any order. */
export function filterProcedures(candidates: Procedure[], query: string): Procedure[] {
  const words = buildSearchKey(query).split(' ');
  return candidates.filter(({ name }) => {
    const searchKey = buildSearchKey(name);
    return words.every((word) => searchKey.includes(word));
  });
}

/** The name keys that `procedure`, or a new one when it is null, cannot take. */
export function listReservedNameKeys(catalog: Catalog, procedure: Procedure | null): string[] {
  if (procedure?.archived) return [];
  return catalog.active.filter(({ id }) => id !== procedure?.id).map(({ nameKey }) => nameKey);
}

/** True if a visit of any status refers to the procedure, which blocks its deletion. */
export function isProcedureInUse(workspace: Workspace, procedureId: string): Promise<boolean> {
  return hasVisits(workspace.database.orm, procedureId);
}

/** Resolves to the new id. */
export function createProcedure(workspace: Workspace, values: ProcedureValues): Promise<string> {
  return writeRecords(workspace, WRITE_OPTIONS, async (transaction) => {
    const id = workspace.services.device.generateUuid();
    const nameKey = buildUniquenessKey(values.name);
    await assertUniqueName(transaction, { id, nameKey }, 'procedures.nameTaken');
    await transaction
      .insert(procedures)
      .values({ ...values, id, nameKey, archived: false, seeded: false });
    return id;
  });
}

/** Visits are not affected: each has its own name snapshot and price. */
export function updateProcedure(
  workspace: Workspace,
  procedureId: string,
  values: ProcedureValues,
): Promise<void> {
  return writeRecords(workspace, WRITE_OPTIONS, async (transaction) => {
    const { id, archived } = await requireProcedure(transaction, procedureId);
    const nameKey = buildUniquenessKey(values.name);
    if (!archived) await assertUniqueName(transaction, { id, nameKey }, 'procedures.nameTaken');
    await transaction
      .update(procedures)
      .set({ ...values, nameKey })
      .where(eq(procedures.id, id));
  });
}

export function archiveProcedure(workspace: Workspace, procedureId: string): Promise<void> {
  return writeRecords(workspace, WRITE_OPTIONS, async (transaction) => {
    await requireProcedure(transaction, procedureId);
    await transaction
      .update(procedures)
      .set({ archived: true })
      .where(eq(procedures.id, procedureId));
  });
}

export function unarchiveProcedure(workspace: Workspace, procedureId: string): Promise<void> {
  return writeRecords(workspace, WRITE_OPTIONS, async (transaction) => {
    const procedure = await requireProcedure(transaction, procedureId);
    await assertUniqueName(transaction, procedure, 'procedures.unarchiveNameTaken');
    await transaction
      .update(procedures)
      .set({ archived: false })
      .where(eq(procedures.id, procedureId));
  });
}

export function deleteProcedure(workspace: Workspace, procedureId: string): Promise<void> {
  return writeRecords(workspace, WRITE_OPTIONS, async (transaction) => {
    if (await hasVisits(transaction, procedureId)) {
      throw new UserFacingError(
        `A visit references procedureId=${procedureId}`,
        'procedures.inUseError',
      );
    }
    await transaction.delete(procedures).where(eq(procedures.id, procedureId));
  });
}
