import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Fills a screen whose record was deleted elsewhere in the app. */
export function DeletedRecordState({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="delete-outline" tone="neutral" title={title}>
      <Button icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
