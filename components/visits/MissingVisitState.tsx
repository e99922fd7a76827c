import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function MissingVisitState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="calendar-remove" title={t('visits.missingTitle')}>
      <Button icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
