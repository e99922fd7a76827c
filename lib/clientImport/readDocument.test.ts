import { createFakeDocumentPicker } from '@/dev/standIns/fakeDocuments';
import { createMemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { MAX_FILE_BYTES } from '@/lib/clientImport/limits';
import { readDocument } from '@/lib/clientImport/readDocument';

async function pickBytes(bytes) {
  const fileSystem = createMemoryFileSystem();
  const picker = createFakeDocumentPicker(fileSystem);
  picker.nextDocument = { name: 'clients.csv', bytes };
  return { fileSystem, pickedDocument: await picker.pickDocument() };
}

test('reading a file leaves no copy in the cache', async () => {
  const { fileSystem, pickedDocument } = await pickBytes(Uint8Array.of(65));
  expect(await readDocument(fileSystem, pickedDocument)).toEqual(Uint8Array.of(65));
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

test('an oversized file is refused before it is copied', async () => {
  const { fileSystem, pickedDocument } = await pickBytes(new Uint8Array(MAX_FILE_BYTES + 1));
  const copyFromUri = jest.spyOn(fileSystem, 'copyFromUri');
  await expect(readDocument(fileSystem, pickedDocument)).rejects.toMatchObject({
    reason: 'fileTooLarge',
  });
  expect(copyFromUri).not.toHaveBeenCalled();
});

test('an oversized file of unreported size is refused too', async () => {
  const { fileSystem, pickedDocument } = await pickBytes(new Uint8Array(MAX_FILE_BYTES + 1));
  await expect(
    readDocument(fileSystem, { ...pickedDocument, sizeBytes: null }),
  ).rejects.toMatchObject({ reason: 'fileTooLarge' });
});
