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

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { outcome: 'denied' };
    return toPickResult(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
  },
  async pickFromGallery(selectionLimit) {
    // The system picker needs no permission.
    return toPickResult(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 1,
        allowsMultipleSelection: true,
        selectionLimit,
      }),
    );
  },
  async getInterruptedResult() {
    const result = await getPendingResultAsync();
    if (result === null) return null;
    if ('code' in result)
      throw new Error(`Interrupted pick failed: code=${result.code} ${result.message}`);
    return toPickResult(result);
  },
};
