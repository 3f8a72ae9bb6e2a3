import { useMutation } from '@tanstack/react-query';

import { sendPendingSwipeOut } from '../../../api/swipe';
import { useDevice } from '../../../device/DeviceContext';
import { getNow } from '../../../stores/clockStore';
import { updatePendingSwipeOut } from '../../../stores/swipeStore';

/** Stores the swipe-out before sending it, so that a failed request loses neither time nor place. */
export function useSwipeOut() {
  const { location } = useDevice();
  return useMutation({
    async mutationFn() {
      const endedAt = new Date(getNow()).toISOString();
      // Without a position, the server asks the traveller to name the stop.
      const position = await location.getPosition().catch(() => null);
      updatePendingSwipeOut({ position, endedAt });
      await sendPendingSwipeOut();
    },
  });
}
