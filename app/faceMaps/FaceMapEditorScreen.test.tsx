import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { State } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MARK_COLORS, MAX_MARKS_PER_MAP } from '@/constants/faceMaps';
import { loadFaceMaps } from '@/lib/faceMaps/faceMaps';
import {
  launchApp,
  PHONE,
  press,
  selectMenuItem,
  setWindowSize,
  TABLET,
  typeText,
} from '@/tests/support/app';
import {
  dragOnChart,
  getDrawnMarkPosition,
  openFaceMap,
  pinchChart,
  resizeChart,
  tapChart,
} from '@/tests/support/faceMaps';
import { buildDosedMark, buildMark } from '@/tests/support/marks';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const FOREHEAD = { x: 0.5, y: 0.25 };
const CHIN = { x: 0.5, y: 0.75 };

let workspace;
let visitId;

/** Opens the Before map of today's visit. `previousMarks` belong to a visit on 1 December. */
async function openEditor({
  marks = [],
  previousMarks = [],
  isReadOnly = false,
  size = PHONE,
} = {}) {
  const preparedWorkspace = await createWorkspace();
  const clientId = await addClient(preparedWorkspace);
  if (isReadOnly) await enterReadOnlyMode(preparedWorkspace);
  // Read-only mode is 15 days later.
  const startAt = isReadOnly ? '2027-01-27T10:00' : '2027-01-12T10:00';
  visitId = await addVisit(preparedWorkspace, { clientId, startAt });
  if (marks.length > 0) await addFaceMap(preparedWorkspace, { visitId, marks });
  if (previousMarks.length > 0) {
    const previousVisitId = await addVisit(preparedWorkspace, {
      clientId,
      startAt: '2026-12-01T10:00',
      status: 'completed',
    });
    await addFaceMap(preparedWorkspace, { visitId: previousVisitId, marks: previousMarks });
  }
  workspace = await launchApp(preparedWorkspace, size);
  await press(/^\d.*, Marta Nowak/);
  await openFaceMap('Before');
}

async function saveAndLoadMaps() {
  await press('Save');
  return loadFaceMaps(workspace, visitId);
}

function setKeyboardHeight(height) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

describe('the chart', () => {
  test('a tap places a mark with the suggested zone', async () => {
    await openEditor();
    await tapChart(CHIN);
    expect(screen.getByRole('button', { name: 'Zone: Chin' })).toBeOnTheScreen();
  });

  test('a tap on a mark selects it and adds none', async () => {
    await openEditor({ marks: [{ ...FOREHEAD, note: 'Dry patch' }] });
    await tapChart({ x: 0.52, y: 0.26 });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dry patch');
  });

  test('a drag moves a mark', async () => {
    await openEditor({ marks: [FOREHEAD] });
    await dragOnChart(FOREHEAD, CHIN);
    expect((await saveAndLoadMaps()).before).toMatchObject([{ ...CHIN, zone: 'chin' }]);
  });

  test('a drag that the system cancels leaves the mark where it was', async () => {
    await openEditor({ marks: [FOREHEAD] });
    await dragOnChart(FOREHEAD, CHIN, State.CANCELLED);
    expect((await saveAndLoadMaps()).before).toMatchObject([FOREHEAD]);
  });

  test('a tap after a pinch is mapped through the zoom', async () => {
    await openEditor();
    await pinchChart({ x: 0.5, y: 0.5 }, 2);
    await tapChart({ x: 0.75, y: 0.25 });
    expect((await saveAndLoadMaps()).before).toMatchObject([{ x: 0.625, y: 0.375 }]);
  });

  test('a drag beside the marks pans a zoomed chart', async () => {
    await openEditor({ marks: [{ x: 0.5, y: 0.5 }] });
    await press('Zoom in');
    await dragOnChart({ x: 0.25, y: 0.25 }, { x: 0.5, y: 0.25 });
    expect(getDrawnMarkPosition(1)).toEqual({ x: 0.75, y: 0.5 });
  });

  test('a lower canvas keeps the selected mark in view', async () => {
    await openEditor({ marks: [CHIN] });
    await tapChart(CHIN);
    await resizeChart({ height: 100 });
    await press('Show all marks');
    // The middle of 100 dp, as a fraction of the original 400 dp.
    expect(getDrawnMarkPosition(1).y).toBe(0.125);
  });

  test('a tap that closes the keyboard places no mark', async () => {
    setKeyboardHeight(300);
    await openEditor();
    await tapChart(CHIN);
    expect(screen.getByRole('img', { name: 'Face chart: No marks' })).toBeOnTheScreen();
  });

  test('a mark above the limit is refused with a message', async () => {
    await openEditor({ marks: Array(MAX_MARKS_PER_MAP).fill(FOREHEAD) });
    await tapChart(CHIN);
    expect(
      screen.getByText(new RegExp(`holds up to ${MAX_MARKS_PER_MAP} marks`)),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: `Face chart: ${MAX_MARKS_PER_MAP} marks` }),
    ).toBeOnTheScreen();
  });
});

