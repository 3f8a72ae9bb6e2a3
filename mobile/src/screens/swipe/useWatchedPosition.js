import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { usePermission } from '../../hooks/usePermission';
import { usePosition } from '../../hooks/usePosition';

/** Like usePosition, but follows every fix while the screen is focused. */
export function useWatchedPosition() {
  const { location } = useDevice();
  const { isGranted } = usePermission('location');
  const polledPosition = usePosition();
  const [watchedPosition, setWatchedPosition] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!isGranted) return undefined;
      const unsubscribe = location.watchPosition(setWatchedPosition);
      return () => {
        unsubscribe();
        setWatchedPosition(null);
      };
    }, [location, isGranted]),
  );

  return watchedPosition ?? polledPosition;
}
