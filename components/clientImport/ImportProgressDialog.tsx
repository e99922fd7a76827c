import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import type { ImportProgress } from '@/hooks/useClientImport';

export function ImportProgressDialog({ insertedCount, totalCount }: ImportProgress): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const title = t('clientImport.importing');
  return (
    <Dialog title={title}>
      <ProgressBar accessibilityLabel={title} progress={insertedCount / totalCount} />
      <Text color="textSecondary" isTabular>
        {t('clientImport.progress', {
          insertedCount: formatNumber(insertedCount),
          totalCount: formatNumber(totalCount),
        })}
      </Text>
    </Dialog>
  );
}
