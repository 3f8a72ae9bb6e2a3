import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import { selectLabelledIds } from './markerLabels';
import { selectVisibleMarkers } from './markerVisibility';
import NativeMarker from './NativeMarker';
import { getBounds, getFitInsets } from './viewport';

// Android measures a dash pattern in pixels, and iOS in points.
const DOT_PATTERN = Platform.select({ android: [1, 14], default: [1, 8] });

export default function NativeMap({
  label,
  fitPoints,
  padding,
  scrollEnabled,
  lines,
  markers,
  onCenterChange,
  style,
}) {
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const hasBeenDragged = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { south, north, west, east } = getBounds(fitPoints);
  const { top, bottom, left, right } = getFitInsets(fitPoints.length);

  const [size, setSize] = useState({ width: 0, height: 0 });
  const initialRegion = {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  const [region, setRegion] = useState(initialRegion);
  const visibleMarkers = selectVisibleMarkers(markers, projectPoint).map(projectPoint);
  const labelledIds = selectLabelledIds(visibleMarkers);

  function projectPoint(point) {
    const x = ((point.lon - region.longitude) / region.longitudeDelta) * size.width;
    const y =
      ((region.latitude - point.lat) / region.latitudeDelta) *
      (size.height - padding.top - padding.bottom);
    return { ...point, x, y };
  }

  function handleDrag() {
    hasBeenDragged.current = true;
  }

  function handleRegionChange(newRegion) {
    setRegion(newRegion);
    onCenterChange?.({ lat: newRegion.latitude, lon: newRegion.longitude });
  }

  useEffect(() => {
    if (!isReady || size.height === 0) return;
    // New points, such as the next position, must not undo the traveller's own panning.
    if (hasBeenDragged.current && scrollEnabled) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    mapRef.current.fitToCoordinates(corners, {
      edgePadding: { top, bottom, left, right },
      animated: false,
    });
  }, [isReady, scrollEnabled, size.height, south, north, west, east, top, bottom, left, right]);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapView
        ref={mapRef}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        // Keeps the provider's logo clear of a sheet. Android needs its map object to apply it.
        mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
        scrollEnabled={scrollEnabled}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={scrollEnabled ? handleDrag : undefined}
        onRegionChangeComplete={handleRegionChange}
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
        {visibleMarkers.map((marker, index) => (
          <NativeMarker
            key={marker.id}
            marker={marker}
            isLabelled={labelledIds.includes(marker.id)}
            zIndex={index}
          />
        ))}
      </MapView>
    </View>
  );
}
