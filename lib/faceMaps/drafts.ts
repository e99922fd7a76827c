import * as v from 'valibot';

import { FACE_MAP_PHASES, type FaceMapPhase } from '@/constants/enums';
import type { FaceMaps } from '@/lib/faceMaps/faceMaps';
import {
  markSchema,
  THOUSANDTHS_PER_UNIT,
  type MarkInput,
  type MarkValues,
} from '@/lib/faceMaps/markSchema';
import type { MessageKey } from '@/lib/i18n';

/** A mark in the editor. `id` identifies it there only, and is not stored. */
export type DraftMark = MarkInput & { id: number };

export type MarkTextField = 'note' | 'product' | 'amount' | 'lotNumber';
type MarkErrors = Partial<Record<MarkTextField, MessageKey>>;

export const EMPTY_MARK_DETAILS = {
  note: '',
  product: '',
  amount: '',
  amountUnit: 'units',
  lotNumber: '',
} as const;

function toDraftMark(
  mark: MarkValues,
  id: number,
  formatNumber: (value: number) => string,
): DraftMark {
  const { x, y, zone, color, amountThousandths } = mark;
  return {
    id,
    x,
    y,
    zone,
    color,
    note: mark.note ?? '',
    product: mark.product ?? '',
    amount:
      amountThousandths === null ? '' : formatNumber(amountThousandths / THOUSANDTHS_PER_UNIT),
    amountUnit: mark.amountUnit ?? EMPTY_MARK_DETAILS.amountUnit,
    lotNumber: mark.lotNumber ?? '',
  };
}

/** The ids count from 0 across both maps. */
export function createDrafts(
  { before, after }: FaceMaps,
  formatNumber: (value: number) => string,
): FaceMaps<DraftMark> {
  return {
    before: before.map((mark, index) => toDraftMark(mark, index, formatNumber)),
    after: after.map((mark, index) => toDraftMark(mark, before.length + index, formatNumber)),
  };
}

/** The message for each invalid field; empty for a valid mark. */
export function getMarkErrors(mark: MarkInput): MarkErrors {
  const { issues = [] } = v.safeParse(markSchema, mark);
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

export function isMarkValid(mark: MarkInput): boolean {
  return v.is(markSchema, mark);
}

export function findInvalidMark(
  drafts: FaceMaps<DraftMark>,
): { phase: FaceMapPhase; mark: DraftMark } | null {
  for (const phase of FACE_MAP_PHASES) {
    const mark = drafts[phase].find((draft) => !isMarkValid(draft));
    if (mark) return { phase, mark };
  }
  return null;
}

/** Throws when `findInvalidMark` would find one. */
export function parseDrafts({ before, after }: FaceMaps<DraftMark>): FaceMaps {
  const marksSchema = v.array(markSchema);
  return { before: v.parse(marksSchema, before), after: v.parse(marksSchema, after) };
}
