import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import VehicleDrawing from './VehicleDrawing';

const TINTS = { bike: 'primaryTint', scooter: 'accentTint', car: 'infoTint' };

/** A vehicle on its tint, facing the reading direction. */
export default function VehicleTile({ type, drawingWidth = 60, style }) {
  const { colors } = useTheme();
  const { isRightToLeft } = useLanguage();
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors[TINTS[type]] },
        isRightToLeft && styles.mirrored,
        style,
      ]}
    >
      <VehicleDrawing type={type} width={drawingWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.control,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
