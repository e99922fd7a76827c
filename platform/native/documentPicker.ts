import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/platform/documents';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const result = await getDocumentAsync({
      // Providers report inconsistent MIME types, so callers validate the content.
      type: '*/*',
      // The library would copy on the UI thread. On iOS the picker already returns a temporary
      // copy, which the library would leave behind; on Android the caller reads a `content://` URI.
      copyToCacheDirectory: false,
    });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
