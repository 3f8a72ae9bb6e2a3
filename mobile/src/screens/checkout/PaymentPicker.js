import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import SelectionMark from '../../components/SelectionMark';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { updateBasket } from '../../stores/basketStore';
import { TOUCH_TARGET } from '../../theme/metrics';
import PaymentChoice from './PaymentChoice';

export default function PaymentPicker({ choices, selectedChoice, saveMethod }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row
        wrap
        gap={6}
        role="radiogroup"
        aria-label={t('checkout.paymentMethod')}
        style={styles.choices}
      >
        {choices.map((choice) => (
          <PaymentChoice
            key={choice.id}
            choice={choice}
            isSelected={choice.id === selectedChoice?.id}
            onPress={() => updateBasket({ paymentChoiceId: choice.id })}
          />
        ))}
      </Row>
      {selectedChoice?.canBeSaved && (
        <Touchable
          role="checkbox"
          aria-checked={saveMethod}
          onPress={() => updateBasket({ saveMethod: !saveMethod })}
          style={styles.saveOption}
        >
          <SelectionMark square selected={saveMethod} />
          <Typography>{t('paymentPage.saveMethod')}</Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'stretch' },
  saveOption: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 4,
    marginBottom: -8,
    paddingStart: 15,
  },
});
