import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { MARK_COLORS } from '@/constants/faceMaps';
import { deleteVisit } from '@/lib/visits/visits';
import {
  launchApp,
  press,
  selectMenuItem,
  setWindowSize,
  TABLET,
  typeText,
} from '@/tests/support/app';
import {
  dragOnChart,
  getDrawnMarkPosition,
  launchFaceMapEditor,
  tapChart,
} from '@/tests/support/faceMaps';
import { buildDosedMark, buildMark } from '@/tests/support/marks';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const FOREHEAD = { x: 0.5, y: 0.25 };
const CHIN = { x: 0.5, y: 0.75 };

describe('the chooser', () => {
  test('sets the zone, colour and note', async () => {
    const { saveAndLoadMaps } = await launchFaceMapEditor();
    await tapChart(CHIN);
    await selectMenuItem('Zone: Chin', 'Left jawline');
    await press('Green', 'radio');
    await typeText('Note', 'Bruise');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { zone: 'jawline-left', color: MARK_COLORS[2], note: 'Bruise' },
    ]);
  });

  test('amounts of a carried-over product are totalled on the Visit card', async () => {
    await launchFaceMapEditor();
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
    const { saveAndLoadMaps } = await launchFaceMapEditor({ previousMarks: [buildDosedMark()] });
    await tapChart(CHIN);
    await press('Product and amount');
    await press('Use Toxin A');
    await press('Use Lot BX-2041');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { product: 'Toxin A', lotNumber: 'BX-2041', amountThousandths: null },
    ]);
  });

  test('Save returns to an invalid amount on the other map, with its text and error', async () => {
    await launchFaceMapEditor();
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
    await launchFaceMapEditor();
    await tapChart(CHIN);
    await press('Product and amount');
    fireEvent(screen.getByLabelText('Amount'), 'focus');
    await typeText('Amount', '0,');
    expect(screen.queryByText(/^Enter 0.001 to 999/)).toBeNull();
  });

  test('keeps its text through a rotation', async () => {
    await launchFaceMapEditor({ size: TABLET });
    await tapChart(CHIN);
    await typeText('Note', 'Bruise');
    setWindowSize({ width: TABLET.height, height: TABLET.width });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bruise');
  });
});

describe('the list', () => {
  test('adds a mark in a chosen zone', async () => {
    const { saveAndLoadMaps } = await launchFaceMapEditor();
    await selectMenuItem('Add mark', 'Left cheek');
    expect((await saveAndLoadMaps()).before).toMatchObject([
      { zone: 'cheek-left', x: 0.625, y: 0.506 },
    ]);
  });

  test('names everything about a mark, and opens it', async () => {
    await launchFaceMapEditor({ marks: [buildDosedMark({ note: 'Bruise' })] });
    await press('Mark 1, Forehead, Toxin A · 4 U Lot BX-2041, Bruise, Orange');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bruise');
  });

  test('removes a mark', async () => {
    const { saveAndLoadMaps } = await launchFaceMapEditor({ marks: [FOREHEAD, CHIN] });
    await press('Remove mark 1');
    expect((await saveAndLoadMaps()).before).toMatchObject([CHIN]);
  });

  test('Undo brings a removed mark back', async () => {
    await launchFaceMapEditor({ marks: [FOREHEAD] });
    await press('Remove mark 1');
    await press('Undo');
    expect(screen.getByRole('button', { name: /^Mark 1, Forehead/ })).toBeOnTheScreen();
  });
});

describe('an empty map', () => {
  test('After starts from the unsaved Before draft, and both are saved', async () => {
    const { saveAndLoadMaps } = await launchFaceMapEditor({ marks: [buildDosedMark(FOREHEAD)] });
    await tapChart(CHIN);
    await press('After', 'radio');
    await press('Copy from Before');
    expect(await saveAndLoadMaps()).toMatchObject({
      before: [buildDosedMark(FOREHEAD), CHIN],
      after: [buildMark(FOREHEAD), buildMark({ ...CHIN, zone: 'chin' })],
    });
  });

  test('Before starts from the previous visit, without its doses', async () => {
    const { saveAndLoadMaps } = await launchFaceMapEditor({ previousMarks: [buildDosedMark()] });
    await press(/^Copy from .*Dec/);
    expect((await saveAndLoadMaps()).before).toEqual([buildMark()]);
  });
});

describe('leaving', () => {
  test('with changes asks first', async () => {
    await launchFaceMapEditor();
    await tapChart(CHIN);
    await press('Close');
    await press('Keep editing');
    expect(screen.getByRole('img', { name: 'Face chart: 1 mark' })).toBeOnTheScreen();
  });

  test('after undoing every change does not ask', async () => {
    await launchFaceMapEditor();
    await tapChart(CHIN);
    await press('Undo');
    await press('Close');
    expect(screen.queryByTestId('face-chart')).toBeNull();
  });

  test('a failed save is shown and can be repeated', async () => {
    const { workspace, saveAndLoadMaps } = await launchFaceMapEditor();
    await tapChart(CHIN);
    await workspace.database.orm.run(sql`pragma query_only = on`);
    await press('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await workspace.database.orm.run(sql`pragma query_only = off`);
    expect((await saveAndLoadMaps()).before).toMatchObject([CHIN]);
  });
});

describe('for a deleted visit', () => {
  beforeEach(async () => {
    const preparedWorkspace = await createWorkspace();
    const clientId = await addClient(preparedWorkspace);
    const visitId = await addVisit(preparedWorkspace, { clientId, startAt: '2027-01-12T10:00' });
    const workspace = await launchApp(preparedWorkspace);
    await press(/^\d.*, Marta Nowak/);
    // The app does not observe this workspace's changes, so its Visit card stays open.
    await deleteVisit(workspace, visitId);
    await press(/^Face map, Before/);
  });

  test('a message replaces the chart', () => {
    expect(screen.getByText('This visit has been deleted')).toBeOnTheScreen();
    expect(screen.queryByTestId('face-chart')).toBeNull();
  });

  test('Back closes the editor', async () => {
    await press('Back');
    expect(screen.queryByText('This visit has been deleted')).toBeNull();
  });
});

describe('in read-only mode', () => {
  test("a mark's details can be read", async () => {
    await launchFaceMapEditor({ marks: [buildDosedMark()], isReadOnly: true });
    await tapChart(FOREHEAD);
    expect(screen.getByText('Toxin A · 4 U Lot BX-2041')).toBeOnTheScreen();
  });

  test.each([
    ['placing', () => tapChart(CHIN)],
    ['removing', () => press('Remove mark 1')],
    ['editing', () => tapChart(FOREHEAD).then(() => press('Edit mark 1'))],
  ])('%s a mark opens the Paywall', async (_name, attemptEdit) => {
    await launchFaceMapEditor({ marks: [FOREHEAD], isReadOnly: true });
    await attemptEdit();
    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('a drag does not move a mark', async () => {
    await launchFaceMapEditor({ marks: [FOREHEAD], isReadOnly: true });
    await dragOnChart(FOREHEAD, CHIN);
    expect(getDrawnMarkPosition(1)).toEqual(FOREHEAD);
  });
});
