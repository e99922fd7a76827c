import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { FaceMapEditorModel } from '@/hooks/useFaceMapEditor';
import type { PreviousFaceMap } from '@/lib/faceMaps/faceMaps';

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });

/** How to start an empty map: with a tap, or from the map that precedes it. */
export function EmptyMapActions({
  editor,
  previousMap,
}: {
  editor: FaceMapEditorModel;
  previousMap: PreviousFaceMap | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { phase, drafts, applyEdit } = editor;

  const beforeSource = { marks: drafts.before, label: t('faceMaps.copyBefore') };
  const previousVisitSource = previousMap && {
    marks: previousMap.marks,
    label: t('faceMaps.copyPreviousVisit', { date: formatDate(previousMap.startAt, 'medium') }),
  };
  const source = phase === 'after' && drafts.before.length > 0 ? beforeSource : previousVisitSource;

  return (
    <View style={styles.container}>
      <View style={layoutStyles.row}>
        <Icon name="gesture-tap" size={28} />
        <Text variant="bodyStrong" style={layoutStyles.fill}>
          {t('faceMaps.emptyHint')}
        </Text>
      </View>
      {source && (
        <Button
          variant="outlined"
          size="compact"
          icon="content-copy"
          label={source.label}
          onPress={() => applyEdit({ type: 'copy', marks: source.marks })}
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {t(source ? 'faceMaps.copyHint' : 'faceMaps.gestureHint')}
      </Text>
    </View>
  );
}
