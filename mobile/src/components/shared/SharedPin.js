import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';
import VehicleDrawing from './VehicleDrawing';

/** A speech bubble with the vehicle and its count. Its marker needs `anchor: 'bottom'`. */
export default function SharedPin({ type, available }) {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <Row gap={3} style={styles.bubble}>
        <VehicleDrawing type={type} width={25} />
        {available === null ? (
          <Icon name="help" size={14} color="muted" />
        ) : (
          <Typography
            variant="detail"
            weight="bold"
            color={available > 0 ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {formatNumber(available)}
          </Typography>
        )}
      </Row>
      <View style={styles.tail} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: { alignItems: 'center', paddingBottom: 2 },
  bubble: {
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.mapNetwork,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 5px ${colors.shadow}`,
  },
  tail: {
    width: 8,
    height: 8,
    marginTop: -5,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
