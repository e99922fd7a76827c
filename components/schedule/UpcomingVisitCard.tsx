import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AllergyPanel } from '@/components/clients/AllergyPanel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { formatTimeSlot, formatVisitDate } from '@/lib/visits/visitTimes';
import { getDatePart } from '@/utils/localDate';

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  titles: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});

/** What to know before the client arrives. */
export function UpcomingVisitCard({ details }: { details: VisitDetails }): ReactElement {
  const { visit, client } = details;
  const { t } = useTranslation();
  const formats = useFormats();
  const openDetail = useOpenDetail();
  const today = useToday();
  const dateText =
    getDatePart(visit.startAt) === today
      ? t('common.today')
      : formatVisitDate(formats, visit.startAt, today);
  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="primary" role="heading">
            {t('schedule.nextVisit')} · {dateText}
          </Text>
          <Text variant="name">{client.fullName}</Text>
          <Text color="textSecondary">
            {formatTimeSlot(formats, visit)} · {visit.procedureNameSnapshot}
          </Text>
        </View>
        <Button
          variant="outlined"
          size="compact"
          label={t('schedule.openVisit')}
          onPress={() => openDetail({ name: 'VisitCard', params: { visitId: visit.id } })}
        />
      </View>
      <AllergyPanel
        allergies={client.allergies}
        contraindications={client.contraindications}
        isCompact
      />
      {visit.noteBefore !== null && (
        <View>
          <Text variant="label" color="textSecondary">
            {t('visits.noteBefore')}
          </Text>
          <Text>{visit.noteBefore}</Text>
        </View>
      )}
    </Card>
  );
}
