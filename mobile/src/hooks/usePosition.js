import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { usePermission } from './usePermission';

const POSITION_REFRESH_MS = 30_000;

/** Returns the phone's `{ lat, lon }`, or null without permission or a fix. Never prompts. */
export function usePosition() {
  const { location } = useDevice();
  const { isGranted } = usePermission('location');
  const { data: position = null } = useQuery({
    queryKey: ['location', 'position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    refetchInterval: POSITION_REFRESH_MS,
  });
  return isGranted ? position : null;
}
