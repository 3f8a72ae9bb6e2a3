import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme/useTheme';
import { getJourneyMapFeatures } from './getJourneyMapFeatures';

export default function JourneyMap({ journey, extraMarkers = [], extraLines = [], ...mapProps }) {
  const { t } = useTranslation();
  const { Map } = useDevice();
  const { colors } = useTheme();
  const { lines, markers, fitPoints } = useMemo(
    () => getJourneyMapFeatures(journey, colors),
    [journey, colors],
  );
  return (
    <Map
      label={t('map.journey')}
      fitPoints={fitPoints}
      lines={[...lines, ...extraLines]}
      markers={[...markers, ...extraMarkers]}
      {...mapProps}
    />
  );
}
