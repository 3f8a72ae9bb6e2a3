import { useTheme } from '@perron/mobile/src/theme/useTheme';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MapContent from './MapContent';
import { DARK_PALETTE, LIGHT_PALETTE } from './mapPalette';
import { useLeafletMap } from './useLeafletMap';
import 'leaflet/dist/leaflet.css';
import './map.css';

/** The stand-in for the phone's map. Leaflet draws it from vector data, with no tile server. */
export default function PreviewMap({ label, style, scrollEnabled = true, ...contentProps }) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const [containerRef, map] = useLeafletMap();
  const [size, setSize] = useState(null);

  useEffect(() => {
    if (scrollEnabled) map?.dragging.enable();
    else map?.dragging.disable();
  }, [map, scrollEnabled]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one has no size, and keeps its view.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      style={[styles.map, { backgroundColor: palette.mapWater }, style]}
      onLayout={handleLayout}
    >
      <div ref={containerRef} className="map-view" role="group" aria-label={label} />
      {map && size && <MapContent map={map} size={size} palette={palette} {...contentProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
