import { loadClientPage } from '@/lib/clients/clientList';
import { PAGE_SIZE } from '@/lib/clients/paging';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

async function createWorkspaceWithClients(inputs) {
  const workspace = await createWorkspace();
  for (const input of inputs) await addClient(workspace, input);
  return workspace;
}

async function listNames(workspace, { searchText = '', language = 'en' }) {
  const { items } = await loadClientPage(workspace, { searchText, language });
  return items.map(({ fullName }) => fullName);
}

describe('search', () => {
  let workspace;

  beforeAll(async () => {
    workspace = await createWorkspaceWithClients([
      { fullName: 'Ірина Ґудзь', phone: '067 000 00 01' },
      { fullName: 'Jörg Öhler', phone: '+49 171 0000001' },
      { fullName: 'Łucja Wójcik', phone: '+48 600 111 222' },
      { fullName: 'Anke Groß', email: 'Anke_G@example.com' },
      { fullName: 'Мар’яна', phone: '111 333 444' },
      { fullName: 'Ola 10%', phone: '0044 7700 900123' },
    ]);
  });

  test.each([
    ['ірина', 'Ірина Ґудзь'],
    ['ÖHLER', 'Jörg Öhler'],
    ['ohler', 'Jörg Öhler'],
    ['lucja wojcik', 'Łucja Wójcik'],
    ['wojcik lucja', 'Łucja Wójcik'],
    ['  wójc ', 'Łucja Wójcik'],
    ['gross', 'Anke Groß'],
    ['anke_g@EXAMPLE', 'Anke Groß'],
    ["мар'яна", 'Мар’яна'],
    ['марʼяна', 'Мар’яна'],
    ['маряна', 'Мар’яна'],
    ['%', 'Ola 10%'],
    ['_', 'Anke Groß'],
    ['600111', 'Łucja Wójcik'],
    ['+48 600-111', 'Łucja Wójcik'],
    ['0048600', 'Łucja Wójcik'],
    ['\u202A+48\u00A0600\u2011111\u202C', 'Łucja Wójcik'],
    ['lucja 111', 'Łucja Wójcik'],
    ['0171 000', 'Jörg Öhler'],
    ['+380670000001', 'Ірина Ґудзь'],
    ['380670000001', 'Ірина Ґудзь'],
    ['+44 7700', 'Ola 10%'],
    ['07700 900', 'Ola 10%'],
  ])('"%s" finds only %s', async (searchText, expectedName) => {
    expect(await listNames(workspace, { searchText })).toEqual([expectedName]);
  });

  test.each([
    ['a word of another client', 'lucja ohler'],
    ['the same number under another country code', '+49 600 111 222'],
    ['SQL', "' or 1=1 --"],
    ['a pasted page of text', 'xyz 12 '.repeat(2000)],
  ])('finds nobody for %s', async (_description, searchText) => {
    expect(await listNames(workspace, { searchText })).toEqual([]);
  });

  test('keeps listing clients with a phone after only "+" is typed', async () => {
    expect(await listNames(workspace, { searchText: '+' })).toHaveLength(5);
  });
});

test.each([
  ['pl', ['Zofia', 'Łucja', 'Lena', 'Marta'], ['Lena', 'Łucja', 'Marta', 'Zofia']],
  ['uk', ['Яна', 'Ірина', 'Євгенія', 'Анна'], ['Анна', 'Євгенія', 'Ірина', 'Яна']],
  ['de', ['Otto', 'Zoe', 'Öhler', 'anke'], ['anke', 'Öhler', 'Otto', 'Zoe']],
])('sorts clients in the alphabet of %s', async (language, names, expectedNames) => {
  const workspace = await createWorkspaceWithClients(names.map((fullName) => ({ fullName })));
  expect(await listNames(workspace, { language })).toEqual(expectedNames);
});

test("flags each client's own allergies and contraindications", async () => {
  const workspace = await createWorkspaceWithClients([
    { fullName: 'Anna', allergies: [{ substance: 'Latex', details: '' }] },
    { fullName: 'Bea', contraindications: 'Pregnancy' },
  ]);
  const { items } = await loadClientPage(workspace, { searchText: '', language: 'en' });
  expect(items).toMatchObject([
    { hasAllergies: true, hasContraindications: false },
    { hasAllergies: false, hasContraindications: true },
  ]);
});

test('lists each client once across pages, even with equal names', async () => {
  const workspace = await createWorkspaceWithClients(Array(PAGE_SIZE + 3).fill({}));
  const query = { searchText: '', language: 'en' };
  const firstPage = await loadClientPage(workspace, query);
  const lastPage = await loadClientPage(workspace, query, firstPage.nextOffset);
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([PAGE_SIZE + 3, PAGE_SIZE + 3]);
  expect(lastPage.nextOffset).toBeNull();
});
