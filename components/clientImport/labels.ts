import type { TFunction } from 'i18next';

import { LEFT_OUT_PROPERTIES } from '@/lib/clientImport/readVCard';
import type { ImportField, SourceColumn, SourceTable } from '@/lib/clientImport/sourceTable';

export function getFieldLabel(field: ImportField | null, t: TFunction): string {
  switch (field) {
    case null:
      return t('clientImport.leaveOut');
    case 'firstName':
    case 'middleName':
    case 'lastName':
    case 'singleAllergy':
    case 'allergyDetails':
      return t(`clientImport.field.${field}`);
    default:
      return t(`common.clientField.${field}`);
  }
}

export function getColumnLabel(
  { header, index, field }: SourceColumn,
  format: SourceTable['format'],
  t: TFunction,
): string {
  if (format === 'csv') return header || t('clientImport.unnamedColumn', { number: index + 1 });
  const property = LEFT_OUT_PROPERTIES.find((name) => name === header);
  return property ? t(`clientImport.vCardProperty.${property}`) : getFieldLabel(field, t);
}
