import fc from 'fast-check';

import { VISIT_STATUSES } from '@/constants/enums';
import {
  buildAgenda,
  calculateTakings,
  findNextVisit,
  suggestStartAt,
} from '@/lib/schedule/agenda';
import { getEndAt } from '@/lib/visits/visitTimes';
import { getTimePart, toLocalTime } from '@/utils/localDate';

const DATE = '2027-01-12';
const DAY_BEFORE = '2027-01-11T12:00';

function buildVisit(time, durationMin = 60, status = 'planned', priceMinor = 0) {
  return { startAt: `${DATE}T${time}`, durationMin, status, priceMinor };
}

function describeAgenda(visits, now = DAY_BEFORE) {
  return buildAgenda(visits, now).map(({ visit, gap }) =>
    visit
      ? getTimePart(visit.startAt)
      : `free ${getTimePart(gap.startAt)}-${gap.endAt ? getTimePart(gap.endAt) : ''}`,
  );
}

describe('buildAgenda', () => {
  test('offers the time between visits and after the last', () => {
    expect(describeAgenda([buildVisit('09:00'), buildVisit('10:30')])).toEqual([
      '09:00',
      'free 10:00-10:30',
      '10:30',
      'free 11:30-',
    ]);
  });

  test('omits a gap under 30 minutes', () => {
    expect(describeAgenda([buildVisit('18:00'), buildVisit('19:25')])).toEqual(['18:00', '19:25']);
  });

  test('frees the time of a cancelled visit', () => {
    const visits = [buildVisit('17:00'), buildVisit('18:00', 60, 'cancelled'), buildVisit('19:00')];
    expect(describeAgenda(visits)).toEqual(['17:00', '18:00', 'free 18:00-19:00', '19:00']);
  });

  test('offers no time that a longer, earlier visit occupies', () => {
    const visits = [buildVisit('15:00', 240), buildVisit('16:00', 30), buildVisit('19:00')];
    expect(describeAgenda(visits)).toEqual(['15:00', '16:00', '19:00']);
  });

  test('starts a gap in progress at the next quarter of an hour', () => {
    const agenda = describeAgenda([buildVisit('09:00'), buildVisit('19:00')], `${DATE}T11:10`);
    expect(agenda).toEqual(['09:00', 'free 11:15-19:00', '19:00']);
  });

  test('offers nothing on a past day', () => {
    const agenda = describeAgenda([buildVisit('09:00'), buildVisit('14:00')], '2027-01-13T08:00');
    expect(agenda).toEqual(['09:00', '14:00']);
  });

  const dayArbitrary = fc
    .array(
      fc.tuple(
        fc.integer({ min: 0, max: 287 }).map((step) => toLocalTime(step * 5)),
        fc.integer({ min: 5, max: 240 }),
        fc.constantFrom(...VISIT_STATUSES),
      ),
      { minLength: 1, maxLength: 8 },
    )
    .map((rows) => rows.sort().map((row) => buildVisit(...row)));

  test('never offers time that a visit occupies', () => {
    const property = fc.property(dayArbitrary, (visits) => {
      const gaps = buildAgenda(visits, DAY_BEFORE).flatMap((item) => item.gap ?? []);
      const conflicts = visits.filter(
        (visit) =>
          visit.status !== 'cancelled' &&
          gaps.some(
            ({ startAt, endAt }) =>
              getEndAt(visit) > startAt && (endAt === null || visit.startAt < endAt),
          ),
      );
      expect(conflicts).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('keeps a row in position when its visit is cancelled', () => {
    const property = fc.property(dayArbitrary, fc.nat(), (visits, randomIndex) => {
      const visit = visits[randomIndex % visits.length];
      const findRowIndex = (status) => {
        const changedVisit = { ...visit, status };
        const day = visits.map((other) => (other === visit ? changedVisit : other));
        return buildAgenda(day, DAY_BEFORE).findIndex((item) => item.visit === changedVisit);
      };
      expect(findRowIndex('cancelled')).toBe(findRowIndex('completed'));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findNextVisit', () => {
  const visits = [buildVisit('09:00'), buildVisit('10:00', 60, 'cancelled'), buildVisit('11:00')];

  test('returns the visit in progress', () => {
    expect(findNextVisit(visits, `${DATE}T09:59`)).toBe(visits[0]);
  });

  test('skips visits that have ended or are cancelled', () => {
    expect(findNextVisit(visits, `${DATE}T10:00`)).toBe(visits[2]);
  });
});

test('takings count completed visits, out of all that are not cancelled', () => {
  const visits = [
    buildVisit('09:00', 60, 'completed', 5000),
    buildVisit('10:00', 60, 'planned', 8000),
    buildVisit('11:00', 60, 'cancelled', 3000),
  ];
  expect(calculateTakings(visits)).toEqual({ completedMinor: 5000, expectedMinor: 13000 });
});

test('a new visit is suggested in the first free gap', () => {
  const visits = [buildVisit('09:00'), buildVisit('10:00'), buildVisit('14:00')];
  expect(suggestStartAt(DATE, visits, DAY_BEFORE)).toBe(`${DATE}T11:00`);
});
