import { evaluateAccess, exceedsTrialLimit } from '@/lib/access/access';

const NO_ENTITLEMENT = { active: false, plan: null, expiresAt: null };
const TRIAL_START = '2027-01-12T07:00:00.000Z';
const SUBSCRIPTION = { active: true, plan: 'monthly', expiresAt: '2027-06-01T10:00:00.000Z' };

function evaluateAt(now, state = {}) {
  return evaluateAccess(
    {
      trialStartedAt: TRIAL_START,
      latestSeenAt: TRIAL_START,
      entitlement: NO_ENTITLEMENT,
      ...state,
    },
    new Date(now),
  );
}

describe('the trial', () => {
  test.each([
    [TRIAL_START, 14],
    ['2027-01-13T06:59:59.999Z', 14],
    ['2027-01-13T07:00:00.000Z', 13],
    ['2027-01-25T07:00:00.000Z', 1],
    ['2027-01-26T06:59:59.999Z', 1],
  ])('at %s has %i days left', (now, remainingDays) => {
    expect(evaluateAt(now)).toEqual({ mode: 'trial', remainingDays });
  });

  test('ends exactly 14 days after it started', () => {
    expect(evaluateAt('2027-01-26T07:00:00.000Z')).toEqual({ mode: 'readOnly' });
  });

  test('counts from the stored maximum when the clock is behind it', () => {
    const access = evaluateAt('2026-01-01T00:00:00.000Z', {
      latestSeenAt: '2027-01-22T07:00:00.000Z',
    });

    expect(access).toEqual({ mode: 'trial', remainingDays: 4 });
  });

  test('stays over when the clock returns to before its end', () => {
    const access = evaluateAt(TRIAL_START, { latestSeenAt: '2027-01-26T07:00:00.000Z' });

    expect(access).toEqual({ mode: 'readOnly' });
  });

  test.each([
    [4, 1, false],
    [5, 1, true],
    [0, 5, false],
    [0, 6, true],
    [40, 0, false],
  ])('with %i clients, adding %i exceeds the limit: %s', (clientCount, addedCount, isExceeded) => {
    expect(exceedsTrialLimit(clientCount, addedCount)).toBe(isExceeded);
  });
});

describe('a cached entitlement', () => {
  test.each([
    ['2027-06-01T09:59:59.999Z', 'full'],
    ['2027-06-01T10:00:00.000Z', 'full'],
    ['2027-06-04T09:59:59.999Z', 'full'],
    ['2027-06-04T10:00:00.000Z', 'readOnly'],
  ])('that expires on 1 June at 10:00 gives, at %s, the mode %s', (now, mode) => {
    expect(evaluateAt(now, { entitlement: SUBSCRIPTION }).mode).toBe(mode);
  });

  test('takes precedence over the trial', () => {
    expect(evaluateAt(TRIAL_START, { entitlement: SUBSCRIPTION }).mode).toBe('full');
  });

  test('gives no grace once the store has reported it inactive', () => {
    const entitlement = { ...SUBSCRIPTION, active: false };

    expect(evaluateAt('2027-05-01T00:00:00.000Z', { entitlement }).mode).toBe('readOnly');
  });

  test('is not limited by the stored clock maximum', () => {
    const state = { entitlement: SUBSCRIPTION, latestSeenAt: '2035-01-01T00:00:00.000Z' };

    expect(evaluateAt('2027-05-01T00:00:00.000Z', state).mode).toBe('full');
  });
});
