import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoDialog } from '@/components/photos/AddPhotoDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useWriteGuard } from '@/hooks/useWrite';

/** Adds photos to the client without a visit, tagged other. */
export function AddClientPhotoButton({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <IconButton
        isOutlined
        icon="camera-plus"
        accessibilityLabel={t('photos.add')}
        onPress={() => guardWrite(() => setIsAdding(true))}
      />
      {isAdding && (
        <AddPhotoDialog clientId={clientId} visitId={null} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
