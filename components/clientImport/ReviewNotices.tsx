import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateQuestionCard } from '@/components/clientImport/DateQuestionCard';
import { getColumnLabel } from '@/components/clientImport/labels';
import { Notice } from '@/components/ui/Notice';
import type { Review } from '@/lib/clientImport/review';
import type { DateOrder, SourceTable } from '@/lib/clientImport/sourceTable';

interface ReviewNoticesProps {
  table: SourceTable;
  review: Review;
  trialCapacity: number;
  skippedAlertCount: number;
  onAnswerDateOrder: (columnIndex: number, dateOrder: DateOrder) => void;
  onShowDuplicates: () => void;
}

/** What the user should decide or know before the import. */
export function ReviewNotices({
  table,
  review,
  trialCapacity,
  skippedAlertCount,
  onAnswerDateOrder,
  onShowDuplicates,
}: ReviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {table.columns.map((column) => {
        const question = review.dateQuestions.find(
          ({ columnIndex }) => columnIndex === column.index,
        );
        if (!question) return null;
        return (
          <DateQuestionCard
            key={column.index}
            question={{ ...question, answer: column.dateOrder ?? question.answer }}
            columnLabel={getColumnLabel(column, table.format, t)}
            onAnswer={(dateOrder) => onAnswerDateOrder(column.index, dateOrder)}
          />
        );
      })}
      {skippedAlertCount > 0 && (
        <Notice
          tone="error"
          icon="alert"
          text={t('clientImport.missingAlertCount', { count: skippedAlertCount })}
          onPress={onShowDuplicates}
        />
      )}
      {review.newRows.length > trialCapacity && (
        <Notice
          tone="primary"
          icon="timer-sand"
          text={
            trialCapacity === 0
              ? t('clientImport.trialFull')
              : t('clientImport.trialCapacity', { count: trialCapacity })
          }
          onPress={() => navigation.navigate('Paywall', { reason: 'clientLimit' })}
        />
      )}
    </>
  );
}
