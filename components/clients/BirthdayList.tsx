import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow } from '@/components/clients/ClientRow';
import { ListHeading } from '@/components/clients/ListHeading';
import { RecordList } from '@/components/clients/RecordList';
import { useClientSelection } from '@/components/clients/useClientSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useFormats } from '@/contexts/LocaleContext';
import { useUpcomingBirthdays } from '@/hooks/useClients';
import { useToday } from '@/hooks/useClock';

export function BirthdayList(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const { selectedId, openClient } = useClientSelection();
  const query = useUpcomingBirthdays();

  return (
    <QueryView query={query}>
      {(clients) => (
        <RecordList
          data={clients}
          keyExtractor={(client) => client.id}
          renderItem={({ item, index }) => (
            <>
              {clients[index - 1]?.birthday !== item.birthday && (
                <ListHeading
                  icon="cake-variant"
                  text={
                    item.birthday === today
                      ? t('common.today')
                      : formatDate(item.birthday, 'weekdayDayMonth')
                  }
                />
              )}
              <ClientRow
                client={item}
                remark={t('clients.birthdays.turns', { age: item.age })}
                isSelected={item.id === selectedId}
                onPress={openClient}
              />
            </>
          )}
          ListEmptyComponent={
            <EmptyState
              isInline
              icon="cake-variant"
              title={t('clients.birthdays.emptyTitle')}
              text={t('clients.birthdays.emptyText')}
            />
          }
        />
      )}
    </QueryView>
  );
}
