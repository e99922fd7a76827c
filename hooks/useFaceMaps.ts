import type { UseQueryResult } from '@tanstack/react-query';

import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import {
  loadFaceMapEditorData,
  loadFaceMaps,
  type FaceMapEditorData,
  type FaceMaps,
} from '@/lib/faceMaps/faceMaps';
import { loadProductUses, type ProductUse } from '@/lib/faceMaps/productSuggestions';

export function useFaceMaps(visitId: string): UseQueryResult<FaceMaps> {
  return useWorkspaceQuery({
    queryKey: ['faceMaps', visitId],
    topics: ['faceMaps'],
    load: (workspace) => loadFaceMaps(workspace, visitId),
  });
}

export function useFaceMapEditorData(visitId: string): UseQueryResult<FaceMapEditorData | null> {
  return useWorkspaceQuery({
    queryKey: ['faceMapEditor', visitId],
    topics: ['faceMaps', 'visits'],
    load: (workspace) => loadFaceMapEditorData(workspace, visitId),
  });
}

export function useProductUses(): UseQueryResult<ProductUse[]> {
  return useWorkspaceQuery({
    queryKey: ['productUses'],
    topics: ['faceMaps'],
    load: loadProductUses,
  });
}
