import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { fetchJourney } from '../api/journeys';
import { showErrorToast } from '../components/toasts';
import { useDevice } from '../device/DeviceContext';
import { usePermission } from '../hooks/usePermission';
import { getGuidance } from './guidance';

/** For screens. `startGuidance` takes `{ journey }` or `{ journeyId }`, and opens Live trip. */
export function useStartGuidance() {
  const device = useDevice();
  const navigation = useNavigation();
  const { status, requestPermission } = usePermission('notifications');
  const { mutate, isPending } = useMutation({
    async mutationFn({ journey, journeyId }) {
      if (status === 'undetermined') await requestPermission();
      return journey ?? fetchJourney(journeyId);
    },
    onSuccess(journey) {
      getGuidance(device).start(journey);
      navigation.navigate('LiveTrip', undefined, { pop: true });
    },
    onError: showErrorToast,
  });
  return { startGuidance: mutate, isStarting: isPending };
}
