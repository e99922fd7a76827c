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

/** The name alone, followed by the name with each contact detail. */
function buildKeys({ fullName, phone, email, birthDate }: KnownClient): string[] {
  const nameKey = buildNameKey(fullName);
  const contactKeys = [
    phone && extractDigits(phone).slice(-COMPARED_PHONE_DIGITS),
    email,
    birthDate,
  ]
    .filter((value) => value !== null)
    .map((value) => `${nameKey}\n${value.toLowerCase()}`);
  return [nameKey, ...contactKeys];
}

interface DuplicateIndex {
  /**
   * Returns the known client with the same name and the same phone, e-mail or birth date, or with
   * the same name when `client` has none of these. Otherwise `client` itself becomes known.
   */
  findOrAdd: (client: KnownClient) => KnownClient | undefined;
}

export function createDuplicateIndex(storedClients: KnownClient[]): DuplicateIndex {
  const clientsByKey = new Map<string, KnownClient>();

  function addClient(client: KnownClient, keys: string[]): void {
    for (const key of keys) {
      if (!clientsByKey.has(key)) clientsByKey.set(key, client);
    }
  }

  storedClients.forEach((client) => addClient(client, buildKeys(client)));
  return {
    findOrAdd(client) {
      const keys = buildKeys(client);
      const [, ...contactKeys] = keys;
      const lookupKeys = contactKeys.length > 0 ? contactKeys : keys;
      const original = lookupKeys.map((key) => clientsByKey.get(key)).find(Boolean);
      if (!original) addClient(client, keys);
      return original;
    },
  };
}

/** The allergies and contraindications that skipping `duplicate` would lose. */
export function listMissingAlerts(duplicate: ClientValues, original: KnownClient): string[] {
  const knownKeys = original.allergies.map(({ substance }) => buildUniquenessKey(substance));
  const missingAllergies = duplicate.allergies
    .filter(({ substance }) => !knownKeys.includes(buildUniquenessKey(substance)))
    .map(({ substance, details }) => (details === null ? substance : `${substance} (${details})`));

  const { contraindications } = duplicate;
  const knownText = buildUniquenessKey(original.contraindications ?? '');
  if (contraindications === null || knownText.includes(buildUniquenessKey(contraindications))) {
    return missingAllergies;
  }
  return [...missingAllergies, contraindications];
}
