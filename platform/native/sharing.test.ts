import { shareAsync } from 'expo-sharing';

import { sharing } from '@/platform/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares an encoded file URI with its type and the iPad anchor', async () => {
  const options = { mimeType: 'application/zip', anchor: { x: 1, y: 2, width: 3, height: 4 } };

  await sharing.shareFile('/my cache/backup.zip', options);

  expect(shareAsync).toHaveBeenCalledWith('file:///my%20cache/backup.zip', options);
});
