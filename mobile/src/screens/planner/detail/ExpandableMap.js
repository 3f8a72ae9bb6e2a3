import { useSafeAreaFrame } from 'react-native-safe-area-context';
import JourneyMap from '../../../components/map/JourneyMap';
import { useBikeOfferLines } from '../../../components/shared/useBikeOfferLines';
import { useSharedMarkers } from '../../../components/shared/useSharedMarkers';
import { RADIUS } from '../../../theme/metrics';

const MAP_PADDING = { top: 0, bottom: RADIUS.sheet };

export default function ExpandableMap({ journey, isExpanded }) {
  const frame = useSafeAreaFrame();
  const { markers, sheet } = useSharedMarkers([journey.from, journey.to]);
  const bikeOfferLines = useBikeOfferLines(journey);

  return (
    <>
      <JourneyMap
        journey={journey}
        extraLines={bikeOfferLines}
        extraMarkers={markers}
        padding={MAP_PADDING}
        scrollEnabled={isExpanded}
        style={{ height: frame.height * (isExpanded ? 0.66 : 0.27) }}
      />
      {sheet}
    </>
  );
}
