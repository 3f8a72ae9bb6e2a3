import { View } from 'react-native';
import Decoration from '../../components/Decoration';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import AvailabilityText from '../../components/shared/AvailabilityText';
import { useStationTexts } from '../../components/shared/useStationTexts';
import VehicleTile from '../../components/shared/VehicleTile';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import WalkTime from '../../components/walk/WalkTime';
import { createThemedStyles } from '../../theme/createThemedStyles';

export default function SharedStationRow({ station, onPress }) {
  const { describeService, describeStation } = useStationTexts();
  const styles = useStyles();
  return (
    <Touchable aria-label={describeStation(station)} onPress={onPress} style={styles.row}>
      <Decoration>
        <VehicleTile type={station.type} drawingWidth={45} />
      </Decoration>
      <View style={styles.texts}>
        <Row wrap spread>
          <Typography variant="label">{station.name}</Typography>
          <WalkTime emphasized minutes={station.walkMinutes} />
        </Row>
        <Row wrap>
          <AvailabilityText station={station} />
          <Typography variant="tag" weight="regular" color="muted">
            {describeService(station)}
          </Typography>
        </Row>
      </View>
      <Icon name="chevron-forward" size={16} color="outline" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
