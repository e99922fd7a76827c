import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { ChooserScreen } from '@/components/photos/ChooserScreen';
import { Comparison } from '@/components/photos/Comparison';
import { ComparisonCaption } from '@/components/photos/ComparisonCaption';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoGroupsGate } from '@/components/photos/PhotoGroupsGate';
import { ControlGroup, PhotoStage } from '@/components/photos/PhotoStage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';
import { COMPARISON_LAYOUTS, type ComparisonLayout } from '@/lib/photos/comparisonLayout';
import {
  findPairByIds,
  replacePhotoInPair,
  suggestClientPair,
  type PairSide,
  type PhotoPair,
} from '@/lib/photos/photoPairs';
import type { PhotoGroup } from '@/lib/photos/photoQueries';

const styles = StyleSheet.create({
  // Centred, so that each caption is below its photo.
  controls: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', gap: SPACING.md },
  captions: { flexDirection: 'row', gap: SPACING.sm },
});

export function PhotoCompareScreen({
  navigation,
  route: { params },
}: ModalScreenProps<'PhotoCompare'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<ComparisonLayout>('sideBySide');
  const [changingSide, setChangingSide] = useState<PairSide | null>(null);
  const closeScreen = (): void => navigation.goBack();

  function renderChooser(groups: PhotoGroup[], pair: PhotoPair, side: PairSide): ReactElement {
    return (
      <ChooserScreen title={t('photos.compare.chooseTitle')} onClose={() => setChangingSide(null)}>
        <PhotoGrid
          groups={groups}
          bottomInset={insets.bottom}
          selectedPhotoId={pair[side].id}
          onPressPhoto={(photo) => {
            const [firstPhoto, secondPhoto] = replacePhotoInPair(pair, side, photo);
            navigation.setParams({ firstPhotoId: firstPhoto.id, secondPhotoId: secondPhoto.id });
            setChangingSide(null);
          }}
        />
      </ChooserScreen>
    );
  }

  function renderControls(pair: PhotoPair): ReactElement {
    return (
      <ControlGroup>
        <View style={styles.controls}>
          <View style={styles.captions}>
            <ComparisonCaption photo={pair[0]} onPress={() => setChangingSide(0)} />
            <ComparisonCaption photo={pair[1]} onPress={() => setChangingSide(1)} />
          </View>

          <SegmentedControl
            accessibilityLabel={t('photos.compare.layout')}
            options={COMPARISON_LAYOUTS.map((value) => ({
              value,
              label: t(`photos.compare.${value}`),
            }))}
            value={layout}
            onChange={setLayout}
          />
        </View>
      </ControlGroup>
    );
  }

  function renderScreen(groups: PhotoGroup[]): ReactElement {
    const pair =
      findPairByIds(groups, params.firstPhotoId, params.secondPhotoId) ?? suggestClientPair(groups);
    if (pair && changingSide !== null) return renderChooser(groups, pair, changingSide);
    return (
      <ModalScreen title={t('photos.compare.title')} onClose={closeScreen}>
        {pair ? (
          <PhotoStage controls={renderControls(pair)}>
            {(size) => <Comparison pair={pair} layout={layout} availableSize={size} />}
          </PhotoStage>
        ) : (
          <EmptyState
            icon="compare"
            title={t('photos.compare.tooFewTitle')}
            text={t('photos.compare.tooFewText')}
          >
            <Button label={t('common.back')} onPress={closeScreen} />
          </EmptyState>
        )}
      </ModalScreen>
    );
  }

  return (
    <PhotoGroupsGate clientId={params.clientId} onClose={closeScreen}>
      {renderScreen}
    </PhotoGroupsGate>
  );
}
