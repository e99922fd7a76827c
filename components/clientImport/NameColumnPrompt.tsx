import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';

/** Replaces the rows while no column holds names. `children` is the mapping, unless it is beside. */
export function NameColumnPrompt({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const text = t('clientImport.nameColumnMissing');
  if (!children) {
    return <EmptyState icon="table-column" title={t('clientImport.nameColumnTitle')} text={text} />;
  }
  return (
    <ScrollView contentContainerStyle={layoutStyles.formContent}>
      <Notice tone="warning" text={text} />
      {children}
    </ScrollView>
  );
}
