import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function DeletedClientState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="account-off" tone="neutral" title={t('clients.deletedTitle')}>
      <Button variant="outlined" label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
