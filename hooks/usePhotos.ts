import type { UseQueryResult } from '@tanstack/react-query';

import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import {
  listClientPhotoGroups,
  listVisitOptions,
  listVisitPhotos,
  type PhotoGroup,
  type PhotoItem,
  type VisitOption,
} from '@/lib/photos/photoQueries';

export function useVisitPhotos(visitId: string): UseQueryResult<PhotoItem[]> {
  return useWorkspaceQuery({
    queryKey: ['photos', 'visit', visitId],
    topics: ['photos', 'visits'],
    load: (workspace) => listVisitPhotos(workspace, visitId),
  });
}

export function useClientPhotoGroups(clientId: string): UseQueryResult<PhotoGroup[]> {
  return useWorkspaceQuery({
    queryKey: ['photos', 'client', clientId],
    topics: ['photos', 'visits'],
    load: (workspace) => listClientPhotoGroups(workspace, clientId),
  });
}

export function useVisitOptions(clientId: string): UseQueryResult<VisitOption[]> {
  return useWorkspaceQuery({
    queryKey: ['photos', 'visitOptions', clientId],
    topics: ['visits'],
    load: (workspace) => listVisitOptions(workspace, clientId),
  });
}
