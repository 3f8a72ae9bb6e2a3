import { useMutation } from '@tanstack/react-query';
import { swipeOut } from '../../../api/swipe';
import { useDevice } from '../../../device/DeviceContext';

export function useSwipeOut() {
  const { location } = useDevice();
  return useMutation({ mutationFn: () => swipeOut(location) });
}
