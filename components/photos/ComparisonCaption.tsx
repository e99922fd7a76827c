import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface ComparisonCaptionProps {
  photo: PhotoItem;
  onPress: () => void;
}

const styles = StyleSheet.create({ card: { flex: 1, padding: SPACING.sm } });

/** The date and procedure of a compared photo, as the button that replaces the photo. */
export function ComparisonCaption({ photo, onPress }: ComparisonCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { describePhoto, getDateLabel, getProcedureLabel } = usePhotoLabels();
  return (
    <TouchableCard
      aria-label={t('photos.compare.change', { photo: describePhoto(photo) })}
      onPress={onPress}
      style={styles.card}
    >
      <View style={layoutStyles.row}>
        <Text variant="secondaryHeavy" style={layoutStyles.fill}>
          {getDateLabel(photo)}
        </Text>
        <Icon name="image-edit-outline" size={20} />
      </View>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.15}>
        {getProcedureLabel(photo)}
      </Text>
    </TouchableCard>
  );
}
