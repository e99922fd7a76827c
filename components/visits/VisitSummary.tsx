import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AllergyPanel } from '@/components/clients/AllergyPanel';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatCard } from '@/components/ui/StatCard';
import { VISIT_STATUSES } from '@/constants/enums';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useWrite } from '@/hooks/useWrite';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { setVisitStatus } from '@/lib/visits/visits';
import { formatVisitDate } from '@/lib/visits/visitTimes';

interface VisitSummaryProps {
  details: VisitDetails;
  /** The width of each of two columns, or null for a single column. */
  columnWidth: number | null;
}

/** A longer allergy panel takes the full width, where it needs half as many lines. */
const MAX_COLUMN_PANEL_LENGTH = 110;

const styles = StyleSheet.create({
  // It widens when the status labels of a language need more than half of the pane.
  leadingColumn: { maxWidth: '60%', gap: SPACING.md, justifyContent: 'center' },
  allergyPanel: { flexGrow: 1 },
});

/** False also for a client without an allergy panel. */
function fitsInColumn({ allergies, contraindications }: VisitDetails['client']): boolean {
  const texts = allergies.flatMap(({ substance, details }) => [substance, details]);
  const { length } = [...texts, contraindications].join('');
  return length > 0 && length <= MAX_COLUMN_PANEL_LENGTH;
}

/** The status buttons, the client's allergies and the visit's time, duration and price. */
export function VisitSummary({ details, columnWidth }: VisitSummaryProps): ReactElement {
  const { visit, client } = details;
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const setStatus = useWrite(setVisitStatus);

  const statusControl = (
    <SegmentedControl
      accessibilityLabel={t('visits.status')}
      options={VISIT_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
      value={visit.status}
      onChange={(status) => status !== visit.status && void setStatus(visit.id, status)}
    />
  );
  const allergyPanel = (
    <AllergyPanel
      allergies={client.allergies}
      contraindications={client.contraindications}
      style={columnWidth !== null && styles.allergyPanel}
    />
  );
  const statCard = (
    <StatCard
      stats={[
        {
          label: formatVisitDate(formats, visit.startAt, today),
          value: formats.formatTime(visit.startAt),
        },
        {
          label: t('visits.duration'),
          value: t('common.minutes', { minutes: visit.durationMin }),
        },
        { label: t('visits.price'), value: formats.formatMoney(visit.priceMinor) },
      ]}
    />
  );

  if (columnWidth === null) {
    return (
      <>
        {statusControl}
        {allergyPanel}
        {statCard}
      </>
    );
  }
  const isPanelBeside = fitsInColumn(client);
  return (
    <>
      <View style={layoutStyles.columns}>
        <View style={[styles.leadingColumn, { minWidth: columnWidth }]}>
          {statusControl}
          {isPanelBeside && statCard}
        </View>
        <View style={layoutStyles.fill}>{isPanelBeside ? allergyPanel : statCard}</View>
      </View>
      {!isPanelBeside && allergyPanel}
    </>
  );
}
