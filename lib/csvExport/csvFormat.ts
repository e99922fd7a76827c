import Papa from 'papaparse';

import type { Language } from '@/constants/enums';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Excel takes both from the system's region; a decimal comma implies a semicolon delimiter. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  uk: { delimiter: ';', decimalMark: ',' },
  pl: { delimiter: ';', decimalMark: ',' },
  de: { delimiter: ';', decimalMark: ',' },
};

/** Without digit grouping or a currency symbol, so that a spreadsheet can add it up. */
export function formatAmountCell(amountMinor: number, language: Language): string {
  const digits = String(amountMinor).padStart(3, '0');
  return digits.slice(0, -2) + DIALECTS[language].decimalMark + digits.slice(-2);
}

/** Text that a user typed must already have passed through `escapeTextCell`. */
export function formatCsv(headers: string[], rows: string[][], language: Language): string {
  const { delimiter } = DIALECTS[language];
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields: headers, data: rows }, { delimiter })}\r\n`;
}
