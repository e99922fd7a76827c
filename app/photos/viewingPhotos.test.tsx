import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, launchApp, openSection, press } from '@/tests/support/app';
import { listPhotoFileNames, listPhotoRows } from '@/tests/support/photos';
import { addClient, addPhoto, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const BEFORE_LABEL = 'Before photo, 12 Jan 2027, Chemical peel';
const AFTER_LABEL = 'After photo, 12 Jan 2027, Chemical peel';
const OLDER_LABEL = 'Before photo, 1 Dec 2026, Microneedling';

let workspace;
let visitId;

beforeEach(async () => {
  workspace = await createWorkspace();
  const clientId = await addClient(workspace, { fullName: 'Marta Nowak' });
  visitId = await addVisit(workspace, { clientId, procedureName: 'Chemical peel' });
  const olderVisitId = await addVisit(workspace, {
    clientId,
    procedureName: 'Microneedling',
    startAt: '2026-12-01T10:00',
  });
  await addPhoto(workspace, { clientId, visitId, phase: 'before' });
  await addPhoto(workspace, { clientId, visitId, phase: 'after' });
  await addPhoto(workspace, { clientId, visitId: olderVisitId, phase: 'before' });
});

/** Jest has no layout engine, so the stage has to be given its size. */
async function layOutStage() {
  fireEvent(await screen.findByTestId('photo-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  await flushUpdates();
}

async function openFromVisit(buttonName) {
  workspace = await launchApp(workspace);
  await press(/^10:00.*Marta Nowak/);
  await press(buttonName);
  await layOutStage();
}

async function openFromClient(buttonName) {
  workspace = await launchApp(workspace);
  await openSection('Clients');
  await press(/^Marta Nowak/);
  await press('Photos', 'radio');
  await press(buttonName);
  await layOutStage();
}

async function drag(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

function swipeLeft() {
  return drag('photo-pager-pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: -200 },
    { state: State.END, translationX: -200, velocityX: -500 },
  ]);
}

async function deleteCurrentPhoto() {
  await press('Delete');
  await screen.findByText('Delete this photo?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await flushUpdates();
}

function listShownLabels() {
  return screen.getAllByRole('img').map((element) => element.props['aria-label']);
}

describe('the viewer', () => {
  test("pages through one visit's photos when it is opened from the visit", async () => {
    await openFromVisit(AFTER_LABEL);

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test("pages through all the client's photos when it is opened from the client", async () => {
    await openFromClient(AFTER_LABEL);

    await press('Next photo');

    expect(listShownLabels()).toEqual([OLDER_LABEL]);
  });

  test('shows the next photo after a swipe', async () => {
    await openFromVisit(BEFORE_LABEL);

    await swipeLeft();

    expect(listShownLabels()).toEqual([AFTER_LABEL]);
  });

  test('keeps a retagged photo at its index', async () => {
    await openFromVisit(BEFORE_LABEL);

    await press('Other', 'radio');

    expect(listShownLabels()).toEqual(['Other photo, 12 Jan 2027, Chemical peel']);
    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('moves a photo to another visit and keeps it on screen', async () => {
    await openFromVisit(AFTER_LABEL);

    await press('Move');
    await press(/^Microneedling/, 'radio');
    await layOutStage();

    expect(listShownLabels()).toEqual(['After photo, 1 Dec 2026, Microneedling']);
  });

  test("stays open when Android's back button closes the list of visits", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFromVisit(BEFORE_LABEL);
    await press('Move');
    const [, navigateBack] = addListener.mock.calls[0];

    act(() => void navigateBack());

    expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
  });

  test('undoes a move', async () => {
    await openFromVisit(BEFORE_LABEL);
    await press('Move');
    await press(/^Microneedling/, 'radio');

    await press('Undo');

    expect((await listPhotoRows(workspace))[0].visitId).toBe(visitId);
  });

  test('shows the next photo after a confirmed deletion', async () => {
    await openFromVisit(BEFORE_LABEL);

    await deleteCurrentPhoto();

    expect(listShownLabels()).toEqual([AFTER_LABEL]);
    expect(listPhotoFileNames(workspace)).toHaveLength(2);
  });

  test('closes when its last photo is deleted', async () => {
    await openFromVisit(AFTER_LABEL);

    await deleteCurrentPhoto();
    await deleteCurrentPhoto();

    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('explains a missing file', async () => {
    await openFromClient(OLDER_LABEL);
    const image = screen.getAllByTestId('photo-image', { includeHiddenElements: true }).at(-1);

    fireEvent(image, 'error', { nativeEvent: { error: 'ENOENT' } });

    expect(screen.getByText(/file is missing or damaged/)).toBeOnTheScreen();
  });

  test.each([
    ['After', 'radio'],
    ['Move', 'button'],
    ['Delete', 'button'],
  ])('opens the Paywall for %s in read-only mode', async (name, role) => {
    await enterReadOnlyMode(workspace);
    await openFromClient(BEFORE_LABEL);

    await press(name, role);

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  test("shows a visit's before and after photos after one tap", async () => {
    await openFromVisit('Compare');

    expect(listShownLabels()).toEqual([BEFORE_LABEL, AFTER_LABEL]);
  });

  test('spans the whole treatment when it is opened from the client', async () => {
    await openFromClient('Compare');

    expect(listShownLabels()).toEqual([OLDER_LABEL, AFTER_LABEL]);
    expect(screen.getByText('42 days apart')).toBeOnTheScreen();
  });

  test("replaces one side with any of the client's photos", async () => {
    await openFromVisit('Compare');

    await press(`${BEFORE_LABEL}: Change`);
    await press(OLDER_LABEL, 'radio');
    await layOutStage();

    expect(listShownLabels()).toEqual([OLDER_LABEL, AFTER_LABEL]);
  });

  test('lets a screen reader move the divider', async () => {
    await openFromVisit('Compare');
    await press('Slider', 'radio');
    const slider = screen.getByRole('adjustable');

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(slider).toHaveAccessibilityValue({ now: 40 });
  });
});
