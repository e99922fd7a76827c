import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useToday } from '@/hooks/useClock';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useWrite } from '@/hooks/useWrite';
import { DEFAULT_ENCODING, type Encoding } from '@/lib/clientImport/decodeText';
import {
  importClients,
  loadKnownClients,
  loadTrialCapacity,
} from '@/lib/clientImport/importClients';
import { readDocument } from '@/lib/clientImport/readDocument';
import { readTable } from '@/lib/clientImport/readTable';
import { buildReview, sortByAttention, type Review } from '@/lib/clientImport/review';
import type { SourceTable } from '@/lib/clientImport/sourceTable';
import type { ClientValues } from '@/lib/clients/clientSchema';

export interface ImportFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  bytes: Uint8Array;
  encoding: Encoding;
}

type FileState =
  | { step: 'none' }
  | { step: 'reading' }
  /** `file` is absent when its bytes could not be read. */
  | { step: 'refused'; error: unknown; file?: ImportFile }
  | { step: 'parsed'; file: ImportFile; table: SourceTable };

function parseFile(file: ImportFile): FileState {
  try {
    return { step: 'parsed', file, table: readTable(file.bytes, file.encoding) };
  } catch (error) {
    return { step: 'refused', file, error };
  }
}

interface ImportFileControls {
  state: FileState;
  pickFile: () => void;
  changeEncoding: (file: ImportFile, encoding: Encoding) => void;
}

export function useImportFile(): ImportFileControls {
  const { device, documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<FileState>({ step: 'none' });
  // The native picker rejects a second call while it is open.
  const isPickingRef = useRef(false);

  async function pickAndParse(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument === null) return;
    setState({ step: 'reading' });
    const bytes = await readDocument(fileSystem, pickedDocument);
    const { name } = pickedDocument;
    setState(parseFile({ id: device.generateUuid(), name, bytes, encoding: DEFAULT_ENCODING }));
  }

  function pickFile(): void {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    pickAndParse()
      .catch((error: unknown) => setState({ step: 'refused', error }))
      .finally(() => {
        isPickingRef.current = false;
      });
  }

  return {
    state,
    pickFile,
    changeEncoding: (file, encoding) => setState(parseFile({ ...file, encoding })),
  };
}

/** The previous review stays on screen while a changed mapping is applied. */
export function useImportReview(table: SourceTable): UseQueryResult<Review> {
  const workspace = useWorkspace();
  const today = useToday();
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const reviewId = useId();
  return useQuery({
    queryKey: ['importReview', reviewId, table.columns],
    queryFn: async () => {
      const storedClients = await loadKnownClients(workspace);
      return sortByAttention(await buildReview(table, storedClients, { today, t, formatDate }));
    },
    placeholderData: keepPreviousData,
    // A review can hold 20,000 clients: it is neither cached nor compared with the previous one.
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useTrialCapacity(): UseQueryResult<number> {
  return useWorkspaceQuery({
    queryKey: ['trialCapacity'],
    topics: ['access', 'clients'],
    load: loadTrialCapacity,
  });
}

export interface ImportProgress {
  insertedCount: number;
  totalCount: number;
}

interface ImportRun {
  /** Null while no import is running. */
  progress: ImportProgress | null;
  /** Resolves to whether the clients were saved. A failure has been shown to the user. */
  runImport: (valuesList: ClientValues[]) => Promise<boolean>;
}

export function useImportRun(): ImportRun {
  const writeClients = useWrite(importClients);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  // A second tap can arrive before the progress dialog covers the button.
  const isRunningRef = useRef(false);

  async function runImport(valuesList: ClientValues[]): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    const showProgress = (insertedCount: number): void =>
      setProgress({ insertedCount, totalCount: valuesList.length });
    showProgress(0);
    const { isSaved } = await writeClients(valuesList, showProgress);
    isRunningRef.current = isSaved;
    setProgress(null);
    return isSaved;
  }

  return { progress, runImport };
}
