import { createNodeServices } from '@/dev/standIns/nodeServices';
import { removeLeftoverImages } from '@/lib/photos/leftoverImages';
import { listTemporaryFileNames } from '@/tests/support/photos';
import { createJpegBytes } from '@/tests/support/records';

let services;

beforeEach(async () => {
  services = await createNodeServices();
  services.photoPicker.nextImages = [createJpegBytes()];
});

async function takePhoto() {
  const { uris } = await services.photoPicker.takePhoto();
  return uris[0];
}

/** Resolves when the cache has been listed and the removal waits for the recovery. */
async function startRemoval() {
  let resolveRecovery;
  const pendingRecovery = new Promise<void>((resolve) => {
    resolveRecovery = resolve;
  });
  const pendingRemoval = removeLeftoverImages(services, pendingRecovery);
  await new Promise((resolve) => setTimeout(resolve));
  return function finishRecovery() {
    resolveRecovery();
    return pendingRemoval;
  };
}

test("removes the picker's copy and the encoded image", async () => {
  await services.imageProcessor.encodeJpeg(await takePhoto(), 2048);

  await removeLeftoverImages(services, Promise.resolve());

  expect(listTemporaryFileNames({ services })).toEqual([]);
});

test('keeps an image while the recovery may read it', async () => {
  await takePhoto();

  await startRemoval();

  expect(listTemporaryFileNames({ services })).toHaveLength(1);
});

test('keeps the image of a pick that starts during the recovery', async () => {
  const finishRecovery = await startRemoval();
  await takePhoto();

  await finishRecovery();

  expect(listTemporaryFileNames({ services })).toHaveLength(1);
});
