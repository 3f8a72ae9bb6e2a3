import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';

let savedLevel = null;
// Changes run in sequence, so that the raised level is never saved as the user's own.
let lastChange = Promise.resolve();

async function raiseBrightness(brightness) {
  savedLevel ??= await brightness.getLevel();
  await brightness.setLevel(1);
}

async function restoreBrightness(brightness) {
  if (savedLevel === null) return;
  await brightness.setLevel(savedLevel);
  savedLevel = null;
}

function enqueueChange({ brightness, crashReports }, changeBrightness) {
  lastChange = lastChange
    .then(() => changeBrightness(brightness))
    .catch((error) => crashReports.captureError(error));
}

/** Keeps the display at full brightness while the screen is focused and the app is in front. */
export function useFullBrightness(isEnabled = true) {
  const device = useDevice();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      enqueueChange(device, raiseBrightness);
      const subscription = AppState.addEventListener('change', (state) =>
        enqueueChange(device, state === 'active' ? raiseBrightness : restoreBrightness),
      );
      return () => {
        subscription.remove();
        enqueueChange(device, restoreBrightness);
      };
    }, [device, isEnabled]),
  );
}
