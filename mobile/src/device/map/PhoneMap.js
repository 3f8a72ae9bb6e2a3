import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import NativeMap from './NativeMap';
import SvgMap from './SvgMap';

const NO_PADDING = { top: 0, bottom: 0 };

/** The device's Map. react-native-maps crashes on Android without a Google Maps key. */
export default function PhoneMap({
  lines = [],
  markers = [],
  padding = NO_PADDING,
  scrollEnabled = true,
  ...mapProps
}) {
  const { isDark } = useTheme();
  const isMapViewAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey;
  const Map = isMapViewAvailable ? NativeMap : SvgMap;
  return (
    <Map
      // Google Maps reads its colour scheme only when it is created.
      key={isDark ? 'dark' : 'light'}
      lines={lines}
      markers={markers}
      padding={padding}
      scrollEnabled={scrollEnabled}
      {...mapProps}
    />
  );
}
