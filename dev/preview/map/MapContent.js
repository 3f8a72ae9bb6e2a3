import { selectVisibleMarkers } from '@perron/mobile/src/device/map/markerVisibility';
import { getBounds, getFitInsets } from '@perron/mobile/src/device/map/viewport';
import { useLanguage } from '@perron/mobile/src/i18n/useLanguage';
import { useEffect, useRef, useState } from 'react';

import { drawLabels } from './mapLabels';
import { createBaseLayers, createRouteLayers } from './mapLayers';
import MapMarker from './MapMarker';
import { useMapData } from './useMapData';

function subscribeToMap(map, eventName, listener) {
  map.on(eventName, listener);
  return () => {
    map.off(eventName, listener);
  };
}

function showLayer(map, layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

export default function MapContent({
  map,
  size,
  palette,
  fitPoints,
  padding,
  lines = [],
  markers = [],
  onCenterChange,
}) {
  const mapData = useMapData();
  const { tag: languageTag } = useLanguage();
  const labelCanvasRef = useRef(null);
  const [zoom, setZoom] = useState(() => map.getZoom());
  const { south, north, west, east } = getBounds(fitPoints);
  const { top, bottom, left, right } = getFitInsets(fitPoints.length, padding);
  const visibleMarkers = selectVisibleMarkers(markers, ({ lat, lon }) =>
    map.project([lat, lon], zoom),
  );

  useEffect(() => subscribeToMap(map, 'zoomend', () => setZoom(map.getZoom())), [map]);

  useEffect(() => {
    const corners = [
      [south, west],
      [north, east],
    ];
    map.invalidateSize({ pan: false });
    map.fitBounds(corners, {
      paddingTopLeft: [left, top],
      paddingBottomRight: [right, bottom],
      animate: false,
    });
  }, [map, size.width, size.height, south, north, west, east, top, bottom, left, right]);

  useEffect(
    () =>
      subscribeToMap(map, 'moveend', () => {
        const { lat, lng } = map.getCenter();
        onCenterChange?.({ lat, lon: lng });
      }),
    [map, onCenterChange],
  );

  useEffect(
    () => mapData && showLayer(map, createBaseLayers(mapData, palette, zoom)),
    [map, mapData, palette, zoom],
  );

  useEffect(() => showLayer(map, createRouteLayers(lines, palette)), [map, lines, palette]);

  useEffect(() => {
    const redrawLabels = () =>
      drawLabels(labelCanvasRef.current, map, {
        mapData,
        lines,
        markers: visibleMarkers,
        palette,
        languageTag,
        padding,
      });
    redrawLabels();
    return subscribeToMap(map, 'move', redrawLabels);
  });

  return (
    <>
      <canvas ref={labelCanvasRef} className="map-labels" aria-hidden />
      {visibleMarkers.map((marker, index) => (
        <MapMarker key={marker.id} map={map} marker={marker} index={index} />
      ))}
    </>
  );
}
