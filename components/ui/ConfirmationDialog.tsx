import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { Confirmation } from '@/contexts/FeedbackContext';

export function ConfirmationDialog({
  confirmation,
  onClose,
}: {
  confirmation: Confirmation;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, text, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          {cancelLabel !== null && (
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm?.();
            }}
          />
        </>
      }
    >
      <Text>{text}</Text>
    </Dialog>
  );
}
