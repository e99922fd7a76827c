import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { getPhotoDirectory, getRecordsDirectory } from '@/lib/storagePaths';
import { launchApp, openSection, press } from '@/tests/support/app';
import {
  abandonCamera,
  listPhotoFileNames,
  listPhotoRows,
  listTemporaryFileNames,
} from '@/tests/support/photos';
import { addClient, addPhoto, addVisit, createJpegBytes } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const NOTE = 'No numbing cream';

let workspace;
let services;
let clientId;
let visitId;

beforeEach(async () => {
  workspace = await createWorkspace();
  services = workspace.services;
  clientId = await addClient(workspace, { fullName: 'Marta Nowak' });
  visitId = await addVisit(workspace, { clientId, noteBefore: NOTE });
});

async function launchAtVisit() {
  workspace = await launchApp(workspace);
  await press(/^10:00.*Marta Nowak/);
}

async function addToVisit(buttonName) {
  await launchAtVisit();
  await press('Add photo');
  await press(buttonName);
}

describe('adding', () => {
  test('a photo added from the client is tagged other and has no visit', async () => {
    services.photoPicker.nextImages = [createJpegBytes()];
    workspace = await launchApp(workspace);
    await openSection('Clients');
    await press(/^Marta Nowak/);

    await press('Add photo');
    await press('Other photo: Gallery');

    await screen.findByText('1 photo added.');
    expect(await listPhotoRows(workspace)).toMatchObject([{ visitId: null, phase: 'other' }]);
  });

  test('progress counts the photos while they are saved', async () => {
    const { encodeJpeg } = services.imageProcessor;
    jest
      .spyOn(services.imageProcessor, 'encodeJpeg')
      .mockImplementationOnce(encodeJpeg)
      .mockReturnValue(new Promise(() => {}));
    services.photoPicker.nextImages = ['a', 'b', 'c'].map(createJpegBytes);

    await addToVisit('Before photo: Gallery');

    expect(await screen.findByText('Saving photo 2 of 3')).toBeOnTheScreen();
  });

  test('a cancelled camera closes the dialog without a message', async () => {
    await addToVisit('Before photo: Camera');

    expect(screen.queryByRole('heading', { name: 'Add photo' })).toBeNull();
    expect(screen.queryByText(/added/)).toBeNull();
  });

  test('a denied permission leads to the system settings', async () => {
    services.photoPicker.isPermissionDenied = true;
    await addToVisit('Before photo: Camera');

    await press('Open settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  test('an unreadable image is reported together with the number that were saved', async () => {
    services.photoPicker.nextImages = [createJpegBytes(), Uint8Array.of(0), createJpegBytes()];

    await addToVisit('After photo: Gallery');

    expect(await screen.findByText('1 photo not added')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read.*2 photos added/s)).toBeOnTheScreen();
  });

  test('a full disk is named as the reason', async () => {
    services.photoPicker.nextImages = [createJpegBytes()];
    services.fileSystem.capacityBytes = 1000;

    await addToVisit('After photo: Camera');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  test('a camera that fails is reported', async () => {
    jest.spyOn(services.photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera app'));

    await addToVisit('After photo: Camera');

    expect(await screen.findByText(/camera did not return a photo/)).toBeOnTheScreen();
  });

  test('Add photo opens the Paywall in read-only mode', async () => {
    await enterReadOnlyMode(workspace);
    workspace = await launchApp(workspace);
    await openSection('Clients');
    await press(/^Marta Nowak/);

    await press('Add photo');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('the strip leaves photos beyond the thirteenth to the viewer', async () => {
    for (let count = 0; count < 20; count += 1) await addPhoto(workspace, { clientId, visitId });
    await launchAtVisit();

    await press('Show all photos');

    expect(await screen.findByText('Photo 14 of 20')).toBeOnTheScreen();
  });
});

describe('after Android ended the app while the camera was open', () => {
  beforeEach(() => abandonCamera(workspace, { clientId, visitId, phase: 'after' }));

  test('the photo that Android kept joins its visit', async () => {
    services.photoPicker.interruptedImages = [createJpegBytes()];
    workspace = await launchApp(workspace);

    await screen.findByText(/They have been saved/);

    expect(await listPhotoRows(workspace)).toMatchObject([{ visitId, phase: 'after' }]);
  });

  test('the user is told when no photo was kept', async () => {
    await launchApp(workspace);

    expect(await screen.findByText(/photos for Marta Nowak was not completed/)).toBeOnTheScreen();
  });

  test('saved notes are intact', async () => {
    await launchApp(workspace);
    await press('OK');

    await press(/^10:00.*Marta Nowak/);

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  test('the records directory is excluded from cloud backup', async () => {
    await launchApp(workspace);

    expect(services.fileSystem.cloudExcludedPaths).toContain(
      getRecordsDirectory(services.fileSystem),
    );
  });

  test("the picker's copy from a save that never finished is removed", async () => {
    services.photoPicker.nextImages = [createJpegBytes()];
    await services.photoPicker.takePhoto();

    await launchApp(workspace);

    expect(listTemporaryFileNames(workspace)).toEqual([]);
  });

  test('a file without a row is removed', async () => {
    const photoId = await addPhoto(workspace, { clientId });
    await services.fileSystem.writeText(`${getPhotoDirectory(services.fileSystem)}/x.jpg`, 'x');

    await launchApp(workspace);

    await waitFor(() => expect(listPhotoFileNames(workspace)).toEqual([`${photoId}.jpg`]));
  });

  test('a photo still opens after the path of the document directory changed', async () => {
    const photoId = await addPhoto(workspace, { clientId, visitId });
    const movedEntries = [...services.fileSystem.entries].map(([path, content]) => [
      path.replace('/container', '/new-container'),
      content,
    ]);
    services.fileSystem = createMemoryFileSystem({
      entries: new Map(movedEntries),
      containerPath: '/new-container',
    });

    await launchAtVisit();

    const image = await screen.findByTestId('photo-image', { includeHiddenElements: true });
    await services.fileSystem.copyFromUri(image.props.source[0].uri, '/new-container/opened.jpg');
    expect(await services.fileSystem.readBytes('/new-container/opened.jpg')).toEqual(
      createJpegBytes(photoId),
    );
  });
});
