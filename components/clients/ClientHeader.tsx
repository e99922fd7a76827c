import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconBox, IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useWrite, useWriteGuard } from '@/hooks/useWrite';
import type { ClientOverview } from '@/lib/clients/clientHistory';
import { deleteClient } from '@/lib/clients/clients';
import { getAge } from '@/utils/localDate';

/** The client's name, phone and age, with Edit and Delete. */
export function ClientHeader({ client, totals }: ClientOverview): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { showConfirmation, showMessage } = useFeedback();
  const navigation = useNavigation();
  const today = useToday();
  const isWide = useIsWideLayout();
  const guardWrite = useWriteGuard();
  const writeDeletion = useWrite(deleteClient);

  async function deleteAndLeave(): Promise<void> {
    const { isSaved } = await writeDeletion(client.id);
    if (!isSaved) return;
    // The screens under this one may show the visits that were deleted with the client.
    navigation.dispatch(StackActions.popToTop());
    showMessage({ text: t('clients.delete.done') });
  }

  function confirmDeletion(): void {
    const name = client.fullName;
    const income = formatMoney(totals.paidMinor);
    showConfirmation({
      title: t('clients.delete.title'),
      text:
        totals.visitCount === 0
          ? t('clients.delete.text', { name })
          : t('clients.delete.textWithVisits', { name, count: totals.visitCount, income }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void deleteAndLeave(),
    });
  }

  const ageText =
    client.birthDate && t('clients.detail.age', { count: getAge(client.birthDate, today) });
  const subtitle = [client.phone ?? client.email, ageText].filter(Boolean).join(' · ');

  return (
    <DetailHeader title={client.fullName} subtitle={subtitle || undefined}>
      <IconButton
        icon="pencil"
        isOutlined={isWide}
        accessibilityLabel={t('clients.detail.edit')}
        onPress={() => guardWrite(() => navigation.navigate('ClientEdit', { clientId: client.id }))}
      />
      <Menu
        accessibilityLabel={t('common.moreActions')}
        actions={[
          {
            title: t('clients.delete.action'),
            isDestructive: true,
            onSelect: () => guardWrite(confirmDeletion),
          },
        ]}
      >
        <IconBox icon="dots-vertical" isOutlined={isWide} />
      </Menu>
    </DetailHeader>
  );
}
