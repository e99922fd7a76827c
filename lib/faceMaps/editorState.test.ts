import { MARK_COLORS } from '@/constants/faceMaps';
import { createDrafts, parseDrafts } from '@/lib/faceMaps/drafts';
import { createEditorState, reduceEditorState } from '@/lib/faceMaps/editorState';
import { buildDosedMark, buildMark } from '@/tests/support/marks';

const FOREHEAD = { x: 0.5, y: 0.25 };
const CHIN = { x: 0.5, y: 0.75 };
const GREEN = MARK_COLORS[2];
const UNDO = { type: 'undo' };

/** Starts on the Before map, whose marks have the ids 0, 1 and so on. */
function applyActions(savedMarks, actions) {
  const drafts = createDrafts({ before: savedMarks, after: [] }, String);
  return actions.reduce(reduceEditorState, createEditorState(drafts, 'before'));
}

function typeNote(markId, text) {
  return { type: 'setText', markId, field: 'note', text };
}

describe('add', () => {
  test('suggests the zone from the position', () => {
    const { drafts } = applyActions([], [{ type: 'add', point: CHIN }]);
    expect(drafts.before).toMatchObject([{ ...CHIN, zone: 'chin' }]);
  });

  test('selects the new mark', () => {
    const { drafts, selectedMarkId } = applyActions([buildMark()], [{ type: 'add', point: CHIN }]);
    expect(drafts.before.findIndex((mark) => mark.id === selectedMarkId)).toBe(1);
  });

  test('uses the colour that was chosen last, on any mark', () => {
    const { drafts } = applyActions(
      [buildMark(), buildMark()],
      [
        { type: 'update', markId: 0, changes: { color: GREEN } },
        { type: 'add', point: CHIN },
      ],
    );
    expect(drafts.before[2].color).toBe(GREEN);
  });

  test("carries over the previous mark's product, lot and unit, but not its amount or note", () => {
    const { drafts } = applyActions(
      [buildDosedMark({ amountUnit: 'ml', note: 'Bruise' })],
      [{ type: 'add', point: CHIN }],
    );
    expect(drafts.before[1]).toMatchObject({
      product: 'Toxin A',
      lotNumber: 'BX-2041',
      amountUnit: 'ml',
      amount: '',
      note: '',
    });
  });
});

describe('move', () => {
  test('suggests a zone for the new position', () => {
    const { drafts } = applyActions(
      [buildMark(FOREHEAD)],
      [{ type: 'move', markId: 0, point: CHIN }],
    );
    expect(drafts.before).toMatchObject([{ ...CHIN, zone: 'chin' }]);
  });

  test('keeps a zone that the user chose', () => {
    const { drafts } = applyActions(
      [buildMark({ ...FOREHEAD, zone: 'glabella' })],
      [{ type: 'move', markId: 0, point: CHIN }],
    );
    expect(drafts.before[0].zone).toBe('glabella');
  });
});

test('removing the selected mark clears the selection', () => {
  const state = applyActions(
    [],
    [
      { type: 'add', point: CHIN },
      { type: 'remove', markId: 0 },
    ],
  );
  expect(state).toMatchObject({ drafts: { before: [] }, selectedMarkId: null });
});

test('a copy has only the positions, zones and colours of its source', () => {
  const appearance = { ...CHIN, zone: 'neck', color: GREEN };
  const { drafts } = applyActions(
    [],
    [{ type: 'copy', marks: [buildDosedMark({ ...appearance, note: 'Bruise' })] }],
  );
  expect(parseDrafts(drafts).before).toEqual([buildMark(appearance)]);
});

test('switching the phase keeps both drafts', () => {
  const { drafts } = applyActions(
    [],
    [
      { type: 'add', point: FOREHEAD },
      { type: 'select', phase: 'after', markId: null },
      { type: 'add', point: CHIN },
    ],
  );
  expect(drafts).toMatchObject({ before: [FOREHEAD], after: [CHIN] });
});

describe('undo', () => {
  test.each([
    { type: 'add', point: CHIN },
    { type: 'move', markId: 0, point: CHIN },
    { type: 'update', markId: 0, changes: { zone: 'nose' } },
    typeNote(0, 'Bruise'),
    { type: 'remove', markId: 0 },
    { type: 'copy', marks: [buildMark(CHIN)] },
  ])('reverts $type', (action) => {
    const { drafts } = applyActions([buildDosedMark()], [action, UNDO]);
    expect(parseDrafts(drafts).before).toEqual([buildDosedMark()]);
  });

  test('reverts consecutive keystrokes in one field as one step', () => {
    const { drafts } = applyActions([buildMark()], [typeNote(0, 'D'), typeNote(0, 'Dry'), UNDO]);
    expect(drafts.before[0].note).toBe('');
  });

  test('keeps what was typed for another mark', () => {
    const { drafts } = applyActions(
      [buildMark(), buildMark()],
      [typeNote(0, 'Dry'), typeNote(1, 'Red'), UNDO],
    );
    expect(drafts.before.map((mark) => mark.note)).toEqual(['Dry', '']);
  });

  test('returns to the map where the change was made', () => {
    const state = applyActions(
      [],
      [{ type: 'add', point: CHIN }, { type: 'select', phase: 'after', markId: null }, UNDO],
    );
    expect(state.phase).toBe('before');
  });

  test('changes nothing when there is no step to revert', () => {
    expect(applyActions([buildMark()], [UNDO])).toEqual(applyActions([buildMark()], []));
  });
});
