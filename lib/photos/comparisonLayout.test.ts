import { arrangeFrames } from '@/lib/photos/comparisonLayout';

const PHONE_AREA = { width: 364, height: 560 };

test('upright photos share the width of a phone', () => {
  expect(arrangeFrames('sideBySide', 3 / 4, PHONE_AREA)).toEqual({
    frame: { width: 180, height: 240 },
    isStacked: false,
  });
});

test('wide photos are stacked on a phone', () => {
  expect(arrangeFrames('sideBySide', 4 / 3, PHONE_AREA)).toEqual({
    frame: { width: 364, height: 273 },
    isStacked: true,
  });
});

test('the slider takes the whole width', () => {
  expect(arrangeFrames('slider', 4 / 3, PHONE_AREA).frame).toEqual({ width: 364, height: 273 });
});
