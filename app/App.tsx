import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/app/ErrorBoundary';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { RecoveryScreen } from '@/app/recovery/RecoveryScreen';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ICON_FONT_FAMILY } from '@/constants/icons';
import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { RecoveryContext } from '@/contexts/RecoveryContext';
import { DefaultAppearanceProvider, SettingsProvider } from '@/contexts/SettingsContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { useLaunch } from '@/hooks/useLaunch';
import type { Services } from '@/platform/services';

const FONTS = {
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_800ExtraBold,
  [ICON_FONT_FAMILY]: require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
};

function LaunchGate(): ReactElement | null {
  const { launch, retryLaunch, failLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // Records stay reachable in the system font if a bundled font cannot be loaded.
  const isReady = launch.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (launch.status === 'failed') {
    return (
      <DefaultAppearanceProvider>
        <RecoveryScreen error={launch.error} onRetry={retryLaunch} />
      </DefaultAppearanceProvider>
    );
  }
  return (
    <WorkspaceProvider workspace={launch.workspace}>
      <SettingsProvider initialSettings={launch.settings}>
        <ErrorBoundary>
          <RecoveryContext value={failLaunch}>
            <RootNavigator />
          </RecoveryContext>
        </ErrorBoundary>
      </SettingsProvider>
    </WorkspaceProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <FeedbackProvider>
              <LaunchGate />
            </FeedbackProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
