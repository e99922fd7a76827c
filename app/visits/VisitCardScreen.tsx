import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SectionScreenProps } from '@/app/navigation/routes';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { MissingVisitState } from '@/components/visits/MissingVisitState';
import { VisitCard } from '@/components/visits/VisitCard';
import { useVisitDetails } from '@/hooks/useVisits';

export function VisitCardScreen({ route }: SectionScreenProps<'VisitCard'>): ReactElement {
  const { visitId } = route.params;
  const detailsQuery = useVisitDetails(visitId);
  const [paneWidth, setPaneWidth] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
      style={layoutStyles.fill}
    >
      <QueryView query={detailsQuery}>
        {(details) =>
          details ? (
            <VisitCard key={visitId} details={details} paneWidth={paneWidth} />
          ) : (
            <MissingVisitState />
          )
        }
      </QueryView>
    </View>
  );
}
