import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import Card from '../Card';
import Row from '../Row';
import Typography from '../Typography';
import WalkTime from '../walk/WalkTime';
import AvailabilityText from './AvailabilityText';
import { useStationTexts } from './useStationTexts';
import VehicleTile from './VehicleTile';

const MIN_CARD_WIDTH = 104;

export default function SharedStationCard({ station, onPress }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { describeFreeSlots, describeStation } = useStationTexts();
  const details = [station.provider, describeFreeSlots(station)].filter(Boolean);
  return (
    <Card
      flush
      aria-label={describeStation(station)}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <VehicleTile type={station.type} />
      <View style={styles.texts}>
        <Row wrap spread gap={2}>
          <Typography variant="detail" weight="semibold">
            {t(`shared.types.${station.type}`)}
          </Typography>
          <WalkTime minutes={station.walkMinutes} />
        </Row>
        <AvailabilityText station={station} />
        {details.map((detail) => (
          <Typography key={detail} variant="tag" weight="regular" color="muted">
            {detail}
          </Typography>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 4 },
  texts: { gap: 1, paddingHorizontal: 3, paddingVertical: 5 },
});
