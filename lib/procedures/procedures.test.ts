import { AccessDeniedError } from '@/lib/access/access';
import { visits } from '@/lib/database/schema';
import {
  archiveProcedure,
  createProcedure,
  deleteProcedure,
  filterProcedures,
  isProcedureInUse,
  loadCatalog,
  loadProcedure,
  unarchiveProcedure,
  updateProcedure,
} from '@/lib/procedures/procedures';
import { addVisit, findProcedure } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

function buildValues(name, overrides = {}) {
  return { name, durationMin: 45, priceMinor: 6000, repeatDays: null, ...overrides };
}

function listNames(procedures) {
  return procedures.map(({ name }) => name);
}

let workspace;
let peel;

beforeEach(async () => {
  workspace = await createWorkspace();
  peel = await findProcedure(workspace, 'Chemical peel');
});

describe('the catalogue', () => {
  test.each([
    ['pl', ['Laser', 'Lupa', 'Łagodzenie', 'Masaż']],
    ['uk', ['Гоління', 'Ґомаж', 'Ін’єкція', 'Йога обличчя']],
    ['de', ['Öl-Massage', 'Ozon', 'Peeling']],
  ])('follows the %s alphabet', async (language, expectedNames) => {
    for (const name of expectedNames.toReversed()) {
      await createProcedure(workspace, buildValues(name));
    }

    const { active } = await loadCatalog(workspace, language);

    expect(listNames(active.filter(({ seeded }) => !seeded))).toEqual(expectedNames);
  });

  test('lists an archived procedure apart from the active ones', async () => {
    await archiveProcedure(workspace, peel.id);

    const { active, archived } = await loadCatalog(workspace, 'en');

    expect(listNames(archived)).toEqual(['Chemical peel']);
    expect(active).toHaveLength(19);
  });

  test('lists a procedure as active again after un-archiving', async () => {
    await archiveProcedure(workspace, peel.id);

    await unarchiveProcedure(workspace, peel.id);

    expect((await loadCatalog(workspace, 'en')).archived).toEqual([]);
  });

  test('stores SQL syntax in a name as text', async () => {
    const name = "Peel'); drop table procedures; --";

    const procedureId = await createProcedure(workspace, buildValues(name));

    expect(await loadProcedure(workspace, procedureId)).toMatchObject({ name });
  });
});

describe('search', () => {
  const candidates = ['Masaż twarzy', 'Peeling 30%', 'Хімічний пілінг'].map((name) => ({ name }));

  test.each([
    ['masaz', ['Masaż twarzy']],
    ['twarzy MASAŻ', ['Masaż twarzy']],
    ['ПІЛІНГ', ['Хімічний пілінг']],
    ['%', ['Peeling 30%']],
    ['laser', []],
    ['  ', listNames(candidates)],
  ])('for "%s" finds %j', (query, expectedNames) => {
    expect(listNames(filterProcedures(candidates, query))).toEqual(expectedNames);
  });
});

describe('name uniqueness', () => {
  test('rejects a new name that differs only in case and spacing', async () => {
    await createProcedure(workspace, buildValues('Пілінг'));

    await expect(createProcedure(workspace, buildValues(' пілінг '))).rejects.toMatchObject({
      messageKey: 'procedures.nameTaken',
    });
  });

  test('rejects un-archiving while an active procedure has the name', async () => {
    const archivedId = await createProcedure(workspace, buildValues('Пілінг'));
    await archiveProcedure(workspace, archivedId);
    await createProcedure(workspace, buildValues('пілінг'));

    await expect(unarchiveProcedure(workspace, archivedId)).rejects.toMatchObject({
      messageKey: 'procedures.unarchiveNameTaken',
    });
  });

  test('rejects a rename to the name of another active procedure', async () => {
    await expect(
      updateProcedure(workspace, peel.id, buildValues('MESOTHERAPY')),
    ).rejects.toMatchObject({ messageKey: 'procedures.nameTaken' });
  });

  test('lets a procedure change the case of its own name', async () => {
    await updateProcedure(workspace, peel.id, buildValues('Chemical Peel'));

    expect(await loadProcedure(workspace, peel.id)).toMatchObject({ name: 'Chemical Peel' });
  });

  test('lets an archived procedure share the name of an active one', async () => {
    await archiveProcedure(workspace, peel.id);

    await updateProcedure(workspace, peel.id, buildValues('Mesotherapy'));

    expect(await loadProcedure(workspace, peel.id)).toMatchObject({ name: 'Mesotherapy' });
  });
});

describe('editing', () => {
  test('leaves the name and price of an existing visit unchanged', async () => {
    await addVisit(workspace, { procedureName: 'Chemical peel', priceMinor: 6000 });

    await updateProcedure(workspace, peel.id, buildValues('Acid peel', { priceMinor: 7500 }));

    expect(await workspace.database.orm.select().from(visits)).toMatchObject([
      { procedureNameSnapshot: 'Chemical peel', priceMinor: 6000 },
    ]);
  });

  test('reports a procedure that has been deleted', async () => {
    await deleteProcedure(workspace, peel.id);

    await expect(updateProcedure(workspace, peel.id, buildValues('Peel'))).rejects.toMatchObject({
      messageKey: 'errors.recordMissing',
    });
  });
});

describe('deletion', () => {
  test('removes a procedure that no visit uses', async () => {
    await deleteProcedure(workspace, peel.id);

    expect(await loadProcedure(workspace, peel.id)).toBeNull();
  });

  test('is blocked while a visit uses the procedure', async () => {
    await addVisit(workspace, { procedureName: 'Chemical peel' });

    await expect(deleteProcedure(workspace, peel.id)).rejects.toMatchObject({
      messageKey: 'procedures.inUseError',
    });
  });

  test('counts a cancelled visit as a use', async () => {
    await addVisit(workspace, { procedureName: 'Chemical peel', status: 'cancelled' });

    expect(await isProcedureInUse(workspace, peel.id)).toBe(true);
  });
});

test.each([
  ['createProcedure', () => createProcedure(workspace, buildValues('Peel'))],
  ['updateProcedure', () => updateProcedure(workspace, peel.id, buildValues('Peel'))],
  ['archiveProcedure', () => archiveProcedure(workspace, peel.id)],
  ['unarchiveProcedure', () => unarchiveProcedure(workspace, peel.id)],
  ['deleteProcedure', () => deleteProcedure(workspace, peel.id)],
])('%s is denied in read-only mode', async (_functionName, runWrite) => {
  await enterReadOnlyMode(workspace);

  await expect(runWrite()).rejects.toBeInstanceOf(AccessDeniedError);
});
