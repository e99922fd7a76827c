import { screen } from '@testing-library/react-native';
import { eq, sql } from 'drizzle-orm';

import { procedures, settings, visits } from '@/lib/database/schema';
import { launchApp, press, typeText } from '@/tests/support/app';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let clientId;

beforeEach(async () => {
  workspace = await createWorkspace({ now: '2027-01-12T08:00' });
  clientId = await addClient(workspace, {
    fullName: 'Lea Brandt',
    allergies: [{ substance: 'Latex', details: '' }],
  });
});

function listVisits() {
  return workspace.database.orm.select().from(visits).orderBy(visits.startAt);
}

function changePeel(columns) {
  return workspace.database.orm
    .update(procedures)
    .set(columns)
    .where(eq(procedures.name, 'Chemical peel'));
}

async function pickClient(name) {
  await press(/^Client:/);
  await press(new RegExp(`^${name}`));
}

async function pickProcedure(name) {
  await press(/^Procedure:/);
  await press(new RegExp(`^${name}`));
}

async function pickTime(time) {
  await press(/^Start:/);
  await typeText('HH:MM', time);
  await press('Done');
}

async function pickDate(name) {
  await press(/^Date:/);
  await press(name, 'radio');
}

describe('a new visit', () => {
  async function openForm() {
    workspace = await launchApp(workspace);
    await press('Add visit');
  }

  test('takes the duration and price of its procedure and the default reminder', async () => {
    await workspace.database.orm.update(settings).set({ defaultReminderMin: 180 });
    await openForm();
    await pickClient('Lea Brandt');
    await pickProcedure('Chemical peel');
    await press('Save visit');
    expect(await listVisits()).toMatchObject([
      { clientId, durationMin: 45, priceMinor: 9000, reminderOffsetMin: 180 },
    ]);
  });

  test('keeps a typed price when the client is picked afterwards', async () => {
    await openForm();
    await pickProcedure('Chemical peel');
    await typeText('Price', '49,90');
    await pickClient('Lea Brandt');
    await press('Save visit');
    expect(await listVisits()).toMatchObject([{ priceMinor: 4990 }]);
  });

  test('is shown on its day after the save', async () => {
    await openForm();
    await pickClient('Lea Brandt');
    await pickProcedure('Chemical peel');
    await pickDate(/28 January/);
    await press('Save visit');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/28 January/);
    expect(screen.getByRole('button', { name: 'Planned: Lea Brandt' })).toBeOnTheScreen();
  });

  test('shows the allergies of the picked client', async () => {
    await openForm();
    await pickClient('Lea Brandt');
    expect(screen.getAllByText('Latex')[0]).toBeOnTheScreen();
  });

  test('is not saved without a client', async () => {
    await openForm();
    await pickProcedure('Chemical peel');
    await press('Save visit');
    expect(screen.getByText('Choose who the visit is for.')).toBeOnTheScreen();
    expect(await listVisits()).toEqual([]);
  });

  test('warns of an overlap as its duration changes', async () => {
    await addVisit(workspace, { startAt: '2027-01-12T14:00', durationMin: 60 });
    await openForm();
    await pickTime('13:00');
    await typeText('Duration', '60');
    expect(screen.queryByText(/^Overlaps/)).toBeNull();
    await typeText('Duration', '61');
    expect(screen.getByText('Overlaps Marta Nowak, 14:00 – 15:00')).toBeOnTheScreen();
  });

  test('is saved despite an overlap', async () => {
    await addVisit(workspace, { startAt: '2027-01-12T14:00' });
    await openForm();
    await pickClient('Lea Brandt');
    await pickProcedure('Chemical peel');
    await pickTime('14:00');
    await press('Save visit');
    expect(await listVisits()).toHaveLength(2);
  });

  test('says when the time of its reminder has passed', async () => {
    await openForm();
    await pickTime('10:00');
    await press('1 h', 'radio');
    expect(screen.queryByText(/reminder has passed/)).toBeNull();
    await press('3 h', 'radio');
    expect(screen.getByText(/reminder has passed/)).toBeOnTheScreen();
  });

  test('reports a picked procedure that cannot be read', async () => {
    await openForm();
    await press(/^Procedure:/);
    await workspace.database.orm.run(sql`alter table procedures rename to unreadable_procedures`);
    await press(/^Chemical peel/);
    expect(screen.getByRole('button', { name: 'Could not load this' })).toBeOnTheScreen();
  });

  test('asks before a picked client is discarded', async () => {
    await openForm();
    await pickClient('Lea Brandt');
    await press('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('from a visit card', () => {
  beforeEach(() => addVisit(workspace, { clientId, priceMinor: 6000, noteBefore: 'Dry skin' }));

  async function openForm(buttonName) {
    workspace = await launchApp(workspace);
    await press(/^10:00/);
    await press(buttonName);
  }

  test('picking the same procedure again keeps the price', async () => {
    await openForm('Edit');
    await pickProcedure('Chemical peel');
    await press('Save visit');
    expect(await listVisits()).toMatchObject([{ priceMinor: 6000 }]);
  });

  test('picking another procedure takes its name and price', async () => {
    await openForm('Edit');
    await pickProcedure('Mesotherapy');
    await press('Save visit');
    expect(await listVisits()).toMatchObject([
      { procedureNameSnapshot: 'Mesotherapy', priceMinor: 20000 },
    ]);
  });

  test('the form shows the name under which the procedure was booked', async () => {
    await changePeel({ name: 'Acid peel', archived: true });
    await openForm('Edit');
    expect(screen.getByRole('button', { name: 'Procedure: Chemical peel' })).toBeOnTheScreen();
  });

  test('a visit that was moved can be shown on its new day', async () => {
    await openForm('Edit');
    await pickDate(/28 January/);
    await press('Save visit');
    await press('Show');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/28 January/);
  });

  test('Show closes the card of a visit that was moved', async () => {
    await openForm('Edit');
    await pickDate(/28 January/);
    await press('Save visit');
    await press('Show');
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });

  test('Book again repeats the visit at the current price, without its notes', async () => {
    await openForm('Book again');
    await press('Save visit');
    expect((await listVisits())[1]).toMatchObject({
      clientId,
      procedureNameSnapshot: 'Chemical peel',
      startAt: '2027-02-02T10:00',
      priceMinor: 9000,
      noteBefore: null,
    });
  });

  test('Book again locks the client', async () => {
    await openForm('Book again');
    expect(screen.getByText('Client')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Client:/ })).toBeNull();
  });

  test('Book again asks for a procedure in place of an archived one', async () => {
    await changePeel({ archived: true });
    await openForm('Book again');
    expect(screen.getByText('Choose a procedure')).toBeOnTheScreen();
  });
});
