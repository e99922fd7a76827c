import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChooserScrollView } from '@/components/faceMaps/ChooserScrollView';
import { MarkBadge } from '@/components/faceMaps/MarkBadge';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { DraftMark } from '@/lib/faceMaps/drafts';

interface MarkDetailsProps {
  mark: DraftMark;
  number: number;
  listButton: ReactNode;
  onEditPress: () => void;
}

/** Replaces the chooser in read-only mode. */
export function MarkDetails({
  mark,
  number,
  listButton,
  onEditPress,
}: MarkDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatZone, formatDose } = useFaceMapLabels();
  const doseText = formatDose(mark);
  return (
    <ChooserScrollView>
      <View style={layoutStyles.row}>
        <MarkBadge number={number} color={mark.color} diameter={MIN_TOUCH_SIZE} />
        <Text variant="bodyHeavy" role="heading" style={layoutStyles.fill}>
          {formatZone(mark.zone)}
        </Text>
        <IconButton
          icon="pencil"
          accessibilityLabel={t('faceMaps.editMark', { number })}
          onPress={onEditPress}
        />
        {listButton}
      </View>
      <Field label={t('faceMaps.dose')}>
        <Text color={doseText ? 'text' : 'textSecondary'}>
          {doseText || t('faceMaps.notRecorded')}
        </Text>
      </Field>
      <Field label={t('faceMaps.note')}>
        <Text color={mark.note ? 'text' : 'textSecondary'}>
          {mark.note || t('faceMaps.notRecorded')}
        </Text>
      </Field>
    </ChooserScrollView>
  );
}
