export type PhotoPickResult =
  { outcome: 'picked'; uris: string[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPicker {
  /** The directory in `FileSystem.cacheDirectory` that holds the picked copies. */
  cacheDirectoryName: string;
  takePhoto: () => Promise<PhotoPickResult>;
  pickFromGallery: (selectionLimit: number) => Promise<PhotoPickResult>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  getInterruptedResult: () => Promise<PhotoPickResult | null>;
}

export interface ImageProcessor {
  /** The directory in `FileSystem.cacheDirectory` that holds the encoded images. */
  cacheDirectoryName: string;
  /** Returns the URI of a temporary, upright JPEG without metadata. Never upscales. */
  encodeJpeg: (sourceUri: string, maxLongEdgePx: number) => Promise<string>;
}
