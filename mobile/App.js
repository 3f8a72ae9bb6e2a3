import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from './src/api/queryClient';
import DirectionView from './src/components/DirectionView';
import ToastHost from './src/components/ToastHost';
import { DeviceContext } from './src/device/DeviceContext';
import { initializeApp } from './src/initializeApp';
import RootNavigator from './src/navigation/RootNavigator';
import CrashScreen from './src/screens/crash/CrashScreen';
import OnboardingScreen from './src/screens/onboarding/OnboardingScreen';
import { usePreferencesStore } from './src/stores/preferencesStore';

/** `device` holds the phone's services; the entry point builds it. */
export default function App({ device }) {
  const [isReady, setIsReady] = useState(false);
  const hasOnboarded = usePreferencesStore((state) => state.hasOnboarded);

  useEffect(() => {
    initializeApp(device)
      .catch((error) => device.crashReports.captureError(error))
      .then(() => {
        setIsReady(true);
        device.splashScreen.hide();
      });
  }, [device]);

  if (!isReady) return null;

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <DirectionView>
            <StatusBar style="auto" />
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => device.crashReports.captureError(error)}
            >
              {hasOnboarded ? <RootNavigator /> : <OnboardingScreen />}
            </ErrorBoundary>
            <ToastHost />
          </DirectionView>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}
