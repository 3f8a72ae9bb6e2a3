import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import NativeMarker from './NativeMarker';
import { getBounds, getFitInsets } from './viewport';

// Android measures a dash pattern in pixels, and iOS in points.
const DOT_PATTERN = Platform.select({ android: [1, 14], default: [1, 8] });

export default function NativeMap({
  label,
  fitPoints,
  padding,
  lines,
  markers,
  onCenterChange,
  style,
}) {
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { south, north, west, east } = getBounds(fitPoints);
  const { top, bottom, left, right } = getFitInsets(fitPoints.length, padding);

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current.fitToCoordinates(corners, {
      edgePadding: { top, bottom, left, right },
      animated: false,
    });
  }, [isReady, south, north, west, east, top, bottom, left, right]);

  return (
    <View style={style}>
      <MapView
        ref={mapRef}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        initialRegion={{
          latitude: (south + north) / 2,
          longitude: (west + east) / 2,
          latitudeDelta: north - south,
          longitudeDelta: east - west,
        }}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) =>
          onCenterChange?.({ lat: region.latitude, lon: region.longitude })
        }
      >
        {lines.map(({ id, points, color, dashed }) => (
          <Polyline
            key={id}
            coordinates={points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
            strokeColor={color}
            strokeWidth={dashed ? 4 : 5}
            lineCap="round"
            lineDashPattern={dashed ? DOT_PATTERN : undefined}
          />
        ))}
        {markers.map((marker, index) => (
          <NativeMarker key={marker.id} marker={marker} zIndex={index} />
        ))}
      </MapView>
    </View>
  );
}
