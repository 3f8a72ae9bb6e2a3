import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMap from './NativeMap';
import SvgMap from './SvgMap';

/** The device's Map. react-native-maps crashes on Android without a Google Maps key. */
export default function PhoneMap({ lines = [], markers = [], ...mapProps }) {
  const isMapViewAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey;
  const Map = isMapViewAvailable ? NativeMap : SvgMap;
  return <Map lines={lines} markers={markers} {...mapProps} />;
}
