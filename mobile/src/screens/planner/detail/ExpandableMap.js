import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import IconButton from '../../../components/IconButton';
import JourneyMap from '../../../components/map/JourneyMap';
import { useBikeOfferLines } from '../../../components/shared/useBikeOfferLines';
import { useSharedMarkers } from '../../../components/shared/useSharedMarkers';
import { RADIUS } from '../../../theme/metrics';

const MAP_PADDING = { top: 0, bottom: RADIUS.sheet };

export default function ExpandableMap({ journey }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const [isExpanded, setIsExpanded] = useState(false);
  const { markers, sheet } = useSharedMarkers([journey.from, journey.to]);
  const bikeOfferLines = useBikeOfferLines(journey);
  return (
    <View>
      <JourneyMap
        journey={journey}
        extraLines={bikeOfferLines}
        extraMarkers={markers}
        padding={MAP_PADDING}
        scrollEnabled={isExpanded}
        style={{ height: frame.height * (isExpanded ? 0.66 : 0.27) }}
      />
      <IconButton
        raised
        icon={isExpanded ? 'contract' : 'expand'}
        color="primaryText"
        label={isExpanded ? t('journey.collapseMap') : t('journey.expandMap')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', top: 10, end: 10 },
});
