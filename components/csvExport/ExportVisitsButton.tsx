import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCsvExport } from '@/hooks/useCsvExport';
import { buildVisitsCsv } from '@/lib/csvExport/visitsCsv';
import type { DateRange } from '@/utils/localDate';

export function ExportVisitsButton({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const { anchorRef, isExporting, startExport } = useCsvExport((workspace) =>
    buildVisitsCsv(workspace, range),
  );
  return (
    <View ref={anchorRef} collapsable={false}>
      <Button
        variant="outlined"
        icon="file-export"
        label={t('csvExport.exportVisits')}
        isBusy={isExporting}
        onPress={startExport}
      />
    </View>
  );
}
