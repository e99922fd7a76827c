import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ClientDetailScreen } from '@/app/clients/ClientDetailScreen';
import type { DetailRoute, SectionStackParams } from '@/app/navigation/routes';
import { SECTION_SCREEN_OPTIONS, SectionStack } from '@/app/navigation/sectionStack';
import { VisitCardScreen } from '@/app/visits/VisitCardScreen';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { BORDER_WIDTHS } from '@/constants/tokens';
import {
  HasListPaneContext,
  ReplaceDetailContext,
  SelectedDetailContext,
} from '@/contexts/DetailNavigationContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

interface ListDetailStackProps {
  /** It remounts when the layout changes, so its selection and search text live in the caller. */
  list: ReactElement;
  /** Fills the detail pane while no record is open. */
  emptyDetail: ReactElement;
  /** Further `SectionStack.Screen` elements. */
  children?: ReactNode;
}

interface PaneLayoutProps {
  listPane: ReactElement | null;
  state: StackNavigationState<SectionStackParams>;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '40%',
    minWidth: 350,
    maxWidth: 440,
    borderRightWidth: BORDER_WIDTHS.regular,
    borderRightColor: colors.outlineVariant,
  },
}));

function PaneLayout({ listPane, state, navigation, children }: PaneLayoutProps): ReactElement {
  const styles = useStyles();
  const replaceDetail = useCallback(
    (route: DetailRoute) =>
      navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'Home' }, route] })),
    [navigation],
  );
  return (
    <View style={styles.panes}>
      {listPane && (
        <View style={styles.listPane}>
          <ReplaceDetailContext value={replaceDetail}>
            <SelectedDetailContext value={(state.routes[1] as DetailRoute | undefined) ?? null}>
              {listPane}
            </SelectedDetailContext>
          </ReplaceDetailContext>
        </View>
      )}
      <View style={layoutStyles.fill}>
        <HasListPaneContext value={listPane !== null}>{children}</HasListPaneContext>
      </View>
    </View>
  );
}

/**
 * A section whose list is the first screen in the narrow layout and a pane beside the stack in the
 * wide one. The stack stays mounted across both, so rotation keeps the open record and its text.
 */
export function ListDetailStack({
  list,
  emptyDetail,
  children,
}: ListDetailStackProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <SectionStack.Navigator
      screenOptions={{ ...SECTION_SCREEN_OPTIONS, animation: isWide ? 'none' : 'default' }}
      layout={({ state, navigation, children: stack }) => (
        <PaneLayout listPane={isWide ? list : null} state={state} navigation={navigation}>
          {stack}
        </PaneLayout>
      )}
    >
      <SectionStack.Screen name="Home">{() => (isWide ? emptyDetail : list)}</SectionStack.Screen>
      <SectionStack.Screen name="VisitCard" component={VisitCardScreen} />
      <SectionStack.Screen name="ClientDetail" component={ClientDetailScreen} />
      {children}
    </SectionStack.Navigator>
  );
}
