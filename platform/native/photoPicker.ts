import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/platform/photos';

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { outcome: 'cancelled' };
  return { outcome: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

/** On Android 9 the camera launch also asks for storage, and rejects when that is refused. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export const photoPicker: PhotoPicker = {
  cacheDirectoryName: 'ImagePicker',
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { outcome: 'denied' };
    try {
      return toPickResult(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
    } catch (error) {
      if (isPermissionError(error)) return { outcome: 'denied' };
      throw error;
    }
  },
  async pickFromGallery(selectionLimit) {
    // The system picker needs no permission.
    return toPickResult(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 1,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    );
  },
  async getInterruptedResult() {
    const result = await getPendingResultAsync();
    if (result === null) return null;
    if ('code' in result) {
      throw new Error(`Interrupted pick failed: code=${result.code}, message=${result.message}`);
    }
    return toPickResult(result);
  },
};
