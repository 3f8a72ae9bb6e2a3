import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useDevice } from '../device/DeviceContext';

/**
 * `serviceName` is `location` or `notifications`. `status` is undefined while loading, and is read
 * again whenever the app returns from the phone's settings.
 */
export function usePermission(serviceName) {
  const { browser, [serviceName]: service } = useDevice();
  const queryKey = [serviceName, 'permission'];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission() {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  /** After a refusal the system shows no prompt, so only its settings can grant the permission. */
  function allowPermission() {
    return status === 'denied' ? browser.openSettings() : requestPermission();
  }

  return { status, isGranted: status === 'granted', requestPermission, allowPermission };
}
