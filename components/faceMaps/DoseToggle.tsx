import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useFaceMapLabels } from '@/hooks/useFaceMapLabels';
import type { DraftMark } from '@/lib/faceMaps/drafts';

interface DoseToggleProps {
  mark: DraftMark;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  text: { flexShrink: 1 },
});

/** Folds the product fields. While they are folded it shows their values, if there are any. */
export function DoseToggle({ mark, isExpanded, onChange }: DoseToggleProps): ReactElement {
  const { t } = useTranslation();
  const { formatDose } = useFaceMapLabels();
  const title = t('faceMaps.dose');
  const summary = isExpanded ? '' : formatDose(mark);
  return (
    <Touchable
      aria-label={summary === '' ? title : `${title}: ${summary}`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={[layoutStyles.row, styles.toggle]}
    >
      <Icon name="needle" size={20} />
      <Text variant="secondaryStrong" color="primary" numberOfLines={2} style={styles.text}>
        {summary || title}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
    </Touchable>
  );
}
