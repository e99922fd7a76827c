import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '@/platform/native/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

test('accepts any type, and requests no additional copy of the file', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: false,
  });
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await documentPicker.pickDocument()).toBeNull();
});

test.each([
  [120, 120],
  [undefined, null],
])('a reported size of %s becomes %s', async (size, sizeBytes) => {
  const asset = { uri: 'content://documents/1', name: 'backup.zip' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, size }] });

  expect(await documentPicker.pickDocument()).toEqual({ ...asset, sizeBytes });
});
