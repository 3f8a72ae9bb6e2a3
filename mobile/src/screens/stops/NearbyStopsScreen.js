import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { usePosition } from '../../hooks/usePosition';
import MissingPosition from './MissingPosition';
import NearbyStopsMap from './NearbyStopsMap';

export default function NearbyStopsScreen({ navigation }) {
  const { t } = useTranslation();
  const position = usePosition();
  return (
    <Screen
      scroll={!position}
      header={<ScreenHeader title={t('planner.nearbyStops')} onBack={navigation.goBack} />}
    >
      {position ? (
        <NearbyStopsMap
          position={position}
          onOpenStop={(stop) => navigation.navigate('StopDetail', { stop })}
        />
      ) : (
        <MissingPosition />
      )}
    </Screen>
  );
}
