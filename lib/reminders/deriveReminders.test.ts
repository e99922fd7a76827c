import { deriveReminders } from '@/lib/reminders/deriveReminders';
import { updateAppearance } from '@/lib/settings/settings';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { addLocalMinutes, toLocalDateTime } from '@/utils/localDate';

async function deriveTriggerTimes(workspace) {
  const reminders = await deriveReminders(workspace);
  return reminders.map(({ triggerAtMs }) => toLocalDateTime(new Date(triggerAtMs)));
}

async function deriveText({ fullName = 'Marta Nowak', language = 'en', locale = {} }) {
  const workspace = await createWorkspace({ locale });
  await updateAppearance(workspace, { language });
  await addVisit(workspace, {
    clientId: await addClient(workspace, { fullName }),
    procedureNameSnapshot: 'Peel 30%',
    startAt: '2027-01-12T14:30',
    reminderOffsetMin: 60,
  });
  return (await deriveReminders(workspace))[0].text;
}

describe('the trigger', () => {
  test.each([
    [60, '2027-01-14T09:00'],
    [180, '2027-01-14T07:00'],
    [1440, '2027-01-13T10:00'],
  ])('is %i minutes before the visit', async (reminderOffsetMin, triggerTime) => {
    const workspace = await createWorkspace();
    await addVisit(workspace, { startAt: '2027-01-14T10:00', reminderOffsetMin });

    expect(await deriveTriggerTimes(workspace)).toEqual([triggerTime]);
  });

  test.each([
    ['2027-01-12T08:59:59.999', 1],
    ['2027-01-12T09:00:00.000', 0],
  ])('at 09:00 gives, when the time is %s, %i reminders', async (now, reminderCount) => {
    const workspace = await createWorkspace({ now });
    await addVisit(workspace, { startAt: '2027-01-12T10:00', reminderOffsetMin: 60 });

    expect(await deriveReminders(workspace)).toHaveLength(reminderCount);
  });

  test('follows the wall clock on the day that daylight saving starts', async () => {
    const workspace = await createWorkspace({ now: '2027-03-20T12:00' });
    await addVisit(workspace, { startAt: '2027-03-28T10:00', reminderOffsetMin: 180 });

    expect(await deriveTriggerTimes(workspace)).toEqual(['2027-03-28T07:00']);
  });

  test('is never in the past during the hour that repeats in autumn', async () => {
    const workspace = await createWorkspace({ now: '2027-10-31T02:10+02:00' });
    await addVisit(workspace, { startAt: '2027-10-31T02:30', reminderOffsetMin: 60 });

    expect(await deriveReminders(workspace)).toEqual([]);
  });
});

describe('the set', () => {
  test.each([
    { status: 'completed', reminderOffsetMin: 60 },
    { status: 'cancelled', reminderOffsetMin: 60 },
    { status: 'planned', reminderOffsetMin: null },
  ])('omits a visit with %j', async (columns) => {
    const workspace = await createWorkspace();
    await addVisit(workspace, columns);

    expect(await deriveReminders(workspace)).toEqual([]);
  });

  test('has the 60 earliest triggers, which need not belong to the 60 earliest visits', async () => {
    const workspace = await createWorkspace();
    for (let index = 0; index < 60; index += 1) {
      const startAt = addLocalMinutes('2027-01-14T09:00', 5 * index);
      await addVisit(workspace, { startAt, reminderOffsetMin: 60 });
    }
    await addVisit(workspace, { startAt: '2027-01-14T20:00', reminderOffsetMin: 1440 });

    const triggerTimes = await deriveTriggerTimes(workspace);

    expect(triggerTimes).toHaveLength(60);
    expect([triggerTimes[0], triggerTimes[59]]).toEqual(['2027-01-13T20:00', '2027-01-14T12:50']);
  });
});

describe('the text', () => {
  test.each([
    ['en', 'Visit: Marta Nowak – Peel 30% at 14:30'],
    ['uk', 'Візит: Marta Nowak – Peel 30% о 14:30'],
    ['pl', 'Wizyta: Marta Nowak – Peel 30% o 14:30'],
    ['de', 'Termin: Marta Nowak – Peel 30% um 14:30'],
  ])('follows the language %s', async (language, text) => {
    expect(await deriveText({ language })).toBe(text);
  });

  test('uses the 12-hour clock of an English device', async () => {
    expect(await deriveText({ locale: { uses24HourClock: false } })).toMatch(/at 2:30\sPM$/);
  });

  test.each(['{{time}}', '{{procedure}}', '$t(common.save)', "$& $' $1", 'O\'Neil <b>"&"'])(
    'keeps the name %s unchanged',
    async (fullName) => {
      expect(await deriveText({ fullName })).toBe(`Visit: ${fullName} – Peel 30% at 14:30`);
    },
  );
});
