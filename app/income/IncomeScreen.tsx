import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ExportVisitsButton } from '@/components/csvExport/ExportVisitsButton';
import { IncomeSummaryCard } from '@/components/income/IncomeSummaryCard';
import { PeriodSelector } from '@/components/income/PeriodSelector';
import { ProcedureBreakdown } from '@/components/income/ProcedureBreakdown';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { ResponsiveColumns } from '@/components/ui/ResponsiveColumns';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useIncomeReport } from '@/hooks/useIncome';
import type { IncomeReport } from '@/lib/income/incomeReport';
import { getPeriodRange, type Period } from '@/lib/income/periods';

const CURRENT_WEEK: Period = { kind: 'week', offset: 0 };

function ReportDetails({ report }: { report: IncomeReport }): ReactElement {
  const { t } = useTranslation();
  if (report.visitCount === 0) {
    return (
      <EmptyState
        isInline
        icon="chart-bar"
        title={t('income.emptyTitle')}
        text={t('income.emptyText')}
      />
    );
  }
  return (
    <>
      <ProcedureBreakdown procedures={report.procedures} />
      <ExportVisitsButton range={report.range} />
    </>
  );
}

export function IncomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useFormats();
  const today = useToday();
  const [period, setPeriod] = useState<Period>(CURRENT_WEEK);
  const range = getPeriodRange(period, today, firstWeekday);
  const reportQuery = useIncomeReport(range);

  return (
    <ScrollView contentContainerStyle={layoutStyles.screenContent}>
      <SectionTitle title={t('sections.Income')} />
      <PeriodSelector period={period} range={range} onChange={setPeriod} />
      <QueryView query={reportQuery} isInline>
        {(report) => (
          <ResponsiveColumns
            leading={
              <IncomeSummaryCard
                report={report}
                onShiftPeriod={(step) => setPeriod({ ...period, offset: period.offset + step })}
              />
            }
            trailing={<ReportDetails report={report} />}
          />
        )}
      </QueryView>
    </ScrollView>
  );
}
