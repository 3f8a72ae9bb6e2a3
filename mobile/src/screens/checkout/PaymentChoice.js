import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import {
  getPaymentMethodLabel,
  PAYMENT_METHOD_ICONS,
} from '../../components/orders/paymentMethodLabels';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';

export default function PaymentChoice({ choice, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const icon = choice.isAlternative ? 'add' : PAYMENT_METHOD_ICONS[choice.paymentMethod];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!choice.isEnabled}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <Icon name={icon} size={18} color={isSelected ? 'primaryText' : 'muted'} />
      <View style={styles.texts}>
        <Typography variant="detail" weight="semibold" color={isSelected ? 'primaryText' : 'text'}>
          {getPaymentMethodLabel(choice)}
        </Typography>
        {!choice.isEnabled && (
          <Typography variant="tag" weight="regular">
            {t('checkout.minimum', { price: formatPrice(choice.minimumCents) })}
          </Typography>
        )}
      </View>
      {isSelected && (
        <Icon name="checkmark-circle" size={14} color="primaryText" style={styles.mark} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flexGrow: 1,
    minWidth: '27%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
    backgroundColor: colors.selected,
  },
  texts: { flexShrink: 1 },
  mark: { position: 'absolute', top: 2, end: 3 },
}));
