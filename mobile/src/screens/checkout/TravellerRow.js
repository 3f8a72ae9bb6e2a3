import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TravellerSummary from '../../components/account/TravellerSummary';
import { useFareClassLabel } from '../../components/account/useFareClassLabel';
import Icon from '../../components/Icon';
import { useJourneyTexts } from '../../components/journey/useJourneyTexts';
import Row from '../../components/Row';
import SelectionMark from '../../components/SelectionMark';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { setCompanionSelected, updateBasket } from '../../stores/basketStore';
import { TOUCH_TARGET } from '../../theme/metrics';

export default function TravellerRow({ traveller, onOpen }) {
  const { id, name, fareClass, priceCents, isSelf, isSelected } = traveller;
  const { t } = useTranslation();
  const { describePrice } = useJourneyTexts();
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
        <TravellerSummary
          traveller={traveller}
          name={isSelf ? t('checkout.you', { name }) : name}
          detail={getFareClassLabel(fareClass)}
          style={styles.summary}
        >
          <Typography tabular weight="medium" color={isSelected ? 'text' : 'muted'}>
            {describePrice(priceCents)}
          </Typography>
        </TravellerSummary>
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
  summary: { flex: 1 },
  edit: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
