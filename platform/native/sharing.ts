import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/platform/documents';
import { toFileUri } from '@/platform/native/fileUris';

export const sharing: Sharing = {
  shareFile: (path, { mimeType, anchor }) => shareAsync(toFileUri(path), { mimeType, anchor }),
};
