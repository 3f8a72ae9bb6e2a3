import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBikeOffer } from '../../api/sharedTransport';
import { useFormatters } from '../../i18n/useFormatters';
import Card from '../Card';
import Decoration from '../Decoration';
import Icon from '../Icon';
import { useJourneyTexts } from '../journey/useJourneyTexts';
import Row from '../Row';
import Tag from '../Tag';
import Typography from '../Typography';
import SharedStationSheet from './SharedStationSheet';
import { useStationTexts } from './useStationTexts';
import VehicleTile from './VehicleTile';

/** The `shared` leg that can replace the end of `journey`. Renders nothing unless it saves time. */
export default function SharedBikeOffer({ journey }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { describeCo2 } = useJourneyTexts();
  const { describeAvailability } = useStationTexts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offer = useBikeOffer(journey);
  if (!offer) return null;
  const { alightingStop, leg, savedMinutes, station } = offer;

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        <Row gap={12}>
          <Decoration>
            <VehicleTile type="bike" drawingWidth={48} style={styles.tile} />
          </Decoration>
          <View style={styles.texts}>
            <Typography variant="label">
              {t('shared.offerTitle', { duration: formatDuration(savedMinutes) })}
            </Typography>
            <Typography variant="detail" color="muted">
              {t('shared.offer', {
                place: alightingStop.label,
                duration: formatDuration(leg.durationMin),
                time: formatTime(leg.arriveAt),
              })}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={18} color="outline" />
        </Row>
        <Row wrap gap={6}>
          <Tag
            tone="success"
            icon="shared"
            label={`${station.provider} · ${describeAvailability(station)}`}
          />
          <Tag tone="success" icon="leaf-outline" label={describeCo2(leg)} />
          <Tag icon="ticket-outline" label={t('shared.notInTicket')} />
        </Row>
      </Card>
      {isSheetOpen && (
        <SharedStationSheet
          station={station}
          origin={alightingStop}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
