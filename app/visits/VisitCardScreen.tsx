import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { VisitCard } from '@/components/visits/VisitCard';
import { SPACING } from '@/constants/tokens';
import { useVisitDetails } from '@/hooks/useVisits';

type VisitCardScreenProps = SectionScreenProps<'VisitCard'>;

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

/**
 * Navigating to another visit while a card is on top only changes `route.params`, which no guard
 * can prevent. The screen keeps its visit, with any unsaved note, and pushes the other one.
 */
function useInitialVisitId({ navigation, route }: VisitCardScreenProps): string {
  const requestedVisitId = route.params.visitId;
  const [visitId] = useState(requestedVisitId);
  useEffect(() => {
    if (requestedVisitId === visitId) return;
    navigation.setParams({ visitId });
    navigation.push('VisitCard', { visitId: requestedVisitId });
  }, [requestedVisitId, visitId, navigation]);
  return visitId;
}

export function VisitCardScreen(props: VisitCardScreenProps): ReactElement {
  const { t } = useTranslation();
  const detailsQuery = useVisitDetails(useInitialVisitId(props));
  const { data: details, isError, refetch } = detailsQuery;
  const [paneWidth, setPaneWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
      style={layoutStyles.fill}
    >
      {isError && (
        <View style={styles.header}>
          {details ? (
            <Notice tone="error" text={t('visits.reloadFailed')} onPress={() => void refetch()} />
          ) : (
            <DetailHeader title={t('visits.title')} />
          )}
        </View>
      )}
      {/* The card stays mounted after a failed reload, because it may hold an unsaved note. */}
      {details ? (
        <VisitCard details={details} paneWidth={paneWidth} />
      ) : (
        <QueryView query={detailsQuery}>
          {() => <DeletedRecordState title={t('visits.deletedTitle')} />}
        </QueryView>
      )}
    </View>
  );
}
