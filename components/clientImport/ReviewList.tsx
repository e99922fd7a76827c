import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientRowCard, RejectedRowCard } from '@/components/clientImport/ReviewRowCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { Review, ReviewRow } from '@/lib/clientImport/review';
import type { SourceTable } from '@/lib/clientImport/sourceTable';

export type RowStatus = ReviewRow['status'];

interface ReviewListProps {
  review: Review;
  format: SourceTable['format'];
  status: RowStatus;
  selectedRowNumbers: ReadonlySet<number>;
  onChangeStatus: (status: RowStatus) => void;
  onChangeSelection: (rowNumbers: number[], isSelected: boolean) => void;
  /** Scrolls with the rows, above the tabs. */
  children?: ReactNode;
}

const STATUSES = ['new', 'duplicate', 'rejected'] as const;
const EMPTY_ICONS = { new: 'account-check', duplicate: 'check', rejected: 'check' } as const;

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  header: { paddingBottom: SPACING.sm },
  row: { paddingTop: 0, paddingBottom: SPACING.sm },
  selection: { marginVertical: -SPACING.xs },
});

function SelectionBar({
  review: { newRows },
  selectedRowNumbers,
  onChangeSelection,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const rowNumbers = newRows.map(({ rowNumber }) => rowNumber);
  const selectedCount = rowNumbers.filter((rowNumber) => selectedRowNumbers.has(rowNumber)).length;
  const selectsAll = selectedCount === 0;
  return (
    <View style={[layoutStyles.row, styles.selection]}>
      <Text variant="label" color="textSecondary" style={layoutStyles.fill}>
        {t('clientImport.selectedCount', {
          selectedCount: formatNumber(selectedCount),
          totalCount: formatNumber(newRows.length),
        })}
      </Text>
      <Button
        variant="plain"
        size="compact"
        label={t(selectsAll ? 'clientImport.selectAll' : 'clientImport.selectNone')}
        onPress={() => onChangeSelection(rowNumbers, selectsAll)}
      />
    </View>
  );
}

export function ReviewList(props: ReviewListProps): ReactElement {
  const { review, format, status, selectedRowNumbers, onChangeStatus, onChangeSelection } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const rowsByStatus: Record<RowStatus, ReviewRow[]> = {
    new: review.newRows,
    duplicate: review.duplicateRows,
    rejected: review.rejectedRows,
  };
  const rows = rowsByStatus[status];
  const hasHint =
    status === 'new' ? review.newRows.some(({ warnings }) => warnings.length > 0) : rows.length > 0;

  function renderRow({ item: row }: { item: ReviewRow }): ReactElement {
    const { rowNumber } = row;
    const positionKey = format === 'csv' ? 'clientImport.row' : 'clientImport.contact';
    const positionText = t(positionKey, { rowNumber });
    return (
      <View style={[layoutStyles.formContent, styles.row]}>
        {row.status === 'rejected' ? (
          <RejectedRowCard row={row} positionText={positionText} />
        ) : (
          <ClientRowCard
            row={row}
            positionText={positionText}
            isSelected={selectedRowNumbers.has(rowNumber)}
            onChange={onChangeSelection}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      extraData={selectedRowNumbers}
      renderItem={renderRow}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      getItemType={(row) => row.status}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[layoutStyles.formContent, styles.header]}>
          {props.children}
          <SegmentedControl
            accessibilityLabel={t('clientImport.title')}
            options={STATUSES.map((value) => ({
              value,
              label: `${t(`clientImport.status.${value}`)} ${formatNumber(rowsByStatus[value].length)}`,
            }))}
            value={status}
            onChange={onChangeStatus}
          />
          {hasHint && (
            <Text variant="secondary" color="textSecondary">
              {t(`clientImport.statusHint.${status}`)}
            </Text>
          )}
          {status === 'new' && rows.length > 0 && <SelectionBar {...props} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon={EMPTY_ICONS[status]}
          tone={status === 'new' ? 'primary' : 'success'}
          title={t(`clientImport.emptyList.${status}`)}
        />
      }
    />
  );
}
