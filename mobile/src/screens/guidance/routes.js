import LiveTripScreen from './LiveTripScreen';

export default { LiveTrip: LiveTripScreen };
