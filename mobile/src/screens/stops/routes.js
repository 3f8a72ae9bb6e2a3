import MapPickerScreen from './MapPickerScreen';
import NearbyStopsScreen from './NearbyStopsScreen';
import SharedMapScreen from './SharedMapScreen';
import StopDetailScreen from './StopDetailScreen';
import WalkDirectionsScreen from './WalkDirectionsScreen';

export default {
  NearbyStops: NearbyStopsScreen,
  StopDetail: StopDetailScreen,
  SharedMap: SharedMapScreen,
  MapPicker: MapPickerScreen,
  WalkDirections: WalkDirectionsScreen,
};
