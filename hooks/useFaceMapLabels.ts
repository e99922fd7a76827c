import { useTranslation } from 'react-i18next';

import type { AmountUnit } from '@/constants/enums';
import { MARK_COLOR_NAMES, MARK_COLORS } from '@/constants/faceMaps';
import type { MarkInput } from '@/lib/faceMaps/markSchema';
import { isFaceZone } from '@/lib/faceMaps/zones';

interface FaceMapLabels {
  formatZone: (zone: string) => string;
  /** Empty for a colour outside `MARK_COLORS`. */
  formatColor: (color: string) => string;
  formatMarkCount: (count: number) => string;
  formatAmount: (amountText: string, unit: AmountUnit) => string;
  /** "Toxin A · 4 U", then "Lot BX-2041" on its own line. Empty for a mark without a dose. */
  formatDose: (mark: MarkInput) => string;
}

export function useFaceMapLabels(): FaceMapLabels {
  const { t } = useTranslation();

  function formatAmount(amountText: string, unit: AmountUnit): string {
    return t(`faceMaps.amountIn.${unit}`, { amount: amountText });
  }

  function formatColor(color: string): string {
    const knownColor = MARK_COLORS.find((markColor) => markColor === color);
    return knownColor ? t(`faceMaps.color.${MARK_COLOR_NAMES[knownColor]}`) : '';
  }

  function formatDose({ product, amount, amountUnit, lotNumber }: MarkInput): string {
    const amountText = amount && formatAmount(amount, amountUnit);
    const lotText = lotNumber && t('faceMaps.lot', { lotNumber });
    const productText = [product, amountText].filter(Boolean).join(' · ');
    return [productText, lotText].filter(Boolean).join('\n');
  }

  return {
    formatColor,
    // The column is free text, so a restored backup can hold a zone without a translation.
    formatZone: (zone) => (isFaceZone(zone) ? t(`faceMaps.zone.${zone}`) : zone),
    formatMarkCount: (count) =>
      count === 0 ? t('faceMaps.noMarks') : t('faceMaps.markCount', { count }),
    formatAmount,
    formatDose,
  };
}
