import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { Confirmation } from '@/contexts/FeedbackContext';

// The buttons fill their row, so that they have equal widths when they stack.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });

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
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm?.();
            }}
            style={styles.button}
          />
        </>
      }
    >
      <Text>{text}</Text>
    </Dialog>
  );
}
