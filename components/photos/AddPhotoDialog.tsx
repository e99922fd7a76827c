import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PhotoPhase } from '@/constants/enums';
import { SPACING } from '@/constants/tokens';
import { usePhotoPick } from '@/hooks/usePhotoPick';
import type { PhotoSource } from '@/lib/photos/pickPhotos';

interface AddPhotoDialogProps {
  clientId: string;
  /** Null adds photos to the client only, tagged other. */
  visitId: string | null;
  onClose: () => void;
}

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera', variant: 'primary' },
  { source: 'gallery', icon: 'image-multiple', variant: 'outlined' },
] as const;

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

function PickProgress({ text, progress }: { text: string; progress?: number }): ReactElement {
  return (
    <View style={layoutStyles.stack}>
      <Text aria-live="polite">{text}</Text>
      <ProgressBar accessibilityLabel={text} progress={progress} />
    </View>
  );
}

/**
 * Chooses the tag and the source in one tap, then shows progress. It is drawn inside the screen
 * instead of as a native menu, because iOS cannot present a picker while a menu is being dismissed.
 */
export function AddPhotoDialog({ clientId, visitId, onClose }: AddPhotoDialogProps): ReactElement {
  const { t } = useTranslation();
  const { status, startPick } = usePhotoPick();
  const phases: PhotoPhase[] = visitId === null ? ['other'] : ['before', 'after'];

  function pickFromSource(source: PhotoSource, phase: PhotoPhase): void {
    void startPick(source, { clientId, visitId, phase }).then(onClose);
  }

  if (status.step === 'picking') {
    return (
      <Dialog title={t('photos.add')} onDismiss={onClose}>
        <PickProgress text={t('photos.waiting')} />
      </Dialog>
    );
  }
  if (status.step === 'saving') {
    const { processedCount, totalCount } = status;
    return (
      <Dialog title={t('photos.add')}>
        <PickProgress
          text={t('photos.saving', { number: processedCount + 1, total: totalCount })}
          progress={totalCount > 1 ? processedCount / totalCount : undefined}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('photos.add')}
      onDismiss={onClose}
      actions={<Button variant="plain" label={t('common.cancel')} onPress={onClose} />}
    >
      {phases.map((phase) => (
        <View key={phase} style={styles.section}>
          {phases.length > 1 && (
            <Text variant="label" color="textSecondary">
              {t(`common.phase.${phase}`)}
            </Text>
          )}
          <View style={styles.buttons}>
            {SOURCE_BUTTONS.map(({ source, icon, variant }) => (
              <Button
                key={source}
                icon={icon}
                variant={variant}
                label={t(`photos.source.${source}`)}
                accessibilityLabel={`${t(`photos.taggedPhoto.${phase}`)}: ${t(`photos.source.${source}`)}`}
                onPress={() => pickFromSource(source, phase)}
                style={styles.button}
              />
            ))}
          </View>
        </View>
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('photos.privacyNote')}
      </Text>
    </Dialog>
  );
}
