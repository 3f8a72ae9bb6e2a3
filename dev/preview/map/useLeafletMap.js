import { canvas, map as createLeafletMap } from 'leaflet';
import { useCallback, useState } from 'react';

import { ROUTE_PANE } from './mapLayers';

const MAP_OPTIONS = {
  center: [52.15, 5.3],
  zoom: 7,
  minZoom: 5,
  maxZoom: 18,
  zoomSnap: 0,
  // The labels are on a canvas of their own, which cannot follow a zoom animation.
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
};

/** Returns `[containerRef, map]`. `map` is null until the container is mounted. */
export function useLeafletMap() {
  const [map, setMap] = useState(null);
  const containerRef = useCallback((container) => {
    const leafletMap = createLeafletMap(container, {
      ...MAP_OPTIONS,
      renderer: canvas({ padding: 1 }),
    });
    leafletMap.createPane(ROUTE_PANE);
    setMap(leafletMap);
    return () => {
      leafletMap.remove();
    };
  }, []);
  return [containerRef, map];
}
