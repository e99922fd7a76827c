// SCAFFOLD
import type { Orm } from '@/lib/database/database';

/** One statement. For each visit that has marks: its After map, or else its Before map. */
export async function loadThumbnailMarks(
  _orm: Orm,
  _visitIds: string[],
): Promise<Map<string, { x: number; y: number; color: string }[]>> {
  return new Map();
}
