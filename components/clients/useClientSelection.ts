import { Keyboard } from 'react-native';

import { useOpenDetail, useSelectedDetail } from '@/contexts/DetailNavigationContext';

interface ClientSelection {
  /** The record that is open beside the list; null in the narrow layout. */
  selectedId: string | null;
  openClient: (clientId: string) => void;
  openVisit: (visitId: string) => void;
}

export function useClientSelection(): ClientSelection {
  const openDetail = useOpenDetail();
  const detail = useSelectedDetail();
  const selectedClientId = detail?.name === 'ClientDetail' ? detail.params.clientId : null;
  const selectedVisitId = detail?.name === 'VisitCard' ? detail.params.visitId : null;
  return {
    selectedId: selectedClientId ?? selectedVisitId,
    openClient(clientId) {
      Keyboard.dismiss();
      openDetail({ name: 'ClientDetail', params: { clientId } });
    },
    openVisit(visitId) {
      Keyboard.dismiss();
      openDetail({ name: 'VisitCard', params: { visitId } });
    },
  };
}
