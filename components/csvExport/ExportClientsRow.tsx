import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRowButton } from '@/components/ui/ListRow';
import { useCsvExport } from '@/hooks/useCsvExport';
import { buildClientsCsv } from '@/lib/csvExport/clientsCsv';

export function ExportClientsRow(): ReactElement {
  const { t } = useTranslation();
  const { anchorRef, isExporting, startExport } = useCsvExport(buildClientsCsv);
  return (
    <View ref={anchorRef} collapsable={false}>
      <ListRowButton
        icon="file-export"
        label={t('csvExport.exportClients')}
        isDisabled={isExporting}
        onPress={startExport}
      />
    </View>
  );
}
