import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Row from '../Row';
import { showErrorToast, showToast } from '../toasts';
import Touchable from '../Touchable';
import Typography from '../Typography';

/** The line of a receipt with the `reference` that support asks for. A tap copies it. */
export default function OrderReferenceRow({ reference }) {
  const { t } = useTranslation();

  async function copyReference() {
    if (await setStringAsync(reference)) showToast(t('common.copied'));
  }

  return (
    <Touchable
      aria-label={[t('receipt.order'), reference, t('common.copy')].join(', ')}
      onPress={() => copyReference().catch(showErrorToast)}
      style={styles.button}
    >
      <Row wrap spread>
        <Typography variant="detail" color="muted">
          {t('receipt.order')}
        </Typography>
        <Row gap={6}>
          <Icon name="copy-outline" size={15} color="primaryText" />
          <Typography variant="detail" weight="medium">
            {reference}
          </Typography>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the line, without moving its neighbours.
  button: { marginVertical: -13, paddingVertical: 13, zIndex: 1 },
});
