import { sql } from 'drizzle-orm';

import { MIN_PHONE_DIGITS } from '@/constants/limits';
import { extractSignificantDigits, isSamePhone } from '@/lib/clients/phones';
import { clients } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { buildSearchKey, buildUniquenessKey, extractDigits } from '@/utils/text';

export type ContactField = 'phone' | 'email';

export interface ContactQuery {
  field: ContactField;
  /** As typed, so possibly incomplete. */
  text: string;
  /** The client being edited. */
  excludedClientId?: string;
}

interface NamedClient {
  id: string;
  fullName: string;
}

const CONTACT_COLUMNS = {
  id: clients.id,
  fullName: clients.fullName,
  phone: clients.phone,
  email: clients.email,
};

// In both functions SQL narrows the candidates, and the exact comparison runs in TypeScript.

async function findByPhone({ database }: Workspace, text: string): Promise<NamedClient[]> {
  if (extractDigits(text).length < MIN_PHONE_DIGITS) return [];
  const lastDigits = extractSignificantDigits(text).slice(-MIN_PHONE_DIGITS);
  const candidates = await database.orm
    .select(CONTACT_COLUMNS)
    .from(clients)
    .where(sql`instr(${clients.phoneDigits}, ${lastDigits}) > 0`)
    .orderBy(clients.sortKeyEn);
  return candidates.filter(({ phone }) => phone !== null && isSamePhone(phone, text));
}

async function findByEmail({ database }: Workspace, text: string): Promise<NamedClient[]> {
  if (!/.@./.test(text)) return [];
  const candidates = await database.orm
    .select(CONTACT_COLUMNS)
    .from(clients)
    .where(sql`instr(${clients.searchKey}, ${` ${buildSearchKey(text)}`}) > 0`)
    .orderBy(clients.sortKeyEn);
  const emailKey = buildUniquenessKey(text);
  return candidates.filter(({ email }) => email !== null && buildUniquenessKey(email) === emailKey);
}

/** The names of the other clients who have this phone or e-mail. */
export async function findNamesWithContact(
  workspace: Workspace,
  { field, text, excludedClientId }: ContactQuery,
): Promise<string[]> {
  const findClients = field === 'phone' ? findByPhone : findByEmail;
  const matches = await findClients(workspace, text);
  return matches.filter(({ id }) => id !== excludedClientId).map(({ fullName }) => fullName);
}
