export type PhotoPickResult =
  { outcome: 'picked'; uris: string[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  pickFromGallery: (selectionLimit: number) => Promise<PhotoPickResult>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  getInterruptedResult: () => Promise<PhotoPickResult | null>;
}

export interface ImageProcessor {
  /** Returns the URI of a temporary, upright JPEG without metadata. Never upscales. */
  encodeJpeg: (sourceUri: string, maxLongEdgePx: number) => Promise<string>;
}
