import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface ComparisonCaptionProps {
  photo: PhotoItem;
  onPress: () => void;
}

/** Two captions share the width of a phone, where a larger scale would break a procedure's name. */
const MAX_FONT_SCALE = 1.1;

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.sm },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 'auto',
    paddingTop: SPACING.xs,
  },
});

/** The date and procedure of a compared photo, as the button that replaces the photo. */
export function ComparisonCaption({ photo, onPress }: ComparisonCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { describePhoto, getDateLabel, getProcedureLabel } = usePhotoLabels();
  return (
    <TouchableCard
      aria-label={`${describePhoto(photo)}: ${t('photos.compare.change')}`}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="secondaryHeavy" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {getDateLabel(photo)}
      </Text>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {getProcedureLabel(photo)}
      </Text>
      <View style={styles.hint}>
        <Icon name="image-edit-outline" size={16} />
        <Text variant="chip" color="primary">
          {t('photos.compare.change')}
        </Text>
      </View>
    </TouchableCard>
  );
}
