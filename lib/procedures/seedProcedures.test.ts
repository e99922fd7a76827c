import { LANGUAGES } from '@/constants/enums';
import { loadCatalog } from '@/lib/procedures/procedures';
import { closeWorkspace, openWorkspace } from '@/lib/workspace';
import { findProcedure } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

test.each(LANGUAGES)('a first launch in %s seeds 20 procedures', async (language) => {
  const workspace = await createWorkspace({ locale: { languageCodes: [language] } });

  expect((await loadCatalog(workspace, language)).active).toHaveLength(20);
});

test('names follow the language and prices follow the currency', async () => {
  const workspace = await createWorkspace({
    locale: { languageCodes: ['uk'], currencyCode: 'PLN' },
  });

  expect(await findProcedure(workspace, 'Хімічний пілінг')).toMatchObject({ priceMinor: 300_00 });
});

test('a currency without its own prices takes the euro prices', async () => {
  const workspace = await createWorkspace({ locale: { currencyCode: 'SEK' } });

  expect(await findProcedure(workspace, 'Chemical peel')).toMatchObject({ priceMinor: 90_00 });
});

test('a second launch seeds nothing', async () => {
  const firstWorkspace = await createWorkspace();
  await closeWorkspace(firstWorkspace);

  const secondWorkspace = await openWorkspace(firstWorkspace.services);

  expect((await loadCatalog(secondWorkspace, 'en')).active).toHaveLength(20);
});
