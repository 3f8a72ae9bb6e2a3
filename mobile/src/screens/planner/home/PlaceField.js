import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Decoration from '../../../components/Decoration';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS } from '../../../theme/metrics';
import { getPlaceLabel } from '../places/getPlaceLabel';

export default function PlaceField({ field, place, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      testID={`${field}-field`}
      onPress={() => onPress(field)}
      style={[styles.field, style]}
    >
      <Decoration>
        <Icon name="location" color={field === 'from' ? 'primaryIcon' : 'accentIcon'} />
      </Decoration>
      <View style={styles.texts}>
        <Typography variant="tag" weight="regular" color="muted">
          {t(`placeFields.${field}`)}
        </Typography>
        <Typography
          variant="header"
          weight={place ? 'semibold' : 'regular'}
          color={place ? 'text' : 'muted'}
        >
          {place ? getPlaceLabel(place, t) : t('planner.choosePlace')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
