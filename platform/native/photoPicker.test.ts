import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '@/platform/native/photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);

function buildResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('takePhoto', () => {
  test('returns the uncompressed photo', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue(buildResult('file:///a.jpg'));

    expect(await photoPicker.takePhoto()).toEqual({ outcome: 'picked', uris: ['file:///a.jpg'] });
    expect(imagePicker.launchCameraAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      quality: 1,
    });
  });

  test('does not launch the camera without permission', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.takePhoto()).toEqual({ outcome: 'denied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports the refused storage permission of Android 9 as denied', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(
      createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
    );

    expect(await photoPicker.takePhoto()).toEqual({ outcome: 'denied' });
  });

  test('rejects on a device without a camera app', async () => {
    const error = createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
    imagePicker.launchCameraAsync.mockRejectedValue(error);

    await expect(photoPicker.takePhoto()).rejects.toBe(error);
  });
});

describe('pickFromGallery', () => {
  test('returns a limited selection in the order in which it was made', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('file:///b', 'file:///a'));

    expect(await photoPicker.pickFromGallery(20)).toEqual({
      outcome: 'picked',
      uris: ['file:///b', 'file:///a'],
    });
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 20,
    });
  });

  test('reports a cancelled selection', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickFromGallery(20)).toEqual({ outcome: 'cancelled' });
  });
});

describe('getInterruptedResult', () => {
  test('returns null when Android kept nothing', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getInterruptedResult()).toBeNull();
  });

  test('returns the photo that Android kept', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(buildResult('file:///a.jpg'));

    expect(await photoPicker.getInterruptedResult()).toEqual({
      outcome: 'picked',
      uris: ['file:///a.jpg'],
    });
  });

  test('rejects with the code of a kept error', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'No file' });

    await expect(photoPicker.getInterruptedResult()).rejects.toThrow('code=ERR_READ');
  });
});
