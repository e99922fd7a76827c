import fc from 'fast-check';

import ZONE_ANCHORS from '@/data/faceZones.json';
import { FACE_ZONES, findFreeAnchor, suggestZone } from '@/lib/faceMaps/zones';

test('FACE_ZONES lists each zone that has anchors once', () => {
  expect([...FACE_ZONES].sort()).toEqual(Object.keys(ZONE_ANCHORS).sort());
});

test.each(FACE_ZONES)('each anchor of %s suggests that zone', (zone) => {
  const suggestedZones = ZONE_ANCHORS[zone].map(({ x, y }) => suggestZone(x, y));
  expect(new Set(suggestedZones)).toEqual(new Set([zone]));
});

test("the right half of the screen is never the client's right", () => {
  const rightHalf = fc.double({ min: 0.501, max: 1, noNaN: true });
  const anyHeight = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(rightHalf, anyHeight, (x, y) => {
      expect(suggestZone(x, y)).not.toMatch(/-right$/);
    }),
    { seed: 3 },
  );
});

test('distance is measured in chart pixels, not in fractions of each axis', () => {
  // The eye anchor is nearer in fractions (0.052 against 0.053), but not in pixels (35 against 34).
  expect(suggestZone(0.55, 0.4)).toBe('glabella');
});

test('a second mark in a zone gets another anchor', () => {
  const firstAnchor = findFreeAnchor('chin', []);
  expect(findFreeAnchor('chin', [firstAnchor])).not.toEqual(firstAnchor);
});
