import { buildSearchKey } from '@/utils/text';

/** Equal for lot numbers that differ only in letter case, spacing or punctuation. */
export function buildLotKey(lotNumber: string): string {
  return buildSearchKey(lotNumber).replace(/[^\p{L}\p{N}]/gu, '');
}
