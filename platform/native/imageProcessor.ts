import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '@/platform/photos';

const JPEG_QUALITY = 0.85;

export const imageProcessor: ImageProcessor = {
  cacheDirectoryName: 'ImageManipulator',
  async encodeJpeg(sourceUri, maxLongEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    // Each holds a decoded bitmap, which garbage collection would free too late for a batch.
    const nativeObjects: { release: () => void }[] = [context];
    try {
      // Loading applies the EXIF orientation, so only a rendered image has the upright size.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxLongEdgePx) {
        // With one dimension, `resize` keeps the aspect ratio.
        context.resize(
          image.width >= image.height ? { width: maxLongEdgePx } : { height: maxLongEdgePx },
        );
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      // Saving encodes only the pixels, which drops GPS and all other metadata.
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
