import { useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

/** The map's tiles carry their own names, so a marker shows its label in a callout when tapped. */
export default function NativeMarker({ marker, zIndex }) {
  const { lat, lon, element, anchor, label, accessibilityLabel, onPress } = marker;
  const [height, setHeight] = useState(0);
  const isAnchoredAtBottom = anchor === 'bottom';
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isAnchoredAtBottom ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isAnchoredAtBottom ? -height / 2 : 0 }}
      zIndex={zIndex}
      title={onPress ? undefined : label}
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress && (() => onPress())}
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{element}</View>
    </Marker>
  );
}
