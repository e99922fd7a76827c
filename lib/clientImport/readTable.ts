import { decodeText } from '@/lib/clientImport/decodeText';
import { MAX_FILE_BYTES } from '@/lib/clientImport/limits';
import { readCsv } from '@/lib/clientImport/readCsv';
import { readVCard } from '@/lib/clientImport/readVCard';
import { FileRefusedError } from '@/lib/clientImport/refusal';
import type { SourceTable } from '@/lib/clientImport/sourceTable';
import { isVCard } from '@/lib/clientImport/vCardSyntax';

const WORKBOOK_SIGNATURES = [
  // ZIP: .xlsx, .ods, .numbers
  [0x50, 0x4b, 0x03, 0x04],
  // Compound file: .xls
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** NUL is valid in every encoding, but text has at most a stray one. */
const BINARY_CONTENT = /\0.?\0/s;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new FileRefusedError('fileTooLarge');
}

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Reads a CSV or vCard file, whatever its name. Throws `FileRefusedError`. */
export function readTable(bytes: Uint8Array, encoding: string): SourceTable {
  assertFileSize(bytes.length);
  if (isWorkbook(bytes)) throw new FileRefusedError('workbook');

  const text = decodeText(bytes, encoding);
  if (BINARY_CONTENT.test(text)) throw new FileRefusedError('invalidEncoding', { encoding });

  const table = isVCard(text) ? readVCard(text, encoding) : readCsv(text);
  if (table.rows.length === 0) throw new FileRefusedError('noRows');
  return table;
}
