import { MAX_MARKS_PER_MAP } from '@/constants/faceMaps';
import { AccessDeniedError } from '@/lib/access/access';
import { faceMaps, faceMarks } from '@/lib/database/schema';
import { loadFaceMapEditorData, loadFaceMaps, saveFaceMaps } from '@/lib/faceMaps/faceMaps';
import { loadProductUses } from '@/lib/faceMaps/productSuggestions';
import { loadThumbnailMarks } from '@/lib/faceMaps/thumbnailMarks';
import { buildDosedMark, buildMark } from '@/tests/support/marks';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const SAVED_MAPS = {
  before: [buildMark({ x: 0.123456789, y: 1 }), buildMark({ x: 0, zone: 'temple-right' })],
  after: [buildDosedMark({ note: "'); drop table face_marks; --" })],
};

let workspace;
let clientId;
let visitId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
  visitId = await addVisit(workspace, { clientId, startAt: '2027-01-12T10:00' });
  await saveFaceMaps(workspace, visitId, SAVED_MAPS);
});

/** Adds a visit of the same client whose map has one mark at `x`. */
async function addChartedVisit({ x, phase = 'before', ...columns }) {
  const id = await addVisit(workspace, { clientId, ...columns });
  await addFaceMap(workspace, { visitId: id, phase, marks: [{ x }] });
  return id;
}

function buildMarks(markCount) {
  return Array.from({ length: markCount }, () => buildMark());
}

describe('saveFaceMaps', () => {
  test('stores both maps exactly and in order', async () => {
    expect(await loadFaceMaps(workspace, visitId)).toEqual(SAVED_MAPS);
  });

  test('replaces the earlier marks', async () => {
    await saveFaceMaps(workspace, visitId, { before: [buildMark({ x: 0.9 })], after: [] });
    expect(await workspace.database.orm.select().from(faceMarks)).toMatchObject([{ x: 0.9 }]);
  });

  test('keeps no row for an empty map', async () => {
    await saveFaceMaps(workspace, visitId, { ...SAVED_MAPS, before: [] });
    expect(await workspace.database.orm.select().from(faceMaps)).toMatchObject([
      { phase: 'after' },
    ]);
  });

  test('stores the key by which a lot is searched', async () => {
    const rows = await workspace.database.orm.select().from(faceMarks);
    expect(rows.map((row) => row.lotKey)).toEqual([null, null, 'bx2041']);
  });

  test('changes neither map when the second one fails', async () => {
    const maps = { before: [buildMark()], after: [buildMark({ x: 2 })] };
    await expect(saveFaceMaps(workspace, visitId, maps)).rejects.toThrow();
    expect(await loadFaceMaps(workspace, visitId)).toEqual(SAVED_MAPS);
  });

  test('accepts a map at the mark limit', async () => {
    await saveFaceMaps(workspace, visitId, { before: buildMarks(MAX_MARKS_PER_MAP), after: [] });
    expect((await loadFaceMaps(workspace, visitId)).before).toHaveLength(MAX_MARKS_PER_MAP);
  });

  test('refuses a map above the mark limit', async () => {
    const maps = { before: buildMarks(MAX_MARKS_PER_MAP + 1), after: [] };
    await expect(saveFaceMaps(workspace, visitId, maps)).rejects.toMatchObject({
      messageKey: 'faceMaps.markLimitReached',
    });
  });

  test('reports a deleted visit', async () => {
    await expect(saveFaceMaps(workspace, 'missing', SAVED_MAPS)).rejects.toMatchObject({
      messageKey: 'errors.recordMissing',
    });
  });

  test('is denied in read-only mode', async () => {
    await enterReadOnlyMode(workspace);
    await expect(saveFaceMaps(workspace, visitId, SAVED_MAPS)).rejects.toThrow(AccessDeniedError);
  });
});

describe('loadFaceMapEditorData', () => {
  async function loadPreviousMap() {
    return (await loadFaceMapEditorData(workspace, visitId)).previousMap;
  }

  test('resolves to null for a deleted visit', async () => {
    expect(await loadFaceMapEditorData(workspace, 'missing')).toBeNull();
  });

  test('the previous map is from the latest earlier visit that has one', async () => {
    await addChartedVisit({ x: 0.1, startAt: '2026-10-01T10:00' });
    await addChartedVisit({ x: 0.2, startAt: '2026-11-01T10:00' });
    await addVisit(workspace, { clientId, startAt: '2026-12-01T10:00' });
    expect(await loadPreviousMap()).toMatchObject({
      startAt: '2026-11-01T10:00',
      marks: [{ x: 0.2 }],
    });
  });

  test("the previous map is that visit's After map when it has both", async () => {
    const previousVisitId = await addChartedVisit({ x: 0.1, startAt: '2026-11-01T10:00' });
    await addFaceMap(workspace, { visitId: previousVisitId, phase: 'after', marks: [{ x: 0.2 }] });
    expect(await loadPreviousMap()).toMatchObject({ marks: [{ x: 0.2 }] });
  });

  test('a later visit is not a previous one', async () => {
    await addChartedVisit({ x: 0.1, startAt: '2027-02-01T10:00' });
    expect(await loadPreviousMap()).toBeNull();
  });

  test('a cancelled visit is not a previous one', async () => {
    await addChartedVisit({ x: 0.1, startAt: '2026-11-01T10:00', status: 'cancelled' });
    expect(await loadPreviousMap()).toBeNull();
  });

  test("another client's visit is not a previous one", async () => {
    await addChartedVisit({
      x: 0.1,
      startAt: '2026-11-01T10:00',
      clientId: await addClient(workspace),
    });
    expect(await loadPreviousMap()).toBeNull();
  });
});

describe('loadThumbnailMarks', () => {
  test('prefers the After map', async () => {
    const marksByVisitId = await loadThumbnailMarks(workspace.database.orm, [visitId]);
    expect(marksByVisitId.get(visitId)).toEqual([{ x: 0.5, y: 0.25, color: '#FF9500' }]);
  });

  test('falls back to the Before map', async () => {
    const otherVisitId = await addChartedVisit({ x: 0.1 });
    const marksByVisitId = await loadThumbnailMarks(workspace.database.orm, [
      visitId,
      otherVisitId,
    ]);
    expect(marksByVisitId.get(otherVisitId)).toMatchObject([{ x: 0.1 }]);
  });

  test('has no entry for a visit without marks', async () => {
    const marksByVisitId = await loadThumbnailMarks(workspace.database.orm, [
      await addVisit(workspace),
    ]);
    expect(marksByVisitId.size).toBe(0);
  });
});

test.each([
  ['loadFaceMapEditorData', () => loadFaceMapEditorData(workspace, visitId)],
  ['loadThumbnailMarks', () => loadThumbnailMarks(workspace.database.orm, [visitId, 'other'])],
  ['loadProductUses', () => loadProductUses(workspace)],
  ['saveFaceMaps', () => saveFaceMaps(workspace, visitId, SAVED_MAPS)],
])('%s scans no table of visits, maps or marks', async (_name, runStatements) => {
  const { statements } = workspace.services.databaseDriver;
  statements.length = 0;
  await runStatements();

  const planSteps = [];
  for (const statement of statements.filter(({ sql }) => /"?(visits|face_ma)/.test(sql))) {
    const rows = await workspace.database.runExclusive((connection) =>
      connection.executeQuery(`explain query plan ${statement.sql}`, statement.parameters),
    );
    planSteps.push(...rows.map((row) => row.at(-1)));
  }
  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN (visits|face_ma|last_use)/));
});
