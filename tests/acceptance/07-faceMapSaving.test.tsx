import { screen, within } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import { getDrawnMarkPosition, openFaceMap, tapChart } from '@/tests/support/faceMaps';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const FOREHEAD = { x: 0.5, y: 0.25 };
const LEFT_CHEEK = { x: 0.7, y: 0.5 };

beforeEach(async () => {
  const workspace = await createWorkspace();
  await addVisit(workspace);
  await launchApp(workspace);
  await press(/^\d.*, Marta Nowak/);
  await openFaceMap('Before');
  await tapChart(FOREHEAD);
  await tapChart(LEFT_CHEEK);
  await press('Save');
});

test('two saved marks reopen at the same positions', async () => {
  await openFaceMap('Before');

  expect([getDrawnMarkPosition(1), getDrawnMarkPosition(2)]).toEqual([FOREHEAD, LEFT_CHEEK]);
});

test("two saved marks appear in the client's history thumbnail", async () => {
  await openSection('Clients');
  await press(/^Marta Nowak/);

  const thumbnail = await screen.findByTestId('face-map-thumbnail', {
    includeHiddenElements: true,
  });
  const { d: pathData } = within(thumbnail).getByTestId('chart-marks', {
    includeHiddenElements: true,
  }).props;
  // Each circle starts at its left edge, one radius from its centre, in chart pixels.
  const centers = [...pathData.matchAll(/M(\d+) (\d+)a(\d+)/g)].map(([, left, y, radius]) => ({
    x: (Number(left) + Number(radius)) / 600,
    y: Number(y) / 800,
  }));
  expect(centers).toEqual([FOREHEAD, LEFT_CHEEK]);
});
