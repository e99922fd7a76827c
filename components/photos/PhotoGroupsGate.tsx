import type { ReactElement } from 'react';

import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { useClientPhotoGroups } from '@/hooks/usePhotos';
import type { PhotoGroup } from '@/lib/photos/photoQueries';

interface PhotoGroupsGateProps {
  clientId: string;
  onClose: () => void;
  children: (groups: PhotoGroup[]) => ReactElement;
}

/** Renders a modal from the client's photos, and a closable frame while they load or fail to. */
export function PhotoGroupsGate({
  clientId,
  onClose,
  children,
}: PhotoGroupsGateProps): ReactElement {
  const query = useClientPhotoGroups(clientId);
  if (query.isSuccess) return children(query.data);
  return (
    <ModalScreen onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </ModalScreen>
  );
}
