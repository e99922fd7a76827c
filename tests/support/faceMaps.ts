import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadFaceMaps } from '@/lib/faceMaps/faceMaps';
import { flushUpdates, launchApp, PHONE, press } from '@/tests/support/app';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

/** Half the chart's size, so that the fitted chart covers the canvas exactly. */
const CANVAS = { width: 300, height: 400 };

function toCanvasPosition({ x, y }) {
  return { x: x * CANVAS.width, y: y * CANVAS.height };
}

/** Jest has no layout pass, so the canvas gets its size here. */
export async function resizeChart(size = {}) {
  fireEvent(await screen.findByTestId('face-chart'), 'layout', {
    nativeEvent: { layout: { ...CANVAS, ...size } },
  });
  await flushUpdates();
}

/** Opens the editor from the Visit card. `phaseName` is "Before" or "After". */
export async function openFaceMap(phaseName) {
  await press(new RegExp(`^Face map, ${phaseName}`));
  await resizeChart();
}

/** Opens the Before map of today's visit. `previousMarks` belong to a visit on 1 December. */
export async function launchFaceMapEditor({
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
  const visitId = await addVisit(preparedWorkspace, { clientId, startAt });
  if (marks.length > 0) await addFaceMap(preparedWorkspace, { visitId, marks });
  if (previousMarks.length > 0) {
    const previousVisitId = await addVisit(preparedWorkspace, {
      clientId,
      startAt: '2026-12-01T10:00',
      status: 'completed',
    });
    await addFaceMap(preparedWorkspace, { visitId: previousVisitId, marks: previousMarks });
  }
  const workspace = await launchApp(preparedWorkspace, size);
  await press(/^\d.*, Marta Nowak/);
  await openFaceMap('Before');

  async function saveAndLoadMaps() {
    await press('Save');
    return loadFaceMaps(workspace, visitId);
  }
  return { workspace, saveAndLoadMaps };
}

async function fireChartGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

/** `point` is in fractions of the canvas, which are chart coordinates until the chart is zoomed. */
export function tapChart(point) {
  const position = toCanvasPosition(point);
  return fireChartGesture(
    'face-chart-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position })),
  );
}

export function dragOnChart(startPoint, endPoint, endState = State.END) {
  const start = toCanvasPosition(startPoint);
  const end = toCanvasPosition(endPoint);
  const moved = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  return fireChartGesture('face-chart-pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...moved },
    { state: endState, ...moved },
  ]);
}

export function pinchChart(focusPoint, scale) {
  const { x: focalX, y: focalY } = toCanvasPosition(focusPoint);
  return fireChartGesture('face-chart-pinch', [
    { state: State.BEGAN, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale },
    { state: State.END, focalX, focalY, scale },
  ]);
}

/** The centre of an unselected mark, in fractions of the canvas. */
export function getDrawnMarkPosition(number) {
  const mark = screen.getByTestId(`chart-mark-${number}`, { includeHiddenElements: true });
  const { left, top, width } = StyleSheet.flatten(mark.props.style);
  return { x: (left + width / 2) / CANVAS.width, y: (top + width / 2) / CANVAS.height };
}
