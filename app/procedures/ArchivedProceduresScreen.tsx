import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { ProcedureList } from '@/components/procedures/ProcedureList';
import { EditableProcedureRow } from '@/components/procedures/EditableProcedureRow';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/tokens';
import { useProcedureActions } from '@/hooks/useProcedureActions';
import { useCatalog } from '@/hooks/useProcedures';

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

export function ArchivedProceduresScreen({
  navigation,
}: SectionScreenProps<'ArchivedProcedures'>): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useCatalog();
  const actions = useProcedureActions();

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.header}>
        <DetailHeader
          title={t('procedures.archivedTitle')}
          subtitle={t('procedures.archivedSubtitle')}
        />
      </View>
      <QueryView query={catalogQuery}>
        {({ archived }) =>
          archived.length === 0 ? (
            <EmptyState
              icon="archive-outline"
              title={t('procedures.archiveEmptyTitle')}
              text={t('procedures.archiveEmptyText')}
            >
              <Button label={t('procedures.backToList')} onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <ProcedureList
              procedures={archived}
              bottomPadding={SPACING.lg}
              renderRow={(procedure) => (
                <EditableProcedureRow procedure={procedure} actions={actions} />
              )}
            />
          )
        }
      </QueryView>
    </View>
  );
}
