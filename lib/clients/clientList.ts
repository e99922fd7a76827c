import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import type { Language } from '@/constants/enums';
import { buildPage, PAGE_SIZE, type Page } from '@/lib/clients/paging';
import { buildPhoneCondition, isPhoneText } from '@/lib/clients/phones';
import { allergies, clients } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { buildSearchKey } from '@/utils/text';

/** What a row of any client list shows. */
export interface ListedClient {
  id: string;
  fullName: string;
  phone: string | null;
  email: string | null;
  hasAllergies: boolean;
  hasContraindications: boolean;
}

export const LISTED_CLIENT_COLUMNS = {
  id: clients.id,
  fullName: clients.fullName,
  phone: clients.phone,
  email: clients.email,
  hasAllergies:
    sql`exists (select 1 from ${allergies} where ${eq(allergies.clientId, clients.id)})`.mapWith(
      Boolean,
    ),
  hasContraindications: isNotNull(clients.contraindications).mapWith(Boolean),
};

export const SORT_KEY_COLUMNS = {
  en: clients.sortKeyEn,
  de: clients.sortKeyEn,
  pl: clients.sortKeyPl,
  uk: clients.sortKeyUk,
} satisfies Record<Language, unknown>;

/** Keeps the statement for a pasted page of text within SQLite's limits. */
const MAX_SEARCH_LENGTH = 300;

function buildTermCondition(term: string): SQL | undefined {
  // `instr` has no wildcards, so "%" and "_" match only themselves.
  const textCondition = sql`instr(${clients.searchKey}, ${term}) > 0`;
  return isPhoneText(term) ? or(textCondition, buildPhoneCondition(term)) : textCondition;
}

/** Every word must match, in any order. A phone number is one term despite its spaces. */
function buildSearchCondition(searchText: string): SQL | undefined {
  const searchKey = buildSearchKey(searchText.slice(0, MAX_SEARCH_LENGTH));
  const terms = isPhoneText(searchKey) ? [searchKey] : searchKey.split(' ');
  return and(...terms.filter((term) => term !== '').map(buildTermCondition));
}

/** The clients that match `searchText`, or all of them, in the alphabetical order of `language`. */
export async function loadClientPage(
  workspace: Workspace,
  { searchText, language }: { searchText: string; language: Language },
  offset = 0,
): Promise<Page<ListedClient>> {
  const rows = await workspace.database.orm
    .select(LISTED_CLIENT_COLUMNS)
    .from(clients)
    .where(buildSearchCondition(searchText))
    .orderBy(SORT_KEY_COLUMNS[language], clients.id)
    .limit(PAGE_SIZE)
    .offset(offset);
  return buildPage(rows, offset);
}

export async function countClients(workspace: Workspace): Promise<number> {
  return workspace.database.orm.$count(clients);
}
