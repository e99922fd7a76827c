import { findNamesWithContact } from '@/lib/clients/duplicateContacts';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let martaId;

beforeAll(async () => {
  workspace = await createWorkspace();
  martaId = await addClient(workspace, {
    fullName: 'Marta',
    phone: '+48 600 111 222',
    email: 'Marta@example.com',
  });
  await addClient(workspace, { fullName: 'Iryna', phone: '067 000 00 01' });
});

test.each([
  ['phone', '+48600111222', 'Marta'],
  ['phone', '600-111-222', 'Marta'],
  ['phone', '0048 600 111 222', 'Marta'],
  ['phone', '+380670000001', 'Iryna'],
  ['email', ' marta@EXAMPLE.com', 'Marta'],
])('the %s "%s" belongs to %s', async (field, text, expectedName) => {
  expect(await findNamesWithContact(workspace, { field, text })).toEqual([expectedName]);
});

test.each([
  ['phone', ''],
  ['phone', '111 222'],
  ['phone', '+48 600 111'],
  ['phone', '+49 600 111 222'],
  ['email', 'marta@example.co'],
  ['email', 'arta@example.com'],
])('the %s "%s" belongs to nobody', async (field, text) => {
  expect(await findNamesWithContact(workspace, { field, text })).toEqual([]);
});

test('omits the client being edited', async () => {
  const query = { field: 'phone', text: '+48 600 111 222', excludedClientId: martaId };
  expect(await findNamesWithContact(workspace, query)).toEqual([]);
});
