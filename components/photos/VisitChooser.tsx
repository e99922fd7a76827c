import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChooserScreen } from '@/components/photos/ChooserScreen';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useVisitOptions } from '@/hooks/usePhotos';
import type { VisitOption } from '@/lib/photos/photoQueries';

interface VisitChooserProps {
  clientId: string;
  selectedVisitId: string | null;
  /** Null stands for no visit. */
  onSelect: (visitId: string | null) => void;
  onClose: () => void;
}

interface OptionRowProps {
  title: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  emptyText: { padding: SPACING.lg },
});

function OptionRow({ title, detail, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <View style={styles.cell}>
      <TouchableCard
        role="radio"
        aria-checked={isSelected}
        aria-label={`${title}, ${detail}`}
        variant={isSelected ? 'selected' : 'plain'}
        onPress={onPress}
        style={styles.card}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </View>
      </TouchableCard>
    </View>
  );
}

/** Lists the client's visits as destinations for a photo. */
export function VisitChooser({
  clientId,
  selectedVisitId,
  onSelect,
  onClose,
}: VisitChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const insets = useSafeAreaInsets();
  const query = useVisitOptions(clientId);

  function renderVisit({ item: visit }: { item: VisitOption }): ReactElement {
    const details = [
      formatDate(visit.startAt, 'medium'),
      formatTime(visit.startAt),
      t(`common.status.${visit.status}`),
    ];
    return (
      <OptionRow
        title={visit.procedureNameSnapshot}
        detail={details.join(' · ')}
        isSelected={visit.id === selectedVisitId}
        onPress={() => onSelect(visit.id)}
      />
    );
  }

  return (
    <ChooserScreen title={t('photos.viewer.moveTitle')} onClose={onClose}>
      <QueryView query={query}>
        {(visits) => (
          <FlashList
            data={visits}
            renderItem={renderVisit}
            keyExtractor={(visit) => visit.id}
            ListHeaderComponent={
              <OptionRow
                title={t('photos.noVisit')}
                detail={t('photos.viewer.noVisitText')}
                isSelected={selectedVisitId === null}
                onPress={() => onSelect(null)}
              />
            }
            ListEmptyComponent={
              <Text color="textSecondary" isCentered style={styles.emptyText}>
                {t('photos.viewer.noVisitsText')}
              </Text>
            }
            contentContainerStyle={{
              paddingTop: SPACING.lg,
              paddingBottom: insets.bottom + SPACING.sm,
            }}
          />
        )}
      </QueryView>
    </ChooserScreen>
  );
}
