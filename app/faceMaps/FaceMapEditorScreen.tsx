import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { FaceMapEditor } from '@/components/faceMaps/FaceMapEditor';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { useFaceMapEditorData } from '@/hooks/useFaceMaps';

export function FaceMapEditorScreen({
  navigation,
  route,
}: ModalScreenProps<'FaceMapEditor'>): ReactElement {
  const { t } = useTranslation();
  const { visitId, phase } = route.params;
  const editorQuery = useFaceMapEditorData(visitId);

  // Outside `QueryView`, so that a failed reload does not unmount the drafts.
  if (editorQuery.data) {
    return (
      <FaceMapEditor key={visitId} visitId={visitId} initialPhase={phase} data={editorQuery.data} />
    );
  }
  return (
    <ModalScreen title={t('faceMaps.title')} onClose={() => navigation.goBack()}>
      <QueryView query={editorQuery}>
        {() => <DeletedRecordState title={t('visits.deletedTitle')} />}
      </QueryView>
    </ModalScreen>
  );
}
