import type { TFunction } from 'i18next';

import { shortenText } from '@/lib/clientImport/cellValues';
import type { ClientInput } from '@/lib/clients/clientSchema';
import { cleanLine } from '@/utils/text';

/** A value that did not fit its field. Each kind but `notesShortened` puts `value` in the notes. */
export interface RowWarning {
  kind:
    | 'invalidValue'
    | 'additionalValue'
    | 'roundedPhone'
    | 'birthdayWithoutYear'
    | 'ambiguousDate'
    | 'tooLong'
    | 'surplusCells'
    | 'notesShortened';
  field: keyof ClientInput;
  value: string;
}

const MAX_QUOTED_LENGTH = 80;

export function formatNoteLine({ field, value }: RowWarning, t: TFunction): string {
  return field === 'notes' ? value : `${t(`common.clientField.${field}`)}: ${value}`;
}

export function formatWarning({ kind, field, value }: RowWarning, t: TFunction): string {
  return t(`clientImport.warning.${kind}`, {
    field: t(`common.clientField.${field}`),
    value: shortenText(cleanLine(value), MAX_QUOTED_LENGTH),
  });
}
