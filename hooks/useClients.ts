import type { UseQueryResult } from '@tanstack/react-query';

import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/hooks/useClock';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { loadUpcomingBirthdays, type BirthdayClient } from '@/lib/clients/birthdays';
import {
  loadClientOverview,
  loadHistoryPage,
  type ClientOverview,
  type HistoryVisit,
} from '@/lib/clients/clientHistory';
import { countClients, loadClientPage, type ListedClient } from '@/lib/clients/clientList';
import { loadClient, type ClientWithAllergies } from '@/lib/clients/clients';
import { loadDuePage, type DueClient } from '@/lib/clients/dueClients';
import { findNamesWithContact, type ContactQuery } from '@/lib/clients/duplicateContacts';
import { loadLotVisits, type LotVisit } from '@/lib/clients/lotSearch';

/** The data is null for a deleted client, and undefined while `clientId` is. */
export function useClient(
  clientId: string | undefined,
): UseQueryResult<ClientWithAllergies | null> {
  return useWorkspaceQuery({
    queryKey: ['client', clientId],
    topics: ['clients'],
    load: async (workspace) => (clientId === undefined ? null : loadClient(workspace, clientId)),
    isEnabled: clientId !== undefined,
  });
}

export function useClientOverview(clientId: string): UseQueryResult<ClientOverview | null> {
  return useWorkspaceQuery({
    queryKey: ['clientOverview', clientId],
    topics: ['clients', 'visits'],
    load: (workspace) => loadClientOverview(workspace, clientId),
  });
}

export function useClientHistory(clientId: string): PagedQuery<HistoryVisit> {
  return usePagedQuery({
    queryKey: ['clientHistory', clientId],
    topics: ['visits', 'faceMaps'],
    loadPage: (workspace, offset) => loadHistoryPage(workspace, clientId, offset),
  });
}

export function useClientCount(): UseQueryResult<number> {
  return useWorkspaceQuery({
    queryKey: ['clientListCount'],
    topics: ['clients'],
    load: countClients,
  });
}

export function useClientList(searchText: string): PagedQuery<ListedClient> {
  const { language } = useSettings();
  return usePagedQuery({
    queryKey: ['clientList', language, searchText],
    topics: ['clients'],
    loadPage: (workspace, offset) => loadClientPage(workspace, { searchText, language }, offset),
    keepsPreviousData: true,
  });
}

export function useLotVisits(searchText: string): UseQueryResult<LotVisit[]> {
  return useWorkspaceQuery({
    queryKey: ['lotVisits', searchText],
    topics: ['clients', 'visits', 'faceMaps'],
    load: (workspace) => loadLotVisits(workspace, searchText),
    keepsPreviousData: true,
  });
}

export function useDueClients(): PagedQuery<DueClient> {
  const today = useToday();
  return usePagedQuery({
    queryKey: ['dueClients', today],
    topics: ['clients', 'visits', 'procedures'],
    loadPage: (workspace, offset) => loadDuePage(workspace, today, offset),
  });
}

export function useUpcomingBirthdays(): UseQueryResult<BirthdayClient[]> {
  const today = useToday();
  const { language } = useSettings();
  return useWorkspaceQuery({
    queryKey: ['upcomingBirthdays', today, language],
    topics: ['clients'],
    load: (workspace) => loadUpcomingBirthdays(workspace, { today, language }),
  });
}

export function useNamesWithContact(contactQuery: ContactQuery): UseQueryResult<string[]> {
  return useWorkspaceQuery({
    queryKey: ['namesWithContact', contactQuery],
    topics: ['clients'],
    load: (workspace) => findNamesWithContact(workspace, contactQuery),
    keepsPreviousData: true,
  });
}
