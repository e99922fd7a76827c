import type { MarkValues } from '@/lib/faceMaps/markSchema';

export function buildMark(values: Partial<MarkValues> = {}): MarkValues {
  return {
    x: 0.5,
    y: 0.25,
    zone: 'forehead',
    color: '#FF9500',
    note: null,
    product: null,
    amountThousandths: null,
    amountUnit: null,
    lotNumber: null,
    ...values,
  };
}

/** 4 units of Toxin A from lot BX-2041. */
export function buildDosedMark(values: Partial<MarkValues> = {}): MarkValues {
  return buildMark({
    product: 'Toxin A',
    amountThousandths: 4000,
    amountUnit: 'units',
    lotNumber: 'BX-2041',
    ...values,
  });
}
