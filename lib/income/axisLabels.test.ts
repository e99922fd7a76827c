import { createFakeDevice } from '@/dev/standIns/fakeDevice';
import { createFormats } from '@/lib/formats';
import { buildAxisLabels } from '@/lib/income/axisLabels';
import { listBucketDates, selectGranularity } from '@/lib/income/buckets';

const formats = createFormats({ language: 'en', currency: 'EUR' }, createFakeDevice().getLocale());

function buildLabels(range) {
  const granularity = selectGranularity(range);
  return buildAxisLabels(listBucketDates(range, granularity), granularity, formats);
}

test.each([
  ['a week', '2027-01-11', '2027-01-17', 'Mon|Tue|Wed|Thu|Fri|Sat|Sun'],
  ['a month', '2027-01-01', '2027-01-31', '1|6|11|16|21|26|'],
  ['days of two months', '2027-01-25', '2027-02-07', '25 Jan|27|29|31|2 Feb|4|6'],
  ['a year', '2026-01-01', '2026-12-31', 'Jan|Mar|May|Jul|Sept|Nov'],
  ['two years', '2025-02-06', '2027-01-12', 'Feb 2025|Jun|Oct|Feb 2026|Jun|Oct'],
  ['twenty years', '2007-06-01', '2027-01-12', '2007|2010|2013|2016|2019|2022|2025'],
])('labels the axis of %s', (_name, from, to, expectedText) => {
  const labelTexts = buildLabels({ from, to }).map(({ lines }) => lines.join(' '));

  expect(labelTexts.join('|')).toBe(expectedText);
});

test('the last label spans the remaining bars', () => {
  const labels = buildLabels({ from: '2027-01-01', to: '2027-01-31' });

  expect(labels.map(({ bucketCount }) => bucketCount)).toEqual([5, 5, 5, 5, 5, 5, 1]);
});
