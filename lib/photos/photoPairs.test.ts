import {
  findBeforeAfterPair,
  replacePhotoInPair,
  suggestClientPair,
  suggestPairForPhoto,
} from '@/lib/photos/photoPairs';

/** Each argument lists the ids of one group, newest group first. An id starts with its phase. */
function buildGroups(...idLists) {
  return idLists.map((ids) => ({ photos: ids.map((id) => ({ id, phase: id.split('-')[0] })) }));
}

function getIds(pair) {
  return pair?.map((photo) => photo.id) ?? null;
}

describe('findBeforeAfterPair', () => {
  test('pairs the first photo of each tag', () => {
    const [{ photos }] = buildGroups(['before-1', 'before-2', 'after-1', 'after-2']);

    expect(getIds(findBeforeAfterPair(photos))).toEqual(['before-1', 'after-1']);
  });

  test('needs both tags', () => {
    const [{ photos }] = buildGroups(['before-1', 'before-2', 'other-1']);

    expect(findBeforeAfterPair(photos)).toBeNull();
  });
});

describe('suggestClientPair', () => {
  test('pairs the oldest photo with the newest after photo', () => {
    const groups = buildGroups(['before-3'], ['before-2', 'after-2'], ['before-1', 'after-1']);

    expect(getIds(suggestClientPair(groups))).toEqual(['before-1', 'after-2']);
  });

  test('takes the newest photo when the only after photo is the oldest', () => {
    const groups = buildGroups(['other-2'], ['other-1'], ['after-1']);

    expect(getIds(suggestClientPair(groups))).toEqual(['after-1', 'other-2']);
  });

  test('needs two photos', () => {
    expect(suggestClientPair(buildGroups(['after-1']))).toBeNull();
  });
});

describe('suggestPairForPhoto', () => {
  test('pairs a photo with the one at the same index in the other series', () => {
    const groups = buildGroups(['before-1', 'before-2', 'after-1', 'after-2']);

    expect(getIds(suggestPairForPhoto(groups, groups[0].photos[3]))).toEqual([
      'before-2',
      'after-2',
    ]);
  });

  test('pairs a photo without a counterpart with the oldest photo', () => {
    const groups = buildGroups(['before-2', 'after-2', 'other-2'], ['before-1']);

    expect(getIds(suggestPairForPhoto(groups, groups[0].photos[2]))).toEqual([
      'before-1',
      'other-2',
    ]);
  });

  test('never pairs the oldest photo with itself', () => {
    const groups = buildGroups(['after-2'], ['before-1']);

    expect(getIds(suggestPairForPhoto(groups, groups[1].photos[0]))).toEqual([
      'before-1',
      'after-2',
    ]);
  });
});

describe('replacePhotoInPair', () => {
  const [{ photos }] = buildGroups(['before-1', 'after-1', 'other-1']);
  const pair = photos.slice(0, 2);

  test.each([
    [0, ['other-1', 'after-1']],
    [1, ['before-1', 'other-1']],
  ])('replaces side %i only', (side, expectedIds) => {
    expect(getIds(replacePhotoInPair(pair, side, photos[2]))).toEqual(expectedIds);
  });

  test("swaps the sides when the other side's photo is chosen", () => {
    expect(getIds(replacePhotoInPair(pair, 0, pair[1]))).toEqual(['after-1', 'before-1']);
  });
});
