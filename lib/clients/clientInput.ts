import type { ClientWithAllergies } from '@/lib/clients/clients';
import { EMPTY_CLIENT_INPUT, type ClientInput } from '@/lib/clients/clientSchema';
import { isPhoneText } from '@/lib/clients/phones';
import { cleanLine } from '@/utils/text';

export function buildClientInput(client: ClientWithAllergies): ClientInput {
  return {
    fullName: client.fullName,
    phone: client.phone ?? '',
    email: client.email ?? '',
    birthDate: client.birthDate ?? '',
    skinType: client.skinType ?? '',
    skinCondition: client.skinCondition ?? '',
    contraindications: client.contraindications ?? '',
    notes: client.notes ?? '',
    allergies: client.allergies.map(({ substance, details }) => ({
      substance,
      details: details ?? '',
    })),
  };
}

/** Search boxes do not capitalise, so an all-lowercase name gets capital initials. */
function capitalizeName(name: string): string {
  if (name !== name.toLowerCase()) return name;
  return name.replace(/(^|[ -])\p{L}/gu, (wordStart) => wordStart.toUpperCase());
}

/** A new client's form, with the text of the preceding search in the field that it belongs to. */
export function buildNewClientInput(searchText: string): ClientInput {
  const text = cleanLine(searchText);
  if (isPhoneText(text)) return { ...EMPTY_CLIENT_INPUT, phone: text };
  if (text.includes('@')) return { ...EMPTY_CLIENT_INPUT, email: text };
  return { ...EMPTY_CLIENT_INPUT, fullName: capitalizeName(text) };
}
