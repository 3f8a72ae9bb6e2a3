import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DutchTimeNote from '../../components/DutchTimeNote';
import EmptyState from '../../components/EmptyState';
import NearbyStopItem from './NearbyStopItem';

export default function NearbyStopList({ stops, wheelchair, onOpenStop }) {
  const { t } = useTranslation();
  if (stops.length === 0)
    return <EmptyState icon="bus" title={t('stops.noneTitle')} message={t('stops.none')} />;
  return (
    <View>
      <DutchTimeNote />
      {stops.map((stop) => (
        <NearbyStopItem
          key={stop.stopId}
          stop={stop}
          wheelchair={wheelchair}
          onPress={() => onOpenStop(stop)}
        />
      ))}
    </View>
  );
}
