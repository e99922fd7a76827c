import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EncodingMenu } from '@/components/clientImport/EncodingMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { SelectBox } from '@/components/ui/SelectBox';
import type { ImportFile } from '@/hooks/useClientImport';
import { DEFAULT_ENCODING, type Encoding } from '@/lib/clientImport/decodeText';
import { FileRefusedError, type RefusalReason } from '@/lib/clientImport/refusal';
import { isStorageFullError } from '@/lib/errors';

interface ImportRefusalProps {
  error: unknown;
  file?: ImportFile;
  onChangeEncoding: (file: ImportFile, encoding: Encoding) => void;
  onPickFile: () => void;
}

const ICONS: Record<RefusalReason | 'unreadable', IconName> = {
  fileTooLarge: 'file-alert',
  tooManyRows: 'table-large',
  workbook: 'file-table',
  invalidEncoding: 'translate',
  unbalancedQuotes: 'format-quote-close',
  noRows: 'file-search',
  unreadable: 'file-alert',
};

const styles = StyleSheet.create({ encodingField: { width: 280, maxWidth: '100%' } });

export function ImportRefusal({
  error,
  file,
  onChangeEncoding,
  onPickFile,
}: ImportRefusalProps): ReactElement {
  const { t } = useTranslation();
  const { reason, details } =
    error instanceof FileRefusedError ? error : { reason: 'unreadable' as const, details: {} };
  // A wrong choice can also decode without an error, and then fail for another reason.
  const offersEncoding = reason === 'invalidEncoding' || file?.encoding !== DEFAULT_ENCODING;
  return (
    <>
      <EmptyState
        icon={ICONS[reason]}
        tone={reason === 'unreadable' ? 'error' : 'warning'}
        title={t(`clientImport.refusal.${reason}.title`)}
        text={
          isStorageFullError(error)
            ? t('errors.storageFull')
            : t(`clientImport.refusal.${reason}.text`, { ...details })
        }
      >
        {file && offersEncoding && (
          <Field label={t('clientImport.encoding')} style={styles.encodingField}>
            <EncodingMenu
              encoding={file.encoding}
              onChange={(encoding) => onChangeEncoding(file, encoding)}
            >
              <SelectBox valueText={file.encoding} />
            </EncodingMenu>
          </Field>
        )}
      </EmptyState>
      <ModalFooter>
        <Button
          variant={reason === 'invalidEncoding' ? 'outlined' : 'primary'}
          icon="folder-open"
          label={t('clientImport.chooseAnotherFile')}
          onPress={onPickFile}
        />
      </ModalFooter>
    </>
  );
}
