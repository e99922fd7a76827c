import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PaywallScreen } from '@/app/access/PaywallScreen';
import { BackgroundTasks } from '@/app/BackgroundTasks';
import { BackupScreen } from '@/app/backup/BackupScreen';
import { RestoreScreen } from '@/app/backup/RestoreScreen';
import { ClientImportScreen } from '@/app/clientImport/ClientImportScreen';
import { ClientEditScreen } from '@/app/clients/ClientEditScreen';
import { ClientPickerScreen } from '@/app/clients/ClientPickerScreen';
import { FaceMapEditorScreen } from '@/app/faceMaps/FaceMapEditorScreen';
import type { RootStackParams } from '@/app/navigation/routes';
import { SectionTabs } from '@/app/navigation/SectionTabs';
import { PhotoCompareScreen } from '@/app/photos/PhotoCompareScreen';
import { PhotoViewerScreen } from '@/app/photos/PhotoViewerScreen';
import { ProcedureEditScreen } from '@/app/procedures/ProcedureEditScreen';
import { ProcedurePickerScreen } from '@/app/procedures/ProcedurePickerScreen';
import { VisitEditScreen } from '@/app/visits/VisitEditScreen';
import { FeedbackOverlay } from '@/components/ui/FeedbackOverlay';
import { useTheme } from '@/contexts/ThemeContext';

const RootStack = createNativeStackNavigator<RootStackParams>();

/**
 * iOS detaches the root view from the window under a full-screen modal, so the root provider
 * cannot report the insets after a rotation. There, each root screen measures its own.
 */
const ScreenInsetsProvider = Platform.OS === 'ios' ? SafeAreaProvider : Fragment;

/** iOS presents a modal above the root view, so each root screen hosts its own overlays. */
function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ScreenInsetsProvider>
      <Portal.Host>
        {children}
        {isFocused && <FeedbackOverlay />}
      </Portal.Host>
    </ScreenInsetsProvider>
  );
}

function Sections(): ReactElement {
  return (
    <>
      <SectionTabs />
      <BackgroundTasks />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <RootStack.Screen name="Sections" component={Sections} />
        <RootStack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          <RootStack.Screen name="ClientEdit" component={ClientEditScreen} />
          <RootStack.Screen name="ClientPicker" component={ClientPickerScreen} />
          <RootStack.Screen name="ClientImport" component={ClientImportScreen} />
          <RootStack.Screen name="VisitEdit" component={VisitEditScreen} />
          <RootStack.Screen name="ProcedureEdit" component={ProcedureEditScreen} />
          <RootStack.Screen name="ProcedurePicker" component={ProcedurePickerScreen} />
          <RootStack.Screen name="FaceMapEditor" component={FaceMapEditorScreen} />
          <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <RootStack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
          <RootStack.Screen name="Paywall" component={PaywallScreen} />
          <RootStack.Screen name="Backup" component={BackupScreen} />
          <RootStack.Screen name="Restore" component={RestoreScreen} />
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
