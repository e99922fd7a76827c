import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ImportIntro } from '@/components/clientImport/ImportIntro';
import { ImportRefusal } from '@/components/clientImport/ImportRefusal';
import { ImportReview } from '@/components/clientImport/ImportReview';
import { ImportSuccess, type ImportSummary } from '@/components/clientImport/ImportSuccess';
import { LoadingState } from '@/components/ui/LoadingState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useImportFile } from '@/hooks/useClientImport';

export function ClientImportScreen({ navigation }: ModalScreenProps<'ClientImport'>): ReactElement {
  const { t } = useTranslation();
  const { state, pickFile, changeEncoding } = useImportFile();
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  function showClients(): void {
    navigation.popTo('Sections', { screen: 'Clients', params: { screen: 'Home', pop: true } });
  }

  function renderStep(): ReactElement {
    if (summary) return <ImportSuccess summary={summary} onShowClients={showClients} />;
    switch (state.step) {
      case 'none':
        return <ImportIntro onPickFile={pickFile} />;
      case 'reading':
        return <LoadingState text={t('clientImport.reading')} />;
      case 'refused':
        return (
          <ImportRefusal
            error={state.error}
            file={state.file}
            onChangeEncoding={changeEncoding}
            onPickFile={pickFile}
          />
        );
      case 'parsed':
        return (
          <ImportReview
            // Another file or encoding gives other headers, so the mapping starts again.
            key={`${state.file.id} ${state.file.encoding}`}
            file={state.file}
            initialTable={state.table}
            onPickFile={pickFile}
            onChangeEncoding={(encoding) => changeEncoding(state.file, encoding)}
            onImported={setSummary}
          />
        );
    }
  }

  return (
    <ModalScreen title={t('clientImport.title')} onClose={() => navigation.goBack()}>
      {renderStep()}
    </ModalScreen>
  );
}
