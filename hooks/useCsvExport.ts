import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useShareAnchor } from '@/hooks/useShareAnchor';
import { removeDocumentCopy } from '@/lib/clientImport/readDocument';
import { removeExportedFiles, shareCsv, type CsvFile } from '@/lib/csvExport/shareCsv';
import { getErrorMessageKey } from '@/lib/errors';
import type { Workspace } from '@/lib/workspace';

interface CsvExport {
  anchorRef: RefObject<View | null>;
  isExporting: boolean;
  startExport: () => void;
}

/** An export changes no record, so it works in read-only mode too. */
export function useCsvExport(buildFile: (workspace: Workspace) => Promise<CsvFile>): CsvExport {
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  const [anchorRef, measureAnchor] = useShareAnchor();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareCsv(workspace.services, await buildFile(workspace), measureAnchor()),
    onError: (error) => showMessage({ text: t(getErrorMessageKey(error, 'csvExport.failed')) }),
  });
  return { anchorRef, isExporting: isPending, startExport: () => mutate() };
}

/** Removes the client data that an earlier export or import left in the cache directory. */
export function useCsvExportCleanup(): void {
  const { fileSystem } = useServices();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  const showFailure = useEffectEvent(() => showMessage({ text: t('csvExport.cleanupFailed') }));
  useEffect(() => {
    Promise.all([removeExportedFiles(fileSystem), removeDocumentCopy(fileSystem)]).catch(() =>
      showFailure(),
    );
  }, [fileSystem]);
}
