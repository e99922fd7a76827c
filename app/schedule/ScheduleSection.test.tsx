import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, launchApp, PHONE, press, setWindowSize, TABLET } from '@/tests/support/app';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace({ now: '2027-01-12T08:00' });
});

async function addVisitFor(fullName, columns = {}, clientInput = {}) {
  const clientId = await addClient(workspace, { fullName, ...clientInput });
  return addVisit(workspace, { clientId, ...columns });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

function getSelectedDay() {
  return screen.getAllByRole('radio', { checked: true })[0];
}

/** Every text but the tab bar's, which React Navigation renders again on a timer of its own. */
function listScheduleTexts() {
  return screen.getAllByText(/^(?!Schedule$)/);
}

async function moveClock(now) {
  act(() => workspace.services.clock.setNow(toInstant(now)));
  await flushUpdates();
}

async function swipeWeek(translationX) {
  act(() => {
    fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: 0 }, { translationX }]);
  });
  await flushUpdates();
}

describe('the selected day', () => {
  test('follows today past midnight', async () => {
    await launchApp(workspace);
    await moveClock('2027-01-13T00:00');
    expect(getSelectedDay()).toHaveAccessibleName(/13 January/);
  });

  test('stays on a chosen day past midnight', async () => {
    await launchApp(workspace);
    await press(/15 January/, 'radio');
    await moveClock('2027-01-13T00:00');
    expect(getSelectedDay()).toHaveAccessibleName(/15 January/);
  });

  test.each([
    [-120, /19 January/],
    [120, / 5 January/],
    [-20, /12 January/],
  ])('after a swipe of %i dp matches %s', async (translationX, expectedName) => {
    await launchApp(workspace);
    await swipeWeek(translationX);
    expect(getSelectedDay()).toHaveAccessibleName(expectedName);
  });

  test('moves by a week through an accessibility action', async () => {
    await launchApp(workspace);
    fireEvent(queryButton(/Choose a day/), 'accessibilityAction', {
      nativeEvent: { actionName: 'nextWeek' },
    });
    await flushUpdates();
    expect(getSelectedDay()).toHaveAccessibleName(/19 January/);
  });

  test('is chosen in the month calendar', async () => {
    await addVisitFor('Lea Brandt', { startAt: '2027-02-17T10:00' });
    await launchApp(workspace);
    await press(/Choose a day/);
    await press('Next month');
    await press(/17 February 2027, 1 visit/, 'radio');
    expect(screen.getByText('Lea Brandt')).toBeOnTheScreen();
  });

  test('returns with Today', async () => {
    await launchApp(workspace);
    await swipeWeek(-120);
    await press('Today');
    expect(getSelectedDay()).toHaveAccessibleName(/12 January/);
  });

  test('survives a rotation', async () => {
    await launchApp(workspace, TABLET);
    await swipeWeek(-120);
    setWindowSize(PHONE);
    await flushUpdates();
    expect(getSelectedDay()).toHaveAccessibleName(/19 January/);
  });
});

describe('a row', () => {
  test('announces its allergy, birthday and next-visit markers', async () => {
    const allergies = [{ substance: 'Latex', details: '' }];
    await addVisitFor('Lea Brandt', {}, { allergies, birthDate: '1990-01-12' });
    await launchApp(workspace);
    expect(queryButton(/^10:00/)).toHaveAccessibleName(
      '10:00 – 10:45, Lea Brandt, Chemical peel, Allergies and contraindications, Birthday, Next visit',
    );
  });

  test('uses the 12-hour clock of the device', async () => {
    workspace = await createWorkspace({ locale: { regionCode: 'US', uses24HourClock: false } });
    await addVisitFor('Lea Brandt', { startAt: '2027-01-12T13:30' });
    await launchApp(workspace);
    expect(screen.getByText('1:30 PM')).toBeOnTheScreen();
  });
});

describe('the status chip', () => {
  beforeEach(() => addVisitFor('Lea Brandt', { priceMinor: 6000 }));

  test('cycles through completed and cancelled back to planned', async () => {
    await launchApp(workspace);
    await press('Planned: Lea Brandt');
    await press('Completed: Lea Brandt');
    await press('Cancelled: Lea Brandt');
    expect(queryButton('Planned: Lea Brandt')).toBeOnTheScreen();
  });

  test('offers Undo', async () => {
    await launchApp(workspace);
    await press('Planned: Lea Brandt');
    await press('Undo');
    expect(queryButton('Planned: Lea Brandt')).toBeOnTheScreen();
  });

  test('renders only its row and the summary again', async () => {
    await addVisitFor('Olena Koval', { startAt: '2027-01-12T09:00', priceMinor: 4000 });
    await addVisitFor('Zofia Wójcik', { startAt: '2027-01-12T14:00', priceMinor: 5000 });
    await launchApp(workspace);
    // An element receives a new props object each time that its parent renders.
    const previousProps = new Set(listScheduleTexts().map((text) => text.props));

    await press('Planned: Lea Brandt');
    await press('Dismiss message');

    const renderedTexts = listScheduleTexts().filter((text) => !previousProps.has(text.props));
    expect(renderedTexts.map((text) => [text.props.children].flat()[0])).toEqual([
      'Tuesday',
      '€60',
      '10:00',
      '10:45',
      'Lea Brandt',
      'Chemical peel',
      'Completed',
    ]);
  });

  test('opens the Paywall in read-only mode', async () => {
    await addVisitFor('Olena Koval', { startAt: '2027-01-27T10:00' });
    await enterReadOnlyMode(workspace);
    await launchApp(workspace);
    await press('Planned: Olena Koval');
    await press('Close');
    expect(queryButton('Planned: Olena Koval')).toBeOnTheScreen();
  });
});

describe('past visits that are still planned', () => {
  beforeEach(() => addVisitFor('Lea Brandt', { startAt: '2027-01-05T10:00' }));

  test('stay in their list while a chip is cycled', async () => {
    await launchApp(workspace);
    await press('1 past visit is still planned');
    await press('Planned: Lea Brandt');
    await press('Completed: Lea Brandt');
    expect(queryButton('Cancelled: Lea Brandt')).toBeOnTheScreen();
  });

  test('have no notice once they are completed', async () => {
    await launchApp(workspace);
    await press('1 past visit is still planned');
    await press('Planned: Lea Brandt');
    await press('Back');
    expect(queryButton(/still planned/)).toBeNull();
  });
});

describe('on a tablet', () => {
  beforeEach(() => addVisitFor('Lea Brandt', {}, { contraindications: 'Pregnancy' }));

  test('the detail pane previews the next visit with its contraindications', async () => {
    await launchApp(workspace, TABLET);
    expect(await screen.findByText('Pregnancy')).toBeOnTheScreen();
  });

  test('another day closes the open visit', async () => {
    await launchApp(workspace, TABLET);
    await press('Open visit');
    await press(/13 January/, 'radio');
    expect(queryButton('Book again')).toBeNull();
  });
});
