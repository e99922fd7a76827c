import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { EditableProcedureRow } from '@/components/procedures/EditableProcedureRow';
import { ProcedureSearch } from '@/components/procedures/ProcedureSearch';
import { Button } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { FAB_CLEARANCE, SPACING } from '@/constants/tokens';
import { useProcedureActions } from '@/hooks/useProcedureActions';
import { useCatalog } from '@/hooks/useProcedures';

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

export function ProceduresScreen({ navigation }: SectionScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useCatalog();
  const actions = useProcedureActions();
  const activeCount = catalogQuery.data?.active.length ?? 0;
  const archivedCount = catalogQuery.data?.archived.length ?? 0;

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.header}>
        <SectionTitle title={t('sections.Procedures')}>
          {activeCount > 0 && archivedCount === 0 && (
            <Text variant="label" color="textSecondary">
              {activeCount}
            </Text>
          )}
          {archivedCount > 0 && (
            <Button
              variant="outlined"
              size="compact"
              icon="archive-outline"
              label={String(archivedCount)}
              accessibilityLabel={t('procedures.openArchive', { total: archivedCount })}
              onPress={() => navigation.navigate('ArchivedProcedures')}
            />
          )}
        </SectionTitle>
      </View>
      <QueryView query={catalogQuery}>
        {({ active }) => (
          <ProcedureSearch
            procedures={active}
            bottomPadding={FAB_CLEARANCE}
            onAdd={actions.openNewForm}
            renderRow={(procedure) => (
              <EditableProcedureRow procedure={procedure} actions={actions} />
            )}
          />
        )}
      </QueryView>
      {activeCount > 0 && (
        <Fab accessibilityLabel={t('procedures.add')} onPress={() => actions.openNewForm()} />
      )}
    </View>
  );
}
