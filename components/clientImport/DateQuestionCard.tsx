import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { parseBirthDate } from '@/lib/clientImport/birthDates';
import type { DateQuestion } from '@/lib/clientImport/review';
import type { DateOrder } from '@/lib/clientImport/sourceTable';

interface DateQuestionCardProps {
  question: DateQuestion;
  columnLabel: string;
  onAnswer: (dateOrder: DateOrder) => void;
}

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  unanswered: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.sm },
  checkedOption: { borderColor: colors.outline },
}));

export function DateQuestionCard({
  question: { ambiguousCell, answer },
  columnLabel,
  onAnswer,
}: DateQuestionCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const title = t('clientImport.dateQuestion', { cell: ambiguousCell });

  function describeReading(dateOrder: DateOrder): string {
    const result = parseBirthDate(ambiguousCell, dateOrder, today);
    if (!('date' in result)) return t(`clientImport.dateOrder.${dateOrder}`);
    return formatDate(result.date, 'dayMonthLong');
  }

  return (
    <Card style={[styles.card, answer === null && styles.unanswered]}>
      <View>
        <Text variant="bodyHeavy">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('clientImport.dateQuestionHint', { column: columnLabel })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {DATE_ORDERS.map((dateOrder) => {
          const isChecked = dateOrder === answer;
          const label = describeReading(dateOrder);
          return (
            <TouchableCard
              key={dateOrder}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => onAnswer(dateOrder)}
              style={[layoutStyles.row, styles.option, isChecked && styles.checkedOption]}
            >
              <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} />
              <Text variant="bodyStrong">{label}</Text>
            </TouchableCard>
          );
        })}
      </View>
    </Card>
  );
}
