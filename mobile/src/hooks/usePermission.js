import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useDevice } from '../device/DeviceContext';

/**
 * `serviceName` is `location` or `notifications`. `status` is undefined while loading, and is read
 * again whenever the app returns from the phone's settings.
 */
export function usePermission(serviceName) {
  const service = useDevice()[serviceName];
  const queryKey = [serviceName, 'permission'];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission() {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, isGranted: status === 'granted', requestPermission };
}
