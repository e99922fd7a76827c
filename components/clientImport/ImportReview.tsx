import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FileCard } from '@/components/clientImport/FileCard';
import { ImportProgressDialog } from '@/components/clientImport/ImportProgressDialog';
import type { ImportSummary } from '@/components/clientImport/ImportSuccess';
import { NameColumnPrompt } from '@/components/clientImport/NameColumnPrompt';
import { ReviewFooter } from '@/components/clientImport/ReviewFooter';
import { ReviewList, type RowStatus } from '@/components/clientImport/ReviewList';
import { ReviewNotices } from '@/components/clientImport/ReviewNotices';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { BORDER_WIDTHS } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import {
  useImportReview,
  useImportRun,
  useTrialCapacity,
  type ImportFile,
} from '@/hooks/useClientImport';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { Encoding } from '@/lib/clientImport/decodeText';
import type { Review } from '@/lib/clientImport/review';
import {
  listSelectedRows,
  listSkippedAlertRows,
  overrideSelection,
  type SelectionOverrides,
} from '@/lib/clientImport/selection';
import { hasNameColumn, updateColumn, type SourceTable } from '@/lib/clientImport/sourceTable';

interface ImportReviewProps {
  file: ImportFile;
  /** The table with the suggested mapping. */
  initialTable: SourceTable;
  onPickFile: () => void;
  onChangeEncoding: (encoding: Encoding) => void;
  onImported: (summary: ImportSummary) => void;
}

interface ReviewContentProps extends Omit<ImportReviewProps, 'initialTable'> {
  table: SourceTable;
  review: Review;
  trialCapacity: number;
  /** `review` does not reflect `table` yet. */
  isUpdating: boolean;
  onChangeTable: (table: SourceTable) => void;
}

const SIDE_PANE_WIDTH = 420;

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: {
    width: SIDE_PANE_WIDTH,
    borderRightWidth: BORDER_WIDTHS.regular,
    borderRightColor: colors.outlineVariant,
  },
}));

function ReviewContent({
  file,
  table,
  review,
  trialCapacity,
  isUpdating,
  onChangeTable,
  onPickFile,
  onChangeEncoding,
  onImported,
}: ReviewContentProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { progress, runImport } = useImportRun();
  const [isMappingOpen, setIsMappingOpen] = useState(isWide || !hasNameColumn(table));
  const [status, setStatus] = useState<RowStatus>('new');
  const [overrides, setOverrides] = useState<SelectionOverrides>(new Map());
  const changeSelection = useCallback(
    (rowNumbers: number[], isSelected: boolean) =>
      setOverrides((previous) => overrideSelection(previous, rowNumbers, isSelected)),
    [],
  );

  const selectedRows = listSelectedRows(review, overrides, trialCapacity);
  const skippedAlertRows = listSkippedAlertRows(review, overrides);
  const isTrialFull = trialCapacity === 0 && review.newRows.length > 0;

  async function importSelectedRows(): Promise<void> {
    if (!(await runImport(selectedRows.map(({ values }) => values)))) return;
    const importedCount = selectedRows.length;
    onImported({
      importedCount,
      skippedCount: table.rows.length - importedCount,
      skippedAlertRows,
    });
  }

  const fileCard = (
    <FileCard
      file={file}
      table={table}
      isMappingOpen={isMappingOpen}
      onToggleMapping={() => setIsMappingOpen(!isMappingOpen)}
      onPickFile={onPickFile}
      onChangeEncoding={onChangeEncoding}
      onChangeField={(index, field) => onChangeTable(updateColumn(table, index, { field }))}
    />
  );

  return (
    <>
      <View style={styles.panes}>
        {isWide && (
          <View style={[styles.sidePane, { paddingBottom: bottom }]}>
            <ScrollView contentContainerStyle={layoutStyles.formContent}>{fileCard}</ScrollView>
          </View>
        )}
        <View style={layoutStyles.fill}>
          {hasNameColumn(table) ? (
            <ReviewList
              review={review}
              format={table.format}
              status={status}
              selectedRowNumbers={new Set(selectedRows.map(({ rowNumber }) => rowNumber))}
              onChangeStatus={setStatus}
              onChangeSelection={changeSelection}
            >
              {!isWide && fileCard}
              <ReviewNotices
                table={table}
                review={review}
                trialCapacity={trialCapacity}
                skippedAlertCount={skippedAlertRows.length}
                onAnswerDateOrder={(index, dateOrder) =>
                  onChangeTable(updateColumn(table, index, { dateOrder }))
                }
                onShowDuplicates={() => setStatus('duplicate')}
              />
            </ReviewList>
          ) : (
            <NameColumnPrompt>{!isWide && fileCard}</NameColumnPrompt>
          )}
          <ReviewFooter
            selectedCount={selectedRows.length}
            isOverLimit={isTrialFull || selectedRows.length > trialCapacity}
            hasOpenQuestion={review.dateQuestions.some(({ answer }) => answer === null)}
            isUpdating={isUpdating}
            onImport={() => void importSelectedRows()}
          />
        </View>
      </View>
      {progress && <ImportProgressDialog {...progress} />}
    </>
  );
}

export function ImportReview({ initialTable, ...props }: ImportReviewProps): ReactNode {
  const [table, setTable] = useState(initialTable);
  const reviewQuery = useImportReview(table);
  const capacityQuery = useTrialCapacity();
  return (
    <QueryView query={capacityQuery}>
      {(trialCapacity) => (
        <QueryView query={reviewQuery}>
          {(review) => (
            <ReviewContent
              {...props}
              table={table}
              review={review}
              trialCapacity={trialCapacity}
              isUpdating={reviewQuery.isPlaceholderData}
              onChangeTable={setTable}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
