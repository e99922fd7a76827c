import { AMOUNT_UNITS, type AmountUnit } from '@/constants/enums';
import type { FaceMaps } from '@/lib/faceMaps/faceMaps';
import { buildLotKey } from '@/lib/faceMaps/lotKey';
import type { MarkValues } from '@/lib/faceMaps/markSchema';
import { groupByKey } from '@/utils/arrays';
import { buildUniquenessKey } from '@/utils/text';

export interface ProductTotal {
  key: string;
  product: string | null;
  lotNumber: string | null;
  markCount: number;
  /** One sum per unit that occurs: units and millilitres are never added together. */
  amounts: { unit: AmountUnit; thousandths: number }[];
}

function buildTotalKey({ product, lotNumber }: MarkValues): string {
  return `${buildUniquenessKey(product ?? '')}\n${buildLotKey(lotNumber ?? '')}`;
}

function sumAmounts(marks: MarkValues[], unit: AmountUnit): number {
  return marks
    .filter((mark) => mark.amountUnit === unit)
    .reduce((sum, mark) => sum + (mark.amountThousandths ?? 0), 0);
}

/** One total per product and lot over both maps, in the order and spelling of their first use. */
export function calculateProductTotals({ before, after }: FaceMaps): ProductTotal[] {
  const dosedMarks = [...before, ...after].filter(
    (mark) => mark.product !== null || mark.lotNumber !== null || mark.amountThousandths !== null,
  );
  return [...groupByKey(dosedMarks, buildTotalKey)].map(([key, marks]) => ({
    key,
    product: marks[0]?.product ?? null,
    lotNumber: marks[0]?.lotNumber ?? null,
    markCount: marks.length,
    amounts: AMOUNT_UNITS.map((unit) => ({ unit, thousandths: sumAmounts(marks, unit) })).filter(
      (amount) => amount.thousandths > 0,
    ),
  }));
}
