import { getSettledPageIndex } from '@/lib/photos/photoPaging';

test.each([
  ['a short, slow drag returns to its page', { position: 2.2, velocity: 0 }, 2],
  ['a long drag reaches the next page', { position: 2.4, velocity: 0 }, 3],
  ['a short flick reaches the previous page', { position: 1.9, velocity: -2 }, 1],
  ['a fast flick moves by one page only', { position: 2.5, velocity: 30 }, 3],
  ['a long drag that is flicked back returns to its page', { position: 2.5, velocity: -2 }, 2],
  ['a swipe stops at the first page', { pageIndex: 0, position: -0.4, velocity: -5 }, 0],
  ['a swipe stops at the last page', { pageIndex: 4, position: 4.4, velocity: 5 }, 4],
])('%s', (_title, release, expectedIndex) => {
  expect(getSettledPageIndex({ pageIndex: 2, pageCount: 5, ...release })).toBe(expectedIndex);
});
