import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MAX_MARKS_PER_MAP } from '@/constants/faceMaps';
import { press } from '@/tests/support/app';
import {
  dragOnChart,
  getDrawnMarkPosition,
  launchFaceMapEditor,
  pinchChart,
  resizeChart,
  tapChart,
} from '@/tests/support/faceMaps';

const FOREHEAD = { x: 0.5, y: 0.25 };
const CHIN = { x: 0.5, y: 0.75 };

function setKeyboardHeight(height) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

test('a tap places a mark with the suggested zone', async () => {
  await launchFaceMapEditor();
  await tapChart(CHIN);
  expect(screen.getByRole('button', { name: 'Zone: Chin' })).toBeOnTheScreen();
});

test('a tap on a mark selects it and adds none', async () => {
  await launchFaceMapEditor({ marks: [{ ...FOREHEAD, note: 'Dry patch' }] });
  await tapChart({ x: 0.52, y: 0.26 });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dry patch');
});

test('a drag moves a mark', async () => {
  const { saveAndLoadMaps } = await launchFaceMapEditor({ marks: [FOREHEAD] });
  await dragOnChart(FOREHEAD, CHIN);
  expect((await saveAndLoadMaps()).before).toMatchObject([{ ...CHIN, zone: 'chin' }]);
});

test('a drag that the system cancels leaves the mark where it was', async () => {
  const { saveAndLoadMaps } = await launchFaceMapEditor({ marks: [FOREHEAD] });
  await dragOnChart(FOREHEAD, CHIN, State.CANCELLED);
  expect((await saveAndLoadMaps()).before).toMatchObject([FOREHEAD]);
});

test('a tap after a pinch is mapped through the zoom', async () => {
  const { saveAndLoadMaps } = await launchFaceMapEditor();
  await pinchChart({ x: 0.5, y: 0.5 }, 2);
  await tapChart({ x: 0.75, y: 0.25 });
  expect((await saveAndLoadMaps()).before).toMatchObject([{ x: 0.625, y: 0.375 }]);
});

test('a drag beside the marks pans a zoomed chart', async () => {
  await launchFaceMapEditor({ marks: [{ x: 0.5, y: 0.5 }] });
  await press('Zoom in');
  await dragOnChart({ x: 0.25, y: 0.25 }, { x: 0.5, y: 0.25 });
  expect(getDrawnMarkPosition(1)).toEqual({ x: 0.75, y: 0.5 });
});

test('a lower canvas keeps the selected mark in view', async () => {
  await launchFaceMapEditor({ marks: [CHIN] });
  await tapChart(CHIN);
  await resizeChart({ height: 100 });
  await press('Show all marks');
  // The middle of 100 dp, as a fraction of the original 400 dp.
  expect(getDrawnMarkPosition(1).y).toBe(0.125);
});

test('a tap that closes the keyboard places no mark', async () => {
  setKeyboardHeight(300);
  await launchFaceMapEditor();
  await tapChart(CHIN);
  expect(screen.getByRole('img', { name: 'Face chart: No marks' })).toBeOnTheScreen();
});

test('a mark above the limit is refused with a message', async () => {
  await launchFaceMapEditor({ marks: Array(MAX_MARKS_PER_MAP).fill(FOREHEAD) });
  await tapChart(CHIN);
  expect(screen.getByText(new RegExp(`holds up to ${MAX_MARKS_PER_MAP} marks`))).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: `Face chart: ${MAX_MARKS_PER_MAP} marks` }),
  ).toBeOnTheScreen();
});
