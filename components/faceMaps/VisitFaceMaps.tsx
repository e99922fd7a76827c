import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FaceMapTile } from '@/components/faceMaps/FaceMapTile';
import { ProductTotals } from '@/components/faceMaps/ProductTotals';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { FACE_MAP_PHASES } from '@/constants/enums';
import { useFaceMaps } from '@/hooks/useFaceMaps';
import { calculateProductTotals } from '@/lib/faceMaps/productTotals';

/** The Before and After tiles side by side, and the product totals under them. */
export function VisitFaceMaps({ visitId }: { visitId: string }): ReactElement {
  const navigation = useNavigation();
  const mapsQuery = useFaceMaps(visitId);
  return (
    <QueryView query={mapsQuery} isInline>
      {(maps) => (
        <View style={layoutStyles.stack}>
          <View style={layoutStyles.columns}>
            {FACE_MAP_PHASES.map((phase) => (
              <FaceMapTile
                key={phase}
                phase={phase}
                marks={maps[phase]}
                // Not guarded: in read-only mode the editor is where a mark's details are read.
                onPress={() => navigation.navigate('FaceMapEditor', { visitId, phase })}
              />
            ))}
          </View>
          <ProductTotals totals={calculateProductTotals(maps)} />
        </View>
      )}
    </QueryView>
  );
}
