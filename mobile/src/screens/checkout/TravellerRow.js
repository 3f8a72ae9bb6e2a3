import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/account/Avatar';
import { useFareClassLabel } from '../../components/account/useFareClassLabel';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SelectionMark from '../../components/SelectionMark';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { setCompanionSelected, updateBasket } from '../../stores/basketStore';
import { TOUCH_TARGET } from '../../theme/metrics';

export default function TravellerRow({ traveller, onOpen }) {
  const { id, name, fareClass, priceCents, isSelf, isSelected } = traveller;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const getFareClassLabel = useFareClassLabel();

  function toggleTraveller() {
    if (isSelf) updateBasket({ includeSelf: !isSelected });
    else setCompanionSelected(id, !isSelected);
  }

  function editTraveller() {
    if (isSelf) onOpen('Profile');
    else onOpen('CompanionForm', { companionId: id });
  }

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={toggleTraveller}
        style={styles.toggle}
      >
        <SelectionMark square selected={isSelected} />
        <Avatar name={name} fareClass={fareClass} />
        <Row wrap style={styles.details}>
          <View style={styles.texts}>
            <Typography weight="medium">{isSelf ? t('checkout.you', { name }) : name}</Typography>
            <Typography variant="detail" color="muted">
              {getFareClassLabel(fareClass)}
            </Typography>
          </View>
          <Typography tabular weight="medium" color={isSelected ? 'text' : 'muted'}>
            {priceCents > 0 ? formatPrice(priceCents) : t('journey.free')}
          </Typography>
        </Row>
      </Touchable>
      <Touchable
        aria-label={t('person.edit', { name })}
        onPress={editTraveller}
        style={styles.edit}
      >
        <Icon name="create-outline" size={18} color="muted" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingVertical: 6,
  },
  details: { flex: 1, rowGap: 0 },
  texts: { flexGrow: 1, flexShrink: 1 },
  edit: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
