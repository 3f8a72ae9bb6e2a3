import { useEffect } from 'react';

import { useSwipeArea } from '../../api/swipe';
import { usePermission } from '../../hooks/usePermission';
import { usePosition } from '../../hooks/usePosition';
import { setWasInsideArea, useSwipeStore } from '../../stores/swipeStore';

/** About 100 m: enough to place the phone in a province, and stable under GPS noise. */
function roundPosition({ lat, lon }) {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Whether the Swipe tab shows: inside the area, and anywhere while a trip needs attention. */
export function useIsSwipeAvailable() {
  const { isGranted } = usePermission('location');
  const position = usePosition();
  const { wasInsideArea, runningTrip, endedTrip } = useSwipeStore();
  const { data: area } = useSwipeArea(position && roundPosition(position));
  const isInsideArea = area?.inside ?? wasInsideArea;

  useEffect(() => {
    if (isInsideArea !== wasInsideArea) setWasInsideArea(isInsideArea);
  }, [isInsideArea, wasInsideArea]);

  return (isGranted && isInsideArea) || runningTrip !== null || endedTrip !== null;
}
