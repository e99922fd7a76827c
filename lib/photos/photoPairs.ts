import type { PhotoPhase } from '@/constants/enums';
import type { PhotoGroup, PhotoItem } from '@/lib/photos/photoQueries';

/** The two photos of a comparison, from left to right. */
export type PhotoPair = [PhotoItem, PhotoItem];
export type PairSide = 0 | 1;

export function findPairByIds(
  groups: PhotoGroup[],
  firstPhotoId: string | undefined,
  secondPhotoId: string | undefined,
): PhotoPair | null {
  const photos = groups.flatMap((group) => group.photos);
  const firstPhoto = photos.find((photo) => photo.id === firstPhotoId);
  const secondPhoto = photos.find((photo) => photo.id === secondPhotoId);
  return firstPhoto && secondPhoto ? [firstPhoto, secondPhoto] : null;
}

/** Choosing the photo of the other side swaps the sides. */
export function replacePhotoInPair(pair: PhotoPair, side: PairSide, photo: PhotoItem): PhotoPair {
  const [firstPhoto, secondPhoto] = pair;
  const otherPhoto = side === 0 ? secondPhoto : firstPhoto;
  if (photo.id === otherPhoto.id) return [secondPhoto, firstPhoto];
  return side === 0 ? [photo, otherPhoto] : [otherPhoto, photo];
}

/**
 * Pairs the before and after photos of one visit that have the same index within their phase,
 * because both series are usually shot from the same angles in the same order.
 */
export function findBeforeAfterPair(visitPhotos: PhotoItem[], shotIndex = 0): PhotoPair | null {
  function findShot(phase: PhotoPhase): PhotoItem | undefined {
    const shots = visitPhotos.filter((photo) => photo.phase === phase);
    return shots[shotIndex] ?? shots[0];
  }
  const beforePhoto = findShot('before');
  const afterPhoto = findShot('after');
  return beforePhoto && afterPhoto ? [beforePhoto, afterPhoto] : null;
}

function listOldestFirst(groups: PhotoGroup[]): PhotoItem[] {
  return groups.toReversed().flatMap((group) => group.photos);
}

/** The whole course of treatment: the oldest photo and the newest result. Null below two photos. */
export function suggestClientPair(groups: PhotoGroup[]): PhotoPair | null {
  const [oldestPhoto, ...laterPhotos] = listOldestFirst(groups);
  const newestAfterPhoto = groups
    .flatMap((group) => group.photos)
    .find((photo) => photo.phase === 'after' && photo !== oldestPhoto);
  const newestPhoto = newestAfterPhoto ?? laterPhotos.at(-1);
  return oldestPhoto && newestPhoto ? [oldestPhoto, newestPhoto] : null;
}

/** A pair that contains `photo`: with its counterpart in the visit, else with the oldest photo. */
export function suggestPairForPhoto(groups: PhotoGroup[], photo: PhotoItem): PhotoPair | null {
  const groupPhotos = groups.find((group) => group.photos.includes(photo))?.photos ?? [];
  const shotIndex = groupPhotos.filter(({ phase }) => phase === photo.phase).indexOf(photo);
  const visitPair = findBeforeAfterPair(groupPhotos, shotIndex);
  if (visitPair?.includes(photo)) return visitPair;

  const clientPair = suggestClientPair(groups);
  return clientPair === null || clientPair[0] === photo ? clientPair : [clientPair[0], photo];
}
