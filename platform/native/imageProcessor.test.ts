import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '@/platform/native/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImage(uri, size) {
  return { ...size, saveAsync: jest.fn().mockResolvedValue({ uri }), release: jest.fn() };
}

function mockSource(size) {
  const loadedImage = createImage('file:///cache/original-size.jpg', size);
  const resizedImage = createImage('file:///cache/resized.jpg', {});
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () =>
      context.resize.mock.calls.length > 0 ? resizedImage : loadedImage,
    ),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, loadedImage, resizedImage };
}

function encodeSource() {
  return imageProcessor.encodeJpeg('file:///cache/source.heic', 2048);
}

test.each([
  [{ width: 4000, height: 3000 }, { width: 2048 }],
  [{ width: 3000, height: 4000 }, { height: 2048 }],
  [{ width: 2049, height: 2049 }, { width: 2048 }],
])('an image of %j is resized by its long edge only', async (size, expectedResize) => {
  const { context } = mockSource(size);

  expect(await encodeSource()).toBe('file:///cache/resized.jpg');
  expect(context.resize.mock.calls).toEqual([[expectedResize]]);
});

test.each([
  { width: 2048, height: 1536 },
  { width: 300, height: 400 },
])('an image of %j is encoded again as JPEG at its own size', async (size) => {
  const { loadedImage } = mockSource(size);

  expect(await encodeSource()).toBe('file:///cache/original-size.jpg');
  expect(loadedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test('the context and both bitmaps are released when saving fails', async () => {
  const { context, loadedImage, resizedImage } = mockSource({ width: 4000, height: 3000 });
  resizedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(encodeSource()).rejects.toThrow('ENOSPC');
  for (const nativeObject of [context, loadedImage, resizedImage]) {
    expect(nativeObject.release).toHaveBeenCalledTimes(1);
  }
});

test('the context is released when decoding fails', async () => {
  const { context } = mockSource({});
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodeSource()).rejects.toThrow('Could not load the image');
  expect(context.release).toHaveBeenCalledTimes(1);
});
