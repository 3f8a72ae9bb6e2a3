import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DeviceContext } from '@perron/mobile/src/device/DeviceContext';
import { createFakeDevice } from './fakeDevice';

const { device } = createFakeDevice({});

/** The providers that a component needs when a test renders it outside the app. */
export default function DeviceWrapper({ children }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </DeviceContext>
  );
}
