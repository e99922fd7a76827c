import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { useFormats } from '@/contexts/LocaleContext';

type Trend = 'increase' | 'decrease' | 'noChange';

/** A decrease is neutral, because today's visits may not be completed yet. */
const TREND_STYLES: Record<Trend, { icon: IconName; tone: Tone }> = {
  increase: { icon: 'trending-up', tone: 'success' },
  decrease: { icon: 'trending-down', tone: 'neutral' },
  noChange: { icon: 'trending-neutral', tone: 'neutral' },
};

function getTrend(changePercent: number): Trend {
  if (changePercent === 0) return 'noChange';
  return changePercent > 0 ? 'increase' : 'decrease';
}

export function ChangeChip({ changePercent }: { changePercent: number }): ReactElement {
  const { t } = useTranslation();
  const percent = useFormats().formatNumber(Math.abs(changePercent));
  const trend = getTrend(changePercent);
  return (
    <View accessible role="img" aria-label={t(`income.${trend}`, { percent })}>
      <Chip {...TREND_STYLES[trend]} label={t('income.percent', { percent })} />
    </View>
  );
}
