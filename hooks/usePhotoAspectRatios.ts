import { useState } from 'react';

/** Upright 3:4, as a phone's camera takes it. It applies until a photo has loaded. */
const DEFAULT_ASPECT_RATIO = 3 / 4;

export interface PhotoAspectRatios {
  getAspectRatio: (photoId: string) => number;
  setAspectRatio: (photoId: string, aspectRatio: number) => void;
}

/** Width over height of the photos that have loaded; the database does not store their size. */
export function usePhotoAspectRatios(): PhotoAspectRatios {
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});
  return {
    getAspectRatio: (photoId) => aspectRatios[photoId] ?? DEFAULT_ASPECT_RATIO,
    setAspectRatio: (photoId, aspectRatio) =>
      setAspectRatios((ratios) =>
        ratios[photoId] === aspectRatio ? ratios : { ...ratios, [photoId]: aspectRatio },
      ),
  };
}
