import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeDialog } from '@/components/income/DateRangeDialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIOD_KINDS, type Period, type PeriodKind } from '@/lib/income/periods';
import type { DateRange } from '@/utils/localDate';

interface PeriodSelectorProps {
  period: Period;
  /** The dates of `period`, from which a custom range starts. */
  range: DateRange;
  onChange: (period: Period) => void;
}

export function PeriodSelector({ period, range, onChange }: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isAnotherDayShown = period.kind === 'day' && period.offset !== 0;

  function getKindLabel(kind: PeriodKind): string {
    return kind === 'day' && !isAnotherDayShown ? t('common.today') : t(`income.kind.${kind}`);
  }

  function selectKind(kind: PeriodKind): void {
    if (kind === 'custom') setIsDialogOpen(true);
    else onChange({ kind, offset: 0 });
  }

  function selectCustomRange(customRange: DateRange): void {
    setIsDialogOpen(false);
    onChange({ kind: 'custom', offset: 0, range: customRange });
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('income.period')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: getKindLabel(kind) }))}
        value={period.kind}
        onChange={selectKind}
      />
      {isDialogOpen && (
        <DateRangeDialog
          initialRange={range}
          onConfirm={selectCustomRange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
