import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { createDevice } from './src/device/createDevice';
import { initializeApp } from './src/initializeApp';

// App hides the splash screen once the stored settings and the fonts have loaded.
SplashScreen.preventAutoHideAsync();

const device = createDevice(Constants.expoConfig.extra);

// The system can start the app for the guidance task without mounting a screen.
initializeApp(device);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
