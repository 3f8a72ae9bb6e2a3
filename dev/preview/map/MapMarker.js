import { divIcon, marker as createLeafletMarker } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

// Leaflet adds a marker's vertical pixel position to this offset, which must outweigh it.
const Z_INDEX_STEP = 1000;

/** Renders a marker's React element inside a Leaflet marker. */
export default function MapMarker({ map, marker, index }) {
  const { id, lat, lon, element, anchor = 'center', label, accessibilityLabel, onPress } = marker;
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = divIcon({ html: container, className: '', iconSize: [0, 0] });
    const options = {
      icon,
      interactive: false,
      keyboard: false,
      zIndexOffset: index * Z_INDEX_STEP,
    };
    const leafletMarker = createLeafletMarker([lat, lon], options).addTo(map);
    return () => {
      leafletMarker.remove();
    };
  }, [map, container, lat, lon, index]);

  const props = { className: `map-marker map-marker-${anchor}`, 'data-marker-id': id };
  return createPortal(
    onPress ? (
      <button
        {...props}
        type="button"
        aria-label={accessibilityLabel ?? label}
        onClick={() => onPress()}
      >
        {element}
      </button>
    ) : (
      <div {...props} aria-hidden>
        {element}
      </div>
    ),
    container,
  );
}
