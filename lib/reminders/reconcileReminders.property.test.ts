import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { VISIT_STATUSES } from '@/constants/enums';
import { updateClient } from '@/lib/clients/clients';
import { clients, visits } from '@/lib/database/schema';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { createVisit, deleteVisit, setVisitStatus, updateVisit } from '@/lib/visits/visits';
import { addClient, addVisit, buildClientValues, findProcedure } from '@/tests/support/records';
import { createNotifyingWorkspace } from '@/tests/support/reminders';
import { addLocalMinutes, MS_PER_MINUTE } from '@/utils/localDate';

const timingArbitrary = fc.record({
  startAt: fc
    .integer({ min: 0, max: 400 })
    .map((slotIndex) => addLocalMinutes('2027-01-12T06:00', 30 * slotIndex)),
  reminderOffsetMin: fc.constantFrom(60, 60, 180, 1440, null),
});

const editArbitrary = fc.record({
  kind: fc.constantFrom('create', 'move', 'setStatus', 'delete', 'rename', 'advanceClock'),
  visitIndex: fc.nat(),
  timing: timingArbitrary,
  status: fc.constantFrom(...VISIT_STATUSES),
  fullName: fc.constantFrom('Anna Schneider', 'Ірина Ґудзь', '{{time}}'),
  elapsedMin: fc.integer({ min: 1, max: 600 }),
});

async function applyEdit(workspace, clientId, edit) {
  const { clock, notifications } = workspace.services;
  const rows = await workspace.database.orm.select({ id: visits.id }).from(visits);
  const visitId = rows[edit.visitIndex % rows.length].id;
  const procedureId = (await findProcedure(workspace)).id;
  const values = { clientId, procedureId, durationMin: 30, priceMinor: 5000, ...edit.timing };
  switch (edit.kind) {
    case 'create':
      return createVisit(workspace, values);
    case 'move':
      return updateVisit(workspace, visitId, values);
    case 'setStatus':
      return setVisitStatus(workspace, visitId, edit.status);
    case 'delete':
      return deleteVisit(workspace, visitId);
    case 'rename':
      return updateClient(workspace, clientId, buildClientValues({ fullName: edit.fullName }));
    case 'advanceClock':
      clock.setNow(new Date(clock.getNow().getTime() + edit.elapsedMin * MS_PER_MINUTE));
      return notifications.deliverDue();
  }
}

/** The rule restated over every row, independently of `deriveReminders`. */
function buildExpectedRequests(rows, now) {
  return rows
    .filter(({ visits: visit }) => visit.status === 'planned' && visit.reminderOffsetMin !== null)
    .map(({ visits: visit, clients: client }) => ({
      identifier: `visit-${visit.id}`,
      text: `Visit: ${client.fullName} – ${visit.procedureNameSnapshot} at ${visit.startAt.slice(11)}`,
      triggerAtMs: new Date(visit.startAt).getTime() - visit.reminderOffsetMin * MS_PER_MINUTE,
    }))
    .filter(({ triggerAtMs }) => triggerAtMs > now.getTime())
    .sort(
      (first, second) =>
        first.triggerAtMs - second.triggerAtMs || (first.identifier < second.identifier ? -1 : 1),
    )
    .slice(0, 60);
}

test('after any visit edits, the pending reminders equal the derived set', async () => {
  const property = fc.asyncProperty(
    fc.array(timingArbitrary, { minLength: 30, maxLength: 130, size: 'max' }),
    fc.array(editArbitrary, { maxLength: 25, size: 'max' }),
    async (initialTimings, edits) => {
      const workspace = await createNotifyingWorkspace();
      const { notifications, clock } = workspace.services;
      const clientId = await addClient(workspace);
      for (const timing of initialTimings) await addVisit(workspace, { clientId, ...timing });
      await reconcileReminders(workspace);

      // As in the app, an edit does not wait for the reconciliation of the previous one.
      const reconciliations = [];
      for (const edit of edits) {
        if (edit.kind === 'advanceClock') await Promise.all(reconciliations);
        await applyEdit(workspace, clientId, edit);
        reconciliations.push(reconcileReminders(workspace));
      }
      await Promise.all(reconciliations);

      const rows = await workspace.database.orm
        .select()
        .from(visits)
        .innerJoin(clients, eq(clients.id, visits.clientId));
      const expectedRequests = buildExpectedRequests(rows, clock.getNow());
      expect(notifications.pendingRequests).toEqual(
        new Map(expectedRequests.map((request) => [request.identifier, request])),
      );
      expect(rows.flatMap((row) => row.visits.notificationId ?? []).sort()).toEqual(
        expectedRequests.map(({ identifier }) => identifier).sort(),
      );
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 30 });
});
