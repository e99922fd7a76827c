import { MAX_NAME_LENGTH } from '@/constants/limits';
import { isNoValue, shortenText } from '@/lib/clientImport/cellValues';
import type { SourceColumn } from '@/lib/clientImport/sourceTable';
import type { ClientInput } from '@/lib/clients/clientSchema';
import { groupByKey } from '@/utils/arrays';
import { buildUniquenessKey, cleanLine, cleanText } from '@/utils/text';

type AllergyInput = ClientInput['allergies'][number];

/** A list item ends at a comma, semicolon or line break, except in brackets or in `0,5`. */
const LIST_ITEM = /(?:\([^()]*\)|\d,(?=\d)|[^,;\n])+/g;
const SUBSTANCE_WITH_DETAILS = /^([^()]+)\(([^()]+)\)$/;
const AFFIRMATIVE = /^(?:x|1|true|yes|ja|tak|так|є)$/i;

function parseListItem(item: string): AllergyInput {
  const [, substance = item, details = ''] = SUBSTANCE_WITH_DETAILS.exec(item) ?? [];
  return { substance: cleanLine(substance), details: cleanText(details) };
}

function parseList(cell: string, header: string): AllergyInput[] {
  if (isNoValue(cell)) return [];
  // In a column such as "Latex allergy", the header is what names the substance.
  if (AFFIRMATIVE.test(cell) && header !== '') return [{ substance: header, details: cell }];
  return (cell.match(LIST_ITEM) ?? [])
    .map((item) => parseListItem(item.trim()))
    .filter(({ substance }) => substance !== '');
}

function joinDetails(texts: string[]): string {
  return [...new Set(texts)].filter(Boolean).join('\n');
}

/** The form rejects a repeated substance, so its entries become one with all their details. */
function mergeRepeats(allergies: AllergyInput[]): AllergyInput[] {
  const groups = groupByKey(allergies, ({ substance }) => buildUniquenessKey(substance));
  return [...groups.values()].map((group) => ({
    substance: group[0]?.substance ?? '',
    details: joinDetails(group.map(({ details }) => details)),
  }));
}

/** A description that is too long for a substance moves to the details in full. */
function fitSubstance(allergy: AllergyInput): AllergyInput {
  if (allergy.substance.length <= MAX_NAME_LENGTH) return allergy;
  return {
    substance: shortenText(allergy.substance, MAX_NAME_LENGTH),
    details: joinDetails([allergy.substance, allergy.details]),
  };
}

/** A details column describes the allergy column before it, or stands alone if that is empty. */
export function readAllergies(cells: string[], columns: SourceColumn[]): AllergyInput[] {
  const allergiesByColumn: AllergyInput[][] = [];
  for (const { field, index, header } of columns) {
    const cell = cleanText(cells[index] ?? '');
    const previousAllergies = allergiesByColumn.at(-1) ?? [];
    if (field === 'allergyDetails' && previousAllergies.length > 0) {
      for (const allergy of previousAllergies) {
        allergy.details = joinDetails([allergy.details, cell]);
      }
    } else if (field === 'singleAllergy') {
      allergiesByColumn.push(cell === '' ? [] : [{ substance: cleanLine(cell), details: '' }]);
    } else {
      allergiesByColumn.push(parseList(cell, header));
    }
  }
  return mergeRepeats(allergiesByColumn.flat().map(fitSubstance));
}
