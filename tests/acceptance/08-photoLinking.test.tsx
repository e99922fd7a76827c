import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press } from '@/tests/support/app';
import { addClient, addVisit, createJpegBytes } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const PHOTO_LABEL = 'After photo, 12 Jan 2027, Chemical peel';

async function addAfterPhotoToVisit() {
  const workspace = await createWorkspace();
  const clientId = await addClient(workspace, { fullName: 'Marta Nowak' });
  await addVisit(workspace, { clientId, procedureName: 'Chemical peel' });
  await addVisit(workspace, { clientId, startAt: '2026-12-01T10:00' });
  workspace.services.photoPicker.nextImages = [createJpegBytes()];
  await launchApp(workspace);

  await press(/^10:00.*Marta Nowak/);
  await press('Add photo');
  await press('After photo: Camera');
}

test("a photo tagged after appears in the visit's strip", async () => {
  await addAfterPhotoToVisit();

  expect(await screen.findByRole('button', { name: PHOTO_LABEL })).toBeOnTheScreen();
});

test("a photo tagged after appears in the client's Photos tab under its visit", async () => {
  await addAfterPhotoToVisit();

  await openSection('Clients');
  await press(/^Marta Nowak/);
  await press('Photos', 'radio');

  expect(await screen.findByRole('button', { name: PHOTO_LABEL })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Chemical peel' })).toHaveTextContent(/12 Jan 2027/);
  expect(screen.queryByText('1 Dec 2026')).toBeNull();
});
