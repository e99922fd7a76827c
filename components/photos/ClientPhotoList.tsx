import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RetainedScrollProps } from '@/components/clients/useRetainedScroll';
import { AddPhotoDialog } from '@/components/photos/AddPhotoDialog';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import { usePhotoNavigation } from '@/hooks/usePhotoNavigation';
import { useClientPhotoGroups } from '@/hooks/usePhotos';
import { useWriteGuard } from '@/hooks/useWrite';
import { findBeforeAfterPair } from '@/lib/photos/photoPairs';
import type { PhotoGroup } from '@/lib/photos/photoQueries';

interface ClientPhotoListProps {
  clientId: string;
  /** Scrolls with the photos, above them. */
  header: ReactElement;
  scrollProps: RetainedScrollProps;
}

const styles = StyleSheet.create({ summary: { marginBottom: SPACING.xs } });

/** The whole scrolling Photos tab of a client. */
export function ClientPhotoList({
  clientId,
  header,
  scrollProps,
}: ClientPhotoListProps): ReactElement {
  const { t } = useTranslation();
  const { getDateLabel, getProcedureLabel } = usePhotoLabels();
  const { openViewer, openComparison } = usePhotoNavigation(clientId);
  const guardWrite = useWriteGuard();
  const query = useClientPhotoGroups(clientId);
  const [isAdding, setIsAdding] = useState(false);
  const groups = query.isError ? [] : (query.data ?? []);
  const photoCount = groups.reduce((count, group) => count + group.photos.length, 0);

  function renderCompareButton(group: PhotoGroup): ReactElement | null {
    const pair = findBeforeAfterPair(group.photos);
    if (pair === null) return null;
    const visit = `${getDateLabel(group)}, ${getProcedureLabel(group)}`;
    return (
      <IconButton
        icon="compare"
        accessibilityLabel={t('photos.compare.visit', { visit })}
        onPress={() => openComparison(pair)}
      />
    );
  }

  const summary = photoCount > 1 && (
    <View style={[layoutStyles.row, styles.summary]}>
      <Text variant="label" color="textSecondary" style={layoutStyles.fill}>
        {t('common.photoCount', { count: photoCount })}
      </Text>
      <Button
        variant="outlined"
        size="compact"
        icon="compare"
        label={t('photos.compare.title')}
        onPress={() => openComparison()}
      />
    </View>
  );

  const emptyView = (
    <QueryView query={query} isInline>
      {() => (
        <EmptyState
          isInline
          icon="image-multiple"
          title={t('photos.emptyTitle')}
          text={t('photos.emptyText')}
        >
          <Button
            variant="outlined"
            icon="camera-plus"
            label={t('photos.add')}
            onPress={() => guardWrite(() => setIsAdding(true))}
          />
        </EmptyState>
      )}
    </QueryView>
  );

  return (
    <>
      <PhotoGrid
        groups={groups}
        header={
          <View>
            {header}
            {summary}
          </View>
        }
        emptyView={emptyView}
        scrollProps={scrollProps}
        renderGroupAction={renderCompareButton}
        onPressPhoto={openViewer}
      />
      {isAdding && (
        <AddPhotoDialog clientId={clientId} visitId={null} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
