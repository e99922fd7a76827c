// Expo's own TextDecoder reads only UTF-8. This subpath omits the multi-byte tables.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { FileRefusedError } from '@/lib/clientImport/refusal';

/** The choices in the review. Each is a WHATWG encoding label. */
export const ENCODINGS = [
  'UTF-8',
  'Windows-1250',
  'Windows-1251',
  'Windows-1252',
  'UTF-16',
] as const;
export type Encoding = (typeof ENCODINGS)[number];
export const DEFAULT_ENCODING: Encoding = 'UTF-8';

export function decodeText(bytes: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new FileRefusedError('invalidEncoding', { encoding }, { cause: error });
  }
}
