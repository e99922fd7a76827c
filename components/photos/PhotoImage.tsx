import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { resolvePhotoPath } from '@/lib/storagePaths';

interface PhotoImageProps {
  filePath: string;
  /** A thumbnail is cropped and decoded small. Otherwise the whole photo keeps every pixel. */
  isThumbnail?: boolean;
  /** Explains a missing file in a sentence, where there is room for one. */
  explainsMissingFile?: boolean;
  /** Receives the photo's width over its height. */
  onAspectRatio?: (aspectRatio: number) => void;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
  missingText: { maxWidth: 340, paddingHorizontal: SPACING.lg },
}));

/** Fills its parent. It is decorative: the parent carries the accessible name. */
export function PhotoImage({
  filePath,
  isThumbnail = false,
  explainsMissingFile = false,
  onAspectRatio,
}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  // A path instead of a flag, because a list recycles this component for other photos.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (failedPath === filePath) {
    return (
      <View style={[styles.fill, styles.missing]}>
        <Icon name="image-broken-variant" size={isThumbnail ? 28 : 48} color="textSecondary" />
        {!isThumbnail && (
          <Text variant={explainsMissingFile ? 'value' : 'secondaryStrong'} isCentered>
            {t('photos.missingTitle')}
          </Text>
        )}
        {explainsMissingFile && (
          <Text color="textSecondary" isCentered style={styles.missingText}>
            {t('photos.missingText')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.fill}>
      <Image
        testID="photo-image"
        source={{ uri: fileSystem.toUri(resolvePhotoPath(fileSystem, filePath)) }}
        recyclingKey={filePath}
        // The disk cache would keep a copy of a client's photo after its deletion.
        cachePolicy="memory"
        contentFit={isThumbnail ? 'cover' : 'contain'}
        allowDownscaling={isThumbnail}
        enforceEarlyResizing={isThumbnail}
        onLoad={({ source }) => onAspectRatio?.(source.width / source.height)}
        onError={() => setFailedPath(filePath)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
