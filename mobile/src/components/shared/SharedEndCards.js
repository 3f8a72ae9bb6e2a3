import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectNearestPerType } from '@perron/rules/sharedTransport';
import { useSharedStations } from '../../api/sharedTransport';
import PlacePin from '../map/PlacePin';
import Notice from '../Notice';
import QuerySection from '../QuerySection';
import Row from '../Row';
import TextButton from '../TextButton';
import Typography from '../Typography';
import SharedStationCard from './SharedStationCard';
import { useStationMarkers } from './useStationMarkers';

/** The nearest bike, scooter and car at one end of a journey. `kind` is origin or destination. */
export default function SharedEndCards({ kind, place, onOpenMap }) {
  const { t } = useTranslation();
  const query = useSharedStations(place);
  const stations = selectNearestPerType(query.data ?? []);
  const { sheet, openStation } = useStationMarkers(stations, [place]);

  return (
    <View role="group" aria-label={t('mapPicker.near', { place: place.label })}>
      <Row gap={6}>
        <PlacePin kind={kind} size={18} />
        <Typography variant="detail" weight="medium" color="muted" style={styles.place}>
          {place.label}
        </Typography>
        <TextButton
          label={t('shared.map')}
          aria-label={`${t('shared.map')}, ${place.label}`}
          onPress={() => onOpenMap(place)}
        />
      </Row>
      <QuerySection query={query}>
        {stations.length === 0 && <Notice message={t('shared.none')} />}
        <View style={styles.cards}>
          {stations.map((station) => (
            <SharedStationCard
              key={station.type}
              station={station}
              onPress={() => openStation(station)}
            />
          ))}
        </View>
      </QuerySection>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },

  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
