import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/platform/documents';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const result = await getDocumentAsync({
      // Providers report inconsistent MIME types, so callers validate the content.
      type: '*/*',
      // Android would copy on the UI thread; its `content://` URI is copied by the caller.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
