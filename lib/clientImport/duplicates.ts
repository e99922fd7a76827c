import type { ClientValues } from '@/lib/clients/clientSchema';
import { buildSearchKey, buildUniquenessKey, extractDigits } from '@/utils/text';

/** A client that a row can duplicate: a stored one, or an earlier row of the same file. */
export interface KnownClient extends Pick<
  ClientValues,
  'fullName' | 'phone' | 'email' | 'birthDate' | 'contraindications'
> {
  allergies: { substance: string }[];
  /** Absent for a stored client. */
  rowNumber?: number;
}

/** Comparing only the end of a number ignores its country code and trunk prefix. */
const COMPARED_PHONE_DIGITS = 9;

/** Equal for `Marta Nowak` and `NOWAK, Marta`. */
function buildNameKey(fullName: string): string {
  return buildSearchKey(fullName).split(/[ ,]+/).sort().join(' ');
}

function buildContactKeys(nameKey: string, { phone, email, birthDate }: KnownClient): string[] {
  return [phone && extractDigits(phone).slice(-COMPARED_PHONE_DIGITS), email, birthDate]
    .filter((value) => value !== null)
    .map((value) => `${nameKey}\n${value.toLowerCase()}`);
}

interface DuplicateIndex {
  addClient: (client: KnownClient) => void;
  /** The same name with the same phone, e-mail or birth date, or `client` has none of these. */
  findOriginal: (client: KnownClient) => KnownClient | undefined;
}

export function createDuplicateIndex(): DuplicateIndex {
  const clientsByKey = new Map<string, KnownClient>();
  return {
    addClient(client) {
      const nameKey = buildNameKey(client.fullName);
      for (const key of [nameKey, ...buildContactKeys(nameKey, client)]) {
        if (!clientsByKey.has(key)) clientsByKey.set(key, client);
      }
    },
    findOriginal(client) {
      const nameKey = buildNameKey(client.fullName);
      const contactKeys = buildContactKeys(nameKey, client);
      const keys = contactKeys.length > 0 ? contactKeys : [nameKey];
      return keys.map((key) => clientsByKey.get(key)).find(Boolean);
    },
  };
}

/** The allergies and contraindications that skipping `duplicate` would lose. */
export function listMissingAlerts(duplicate: KnownClient, original: KnownClient): string[] {
  const knownKeys = original.allergies.map(({ substance }) => buildUniquenessKey(substance));
  const missingSubstances = duplicate.allergies
    .map(({ substance }) => substance)
    .filter((substance) => !knownKeys.includes(buildUniquenessKey(substance)));

  const { contraindications } = duplicate;
  const knownText = buildUniquenessKey(original.contraindications ?? '');
  if (contraindications === null || knownText.includes(buildUniquenessKey(contraindications))) {
    return missingSubstances;
  }
  return [...missingSubstances, contraindications];
}
