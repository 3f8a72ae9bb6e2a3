import { getDistanceMeters } from '@perron/rules/geometry';
import { useQuery } from '@tanstack/react-query';
import { RequestError } from '../api/errors';
import { useDevice } from '../device/DeviceContext';
import { usePermission } from './usePermission';

const POSITION_REFRESH_MS = 30_000;
const MIN_MOVEMENT_METERS = 20;

/** Ignores GPS noise, because each new position reloads the nearby stops and refits their map. */
function selectStablePosition(previousPosition, position) {
  const hasMoved =
    !previousPosition || getDistanceMeters(previousPosition, position) >= MIN_MOVEMENT_METERS;
  return hasMoved ? position : previousPosition;
}

/** Requests a fresh `{ lat, lon }` from the device's `location`, for a search or a swipe-in. */
export function getCurrentPosition(location) {
  return location.getPosition().catch(() => {
    throw new RequestError('position_unavailable');
  });
}

/** Returns the phone's `{ lat, lon }`, or null without permission or a fix. Never prompts. */
export function usePosition() {
  const { location } = useDevice();
  const { isGranted } = usePermission('location');
  const { data: position = null } = useQuery({
    queryKey: ['location', 'position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    refetchInterval: POSITION_REFRESH_MS,
    structuralSharing: selectStablePosition,
  });
  return isGranted ? position : null;
}
