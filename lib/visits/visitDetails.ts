import { eq } from 'drizzle-orm';

import { loadClient, type ClientWithAllergies } from '@/lib/clients/clients';
import { visits, type Procedure, type Visit } from '@/lib/database/schema';
import { loadProcedure } from '@/lib/procedures/procedures';
import type { Workspace } from '@/lib/workspace';

export interface VisitDetails {
  visit: Visit;
  client: ClientWithAllergies;
  /** As it is in the catalogue now; `visit` has the name and price that were booked. */
  procedure: Procedure;
}

export async function loadVisit(workspace: Workspace, visitId: string): Promise<Visit | null> {
  const [visit] = await workspace.database.orm.select().from(visits).where(eq(visits.id, visitId));
  return visit ?? null;
}

/** One result, so that a visit is never on screen without its client's allergies. */
export async function loadVisitDetails(
  workspace: Workspace,
  visitId: string,
): Promise<VisitDetails | null> {
  const visit = await loadVisit(workspace, visitId);
  if (!visit) return null;
  const [client, procedure] = await Promise.all([
    loadClient(workspace, visit.clientId),
    loadProcedure(workspace, visit.procedureId),
  ]);
  return client && procedure ? { visit, client, procedure } : null;
}
