import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SectionStackParams } from '@/app/navigation/routes';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconBox, IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useOpenDetail } from '@/contexts/DetailNavigationContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useFormats } from '@/contexts/LocaleContext';
import { useWrite, useWriteGuard } from '@/hooks/useWrite';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { deleteVisit } from '@/lib/visits/visits';

interface VisitHeaderProps {
  details: VisitDetails;
  isWide: boolean;
  onEdit: () => void;
}

export function VisitHeader({ details, isWide, onEdit }: VisitHeaderProps): ReactElement {
  const { visit, client } = details;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormats();
  const navigation = useNavigation<NavigationProp<SectionStackParams>>();
  const openDetail = useOpenDetail();
  const { showConfirmation, showMessage } = useFeedback();
  const guardWrite = useWriteGuard();
  const writeDeletion = useWrite(deleteVisit);

  function openClient(): void {
    openDetail({ name: 'ClientDetail', params: { clientId: client.id } });
  }

  async function deleteAndClose(): Promise<void> {
    const { isSaved } = await writeDeletion(visit.id);
    if (!isSaved) return;
    navigation.goBack();
    showMessage({ text: t('visits.deleted') });
  }

  function confirmDeletion(): void {
    const sentences = [
      t('visits.deleteText', { name: client.fullName, date: formatDate(visit.startAt, 'long') }),
      visit.status === 'completed' &&
        visit.priceMinor > 0 &&
        t('visits.deleteIncomeText', { amount: formatMoney(visit.priceMinor) }),
    ];
    showConfirmation({
      title: t('visits.deleteTitle'),
      text: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void deleteAndClose(),
    });
  }

  return (
    <DetailHeader
      title={client.fullName}
      subtitle={visit.procedureNameSnapshot}
      onTitlePress={openClient}
    >
      <IconButton
        icon="pencil"
        isOutlined={isWide}
        accessibilityLabel={t('common.edit')}
        onPress={onEdit}
      />
      <Menu
        accessibilityLabel={t('common.moreActions')}
        actions={[
          { title: t('visits.openClient'), onSelect: openClient },
          {
            title: t('visits.deleteAction'),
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