describe('the chooser', () => {
  test('sets the zone, colour and note', async () => {
    await openEditor();
    await tapChart(CHIN);
    await selectMenuItem('Zone: Chin', 'Left jawline');
    await press('Green', 'radio');
    await typeText('Note', 'Bruise');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { zone: 'jawline-left', color: MARK_COLORS[2], note: 'Bruise' },
    ]);
  });

  test('amounts of a carried-over product are totalled on the Visit card', async () => {
    await openEditor();
    await tapChart(CHIN);
    await press('Product and amount');
    await typeText('Product', 'Filler');
    await typeText('Lot number', 'F-77');
    await typeText('Amount', '0,5');
    await press('ml', 'radio');
    await tapChart(FOREHEAD);
    await typeText('Amount', '0.25');
    await press('Save');
    expect(await screen.findByText('0.75 ml')).toBeOnTheScreen();
    expect(screen.getByText('Lot F-77 · 2 marks')).toBeOnTheScreen();
  });

  test('suggests an earlier product and then its lot', async () => {
    await openEditor({ previousMarks: [buildDosedMark()] });
    await tapChart(CHIN);
    await press('Product and amount');
    await press('Use Toxin A');
    await press('Use Lot BX-2041');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { product: 'Toxin A', lotNumber: 'BX-2041', amountThousandths: null },
    ]);
  });

  test('Save returns to an invalid amount on the other map, with its text and error', async () => {
    await openEditor();
    await tapChart(CHIN);
    await press('Product and amount');
    await typeText('Amount', '1,2,3');
    await press('Product and amount');
    await press('After', 'radio');
    await press('Save');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,2,3');
    expect(screen.getByText(/^Enter 0.001 to 999/)).toBeOnTheScreen();
  });

  test('shows no error while an amount is being typed', async () => {
    await openEditor();
    await tapChart(CHIN);
    await press('Product and amount');
    fireEvent(screen.getByLabelText('Amount'), 'focus');
    await typeText('Amount', '0,');
    expect(screen.queryByText(/^Enter 0.001 to 999/)).toBeNull();
  });

  test('keeps its text through a rotation', async () => {
    await openEditor({ size: TABLET });
    await tapChart(CHIN);
    await typeText('Note', 'Bruise');
    setWindowSize({ width: TABLET.height, height: TABLET.width });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bruise');
  });
});

describe('the list', () => {
  test('adds a mark in a chosen zone', async () => {
    await openEditor();
    await selectMenuItem('Add mark', 'Left cheek');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { zone: 'cheek-left', x: 0.625, y: 0.506 },
    ]);
  });

  test('names everything about a mark, and opens it', async () => {
    await openEditor({ marks: [buildDosedMark({ note: 'Bruise' })] });
    await press('Mark 1, Forehead, Toxin A · 4 U · Lot BX-2041, Bruise, Orange');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bruise');
  });

  test('removes a mark', async () => {
    await openEditor({ marks: [FOREHEAD, CHIN] });
    await press('Remove mark 1');
    expect((await saveAndLoadMaps()).before).toMatchObject([CHIN]);
  });

  test('Undo brings a removed mark back', async () => {
    await openEditor({ marks: [FOREHEAD] });
    await press('Remove mark 1');
    await press('Undo');
    expect(screen.getByRole('button', { name: /^Mark 1, Forehead/ })).toBeOnTheScreen();
  });
});

describe('an empty map', () => {
  test('After starts from the unsaved Before draft, and both are saved', async () => {
    await openEditor({ marks: [buildDosedMark(FOREHEAD)] });
    await tapChart(CHIN);
    await press('After', 'radio');
    await press('Copy from Before');
    expect(await saveAndLoadMaps()).toMatchObject({
      before: [buildDosedMark(FOREHEAD), CHIN],
      after: [buildMark(FOREHEAD), buildMark({ ...CHIN, zone: 'chin' })],
    });
  });

  test('Before starts from the previous visit, without its doses', async () => {
    await openEditor({ previousMarks: [buildDosedMark()] });
    await press(/^Copy from .*Dec/);
    expect((await saveAndLoadMaps()).before).toEqual([buildMark()]);
  });
});

describe('leaving', () => {
  test('with changes asks first', async () => {
    await openEditor();
    await tapChart(CHIN);
    await press('Close');
    await press('Keep editing');
    expect(screen.getByRole('img', { name: 'Face chart: 1 mark' })).toBeOnTheScreen();
  });

  test('after undoing every change does not ask', async () => {
    await openEditor();
    await tapChart(CHIN);
    await press('Undo');
    await press('Close');
    expect(screen.queryByTestId('face-chart')).toBeNull();
  });

  test('a failed save is shown and can be repeated', async () => {
    await openEditor();
    await tapChart(CHIN);
    await workspace.database.orm.run(sql`pragma query_only = on`);
    await press('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await workspace.database.orm.run(sql`pragma query_only = off`);
    expect((await saveAndLoadMaps()).before).toMatchObject([CHIN]);
  });
});

describe('in read-only mode', () => {
  test("a mark's details can be read", async () => {
    await openEditor({ marks: [buildDosedMark()], isReadOnly: true });
    await tapChart(FOREHEAD);
    expect(screen.getByText('Toxin A · 4 U · Lot BX-2041')).toBeOnTheScreen();
  });

  test.each([
    ['placing', () => tapChart(CHIN)],
    ['removing', () => press('Remove mark 1')],
    ['editing', () => tapChart(FOREHEAD).then(() => press('Edit mark 1'))],
  ])('%s a mark opens the Paywall', async (_name, attemptEdit) => {
    await openEditor({ marks: [FOREHEAD], isReadOnly: true });
    await attemptEdit();
    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('a drag does not move a mark', async () => {
    await openEditor({ marks: [FOREHEAD], isReadOnly: true });
    await dragOnChart(FOREHEAD, CHIN);
    expect(getDrawnMarkPosition(1)).toEqual(FOREHEAD);
  });
});
