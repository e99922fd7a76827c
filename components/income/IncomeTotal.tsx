import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TEXT_STYLES } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';

/** The card's inner width on a 360 dp screen, used until the actual width is measured. */
const INITIAL_WIDTH = 292;
/** The width of a tabular digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.67;

/** The key figure, in the largest size at which it fits on one line. */
export function IncomeTotal({ totalMinor }: { totalMinor: number }): ReactElement {
  const { t } = useTranslation();
  const totalText = useFormats().formatMoney(totalMinor);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fittingFontSize = Math.floor(width / (totalText.length * CHARACTER_WIDTH_RATIO));
  return (
    // A hidden tab reports a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}>
      <Text
        variant="figure"
        role="heading"
        aria-label={t('income.total', { amount: totalText })}
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize: Math.min(TEXT_STYLES.figure.fontSize, fittingFontSize) }}
      >
        {totalText}
      </Text>
    </View>
  );
}
