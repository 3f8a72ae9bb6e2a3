import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import MapLabel from './MapLabel';
import { LABEL_HEIGHT } from './markerLabels';

/** With `isLabelled` the label is drawn below the pin, and otherwise a tap shows it in a callout. */
export default function NativeMarker({ marker, isLabelled, zIndex }) {
  const { lat, lon, element, anchor, label, accessibilityLabel, onPress } = marker;
  const [pinHeight, setPinHeight] = useState(1);
  const height = pinHeight + (isLabelled ? LABEL_HEIGHT : 0);
  const anchorY = anchor === 'bottom' ? pinHeight : pinHeight / 2;
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      title={onPress || isLabelled ? undefined : label}
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress && (() => onPress())}
    >
      {/* Android sizes a marker's bitmap by its first native child, so this view must not be flattened. */}
      <View collapsable={false} style={styles.content}>
        <View onLayout={({ nativeEvent }) => setPinHeight(nativeEvent.layout.height)}>
          {element}
        </View>
        {isLabelled && <MapLabel emphasized text={label} />}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
